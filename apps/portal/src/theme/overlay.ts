/** Colours around a camera preview, a photo or a printed page. They are the same in both themes. */
export const overlay = {
  ground: '#000000',
  text: '#ffffff',
  paper: '#ffffff',
};
