import { blobAddress } from '../files/cache.web';
import { chooseFile } from '../files/input.web';
import type { OpenGallery, OriginalOutcome, WatchDrops } from './types';

export async function chooseImage(capture?: 'environment'): Promise<OriginalOutcome> {
  const file = await chooseFile(
    capture ? 'image/*' : 'image/*,.heic,.heif,application/pdf',
    capture,
  );
  return file ? { status: 'chosen', original: blobAddress(file) } : { status: 'cancelled' };
}

export const openGallery: OpenGallery = () => chooseImage();

/** The browser's one picker offers PDFs too. */
export const openDocuments: OpenGallery | null = null;

export const watchDrops: WatchDrops | null = (onImage, onDragging) => {
  const watching = new AbortController();
  const { signal } = watching;
  const take = (event: Event, data: DataTransfer | null) => {
    const file = data?.files[0];
    onDragging(false);
    if (!file) return;
    event.preventDefault();
    onImage(blobAddress(file));
  };
  const hover = (event: DragEvent) => {
    if (!event.dataTransfer?.types.includes('Files')) return;
    event.preventDefault();
    onDragging(true);
  };
  const paste = (event: ClipboardEvent) => {
    // Copied spreadsheet cells come as text and as a picture. In a field, the text is meant.
    const typing = event.target instanceof HTMLInputElement;
    if (!typing || !event.clipboardData?.getData('text/plain')) take(event, event.clipboardData);
  };
  addEventListener('dragover', hover, { signal });
  addEventListener('dragleave', event => event.relatedTarget ?? onDragging(false), { signal });
  addEventListener('drop', event => take(event, event.dataTransfer), { signal });
  document.addEventListener('paste', paste, { signal, capture: true });
  return () => watching.abort();
};
