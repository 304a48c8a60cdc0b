import type { Original } from '../photo/types';

/** Fetches a file through the API client, which holds the token and the timeout. */
export type LoadBytes = () => Promise<ArrayBuffer>;

export interface FileContent {
  name: string;
  mimeType: string;
  bytes: ArrayBuffer;
}

export type FileOutcome = 'done' | 'cancelled' | 'failed';

export type SaveFile = (file: FileContent) => Promise<FileOutcome>;

/** `saved` means that there is no share sheet, so the file was downloaded. */
export type ShareFile = (file: FileContent) => Promise<FileOutcome | 'saved'>;

export interface PickedFile {
  name: string;
  size: number;
  appendTo(form: FormData, field: string): void;
}

export type PickTable = () => Promise<
  { status: 'picked'; file: PickedFile } | { status: 'cancelled' }
>;

/** Gives downloaded bytes an address that images and other apps can read. */
export interface FileCache {
  put(file: FileContent): Original;
  clear(): void;
}
