import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { filePart, removeIfPresent } from '../files/cache';
import type { PhotoStore } from './types';

// Drafts hold an id and not an address, because iOS moves the app's folder at each update.
const folder = () => new Directory(Paths.document, 'draft-photos');
const fileOf = (id: string) => new File(folder(), `${id}.jpg`);

export const photoStore: PhotoStore = {
  async save(jpeg) {
    const id = randomUUID();
    folder().create({ idempotent: true });
    fileOf(id).write(new Uint8Array(jpeg));
    return id;
  },
  async open(id) {
    const { exists, uri } = fileOf(id);
    return exists ? { uri, release() {} } : null;
  },
  async formPart(id) {
    const { exists, uri } = fileOf(id);
    return exists ? filePart(uri, 'receipt.jpg', 'image/jpeg') : null;
  },
  discard: async id => removeIfPresent(fileOf(id)),
  clear: async () => removeIfPresent(folder()),
};
