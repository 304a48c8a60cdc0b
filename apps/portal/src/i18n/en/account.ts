export default { inbox: { title: 'Inbox' }, settings: { title: 'Settings' } };
