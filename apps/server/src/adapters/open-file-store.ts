import { join } from 'node:path';
import type { Settings } from '../runtime/settings';
import type { FileStore } from './file-store';
import { folderStore } from './folder-store';

export async function openFileStore(settings: Settings): Promise<FileStore> {
  const { S3_URL, S3_REGION, S3_ACCESS_KEY = '', S3_SECRET_KEY = '' } = settings;
  if (!S3_URL) return folderStore(settings.PHOTO_DIR ?? join(settings.DATA_DIR, 'photos'));
  const { s3Store } = await import('./s3-store');
  return s3Store({
    url: S3_URL,
    region: S3_REGION,
    accessKeyId: S3_ACCESS_KEY,
    secretAccessKey: S3_SECRET_KEY,
  });
}
