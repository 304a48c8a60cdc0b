import { pick, saveDocuments } from '@react-native-documents/picker';
import { fileCache, filePart, safeFileName } from './cache';
import { wasDismissed } from './dismissed';
import type { PickTable, SaveFile } from './types';

/** The system's Save dialog needs no permission and, unlike its folder picker, allows Downloads. */
export const saveFile: SaveFile = async file => {
  const { uri, release } = fileCache.put(file);
  try {
    const [{ error }] = await saveDocuments({
      sourceUris: [uri],
      fileName: safeFileName(file.name),
      mimeType: file.mimeType,
      copy: true,
    });
    return error ? 'failed' : 'done';
  } catch (error) {
    return wasDismissed(error) ? 'cancelled' : 'failed';
  } finally {
    release();
  }
};

/** Any file can be chosen: phones have no type for OFX, and the server goes by the content. */
export const pickTable: PickTable = async () => {
  try {
    const [picked] = await pick();
    const name = picked.name ?? 'table';
    const part = filePart(picked.uri, name, picked.type || 'application/octet-stream');
    return {
      status: 'picked',
      file: { name, size: picked.size ?? 0, appendTo: (form, field) => form.append(field, part) },
    };
  } catch (error) {
    if (wasDismissed(error)) return { status: 'cancelled' };
    throw error;
  }
};
