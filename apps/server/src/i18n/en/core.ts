export default {
  outdated: 'Someone changed this record meanwhile. Check what changed, and save again.',
};
