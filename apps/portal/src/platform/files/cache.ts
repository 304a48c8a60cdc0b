import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import type { FileCache } from './types';

const FOLDER = 'downloads';

export function removeIfPresent(entry: File | Directory): void {
  try {
    entry.delete();
  } catch {
    // It is gone already, or lies in a temporary folder that the system empties.
  }
}

/** A name that stays one path segment, whatever an invoice number or a branch's name holds. */
export function safeFileName(name: string): string {
  return name.replace(/[^\w.-]+/g, '-');
}

/** React Native's `FormData` takes a file by its address, where the web takes a `Blob`. */
export function filePart(uri: string, name: string, type: string): Blob {
  return { uri, name, type } as unknown as Blob;
}

export const fileCache: FileCache = {
  put({ name, bytes }) {
    // A folder for each file lets it keep its own name in the share sheet.
    const folder = new Directory(Paths.cache, FOLDER, randomUUID());
    folder.create({ intermediates: true });
    const file = new File(folder, safeFileName(name));
    file.write(new Uint8Array(bytes));
    return { uri: file.uri, release: () => removeIfPresent(folder) };
  },
  clear: () => removeIfPresent(new Directory(Paths.cache, FOLDER)),
};
