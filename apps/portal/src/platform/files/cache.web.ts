import type { Original } from '../photo/types';
import type { FileCache } from './types';

export function blobAddress(blob: Blob): Original {
  const uri = URL.createObjectURL(blob);
  return { uri, release: () => URL.revokeObjectURL(uri) };
}

const held: Original[] = [];

export const fileCache: FileCache = {
  put({ bytes, mimeType }) {
    const file = blobAddress(new Blob([bytes], { type: mimeType }));
    held.push(file);
    return file;
  },
  clear: () => held.splice(0).forEach(file => file.release()),
};
