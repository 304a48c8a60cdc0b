import { Directory, File } from 'expo-file-system';
import { Platform } from 'react-native';
import Share from 'react-native-share';
import { fileCache, filePart, safeFileName } from './cache';
import type { FileContent, PickTable, SaveFile } from './types';

/** The codes with which react-native-share (iOS) and expo-file-system (Android) report a cancel. */
const CANCELLED = ['CANCELLED', 'ERR_PICKER_CANCELLED'];

/** Android's file providers label a CSV in several ways, and an OFX file often only as bytes. */
const TABLE_TYPES = [
  'text/csv',
  'text/comma-separated-values',
  'text/tab-separated-values',
  'text/plain',
  'text/html',
  'application/csv',
  'application/x-ofx',
  'application/octet-stream',
  'application/vnd.oasis.opendocument.spreadsheet',
  'application/vnd.ms-excel',
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
];

async function saveToFiles(file: FileContent): Promise<void> {
  await Share.open({ url: fileCache.put(file).uri, type: file.mimeType, saveToFiles: true });
}

/** The system's folder picker needs no storage permission. */
async function saveToFolder({ name, mimeType, bytes }: FileContent): Promise<void> {
  const folder = await Directory.pickDirectoryAsync();
  folder.createFile(safeFileName(name), mimeType).write(new Uint8Array(bytes));
}

export const saveFile: SaveFile = async file => {
  try {
    await (Platform.OS === 'ios' ? saveToFiles(file) : saveToFolder(file));
    return 'done';
  } catch (error) {
    return CANCELLED.includes((error as { code: string }).code) ? 'cancelled' : 'failed';
  }
};

export const pickTable: PickTable = async () => {
  const { result } = await File.pickFileAsync({ mimeTypes: TABLE_TYPES });
  if (!result) return { status: 'cancelled' };
  const { uri, name, size, type } = result;
  const part = filePart(uri, name, type || 'application/octet-stream');
  return {
    status: 'picked',
    file: { name, size, appendTo: (form, field) => form.append(field, part) },
  };
};
