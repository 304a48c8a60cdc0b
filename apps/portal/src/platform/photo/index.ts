import { LIMITS } from '@portal/contract';
import { useEffect, useRef, useState } from 'react';
import { fileCache } from '../files/cache';
import type { LoadBytes } from '../files/types';
import { compress } from './budget';
import { decodeImage } from './decode';
import { PdfTooLarge } from './pdf-bytes';
import { openDocuments, openGallery, watchDrops } from './sources';
import { photoStore } from './store';
import type { Original, OriginalOutcome, Photo, PhotoOutcome } from './types';

async function convert(original: Original) {
  const image = await decodeImage(original);
  return compress(image).finally(image.release);
}

async function prepare(original: Original): Promise<PhotoOutcome> {
  const converted = await convert(original).catch((error: unknown) =>
    error instanceof PdfTooLarge ? ('too_large' as const) : ('unreadable' as const),
  );
  try {
    original.release();
    if (typeof converted === 'string') return { status: converted };
    const { jpeg, width, height } = converted;
    if (jpeg.byteLength > LIMITS.photoBytes) return { status: 'too_large' };
    const id = await photoStore.save(jpeg);
    return { status: 'ready', photo: { id, width, height, bytes: jpeg.byteLength } };
  } catch {
    return { status: 'failed' };
  }
}

/** Compresses and stores what a camera or a picker gives. The original never leaves the device. */
export async function photoFrom(
  source: Promise<OriginalOutcome>,
  onPreparing?: () => void,
): Promise<PhotoOutcome> {
  const outcome = await source.catch((): OriginalOutcome => ({ status: 'failed' }));
  if (outcome.status !== 'chosen') return outcome;
  onPreparing?.();
  return prepare(outcome.original);
}

export function pickPhoto(onPreparing?: () => void): Promise<PhotoOutcome> {
  return photoFrom(openGallery(), onPreparing);
}

/** Null where `pickPhoto` offers PDFs as well. */
export const pickPdf: typeof pickPhoto | null =
  openDocuments && (onPreparing => photoFrom(openDocuments!(), onPreparing));

/** Turns a photo on the server back into a draft's photo. Rejects when `load` does. */
export async function copyPhoto(load: LoadBytes): Promise<PhotoOutcome> {
  return prepare(fileCache.put({ name: 'photo.jpg', mimeType: 'image/jpeg', bytes: await load() }));
}

/** False when the system has removed the stored photo, so the customer must attach it again. */
export async function appendPhoto(form: FormData, photo: Photo): Promise<boolean> {
  const part = await photoStore.formPart(photo.id).catch(() => null);
  if (part) form.append('photo', part);
  return part !== null;
}

export function usePhotoUri(photo: Photo | null | undefined): { uri?: string; missing: boolean } {
  const id = photo?.id;
  const [opened, setOpened] = useState<{ id: string; uri?: string }>();
  useEffect(() => {
    if (!id) return;
    let wanted = true;
    const opening = photoStore.open(id).catch(() => null);
    void opening.then(file => wanted && setOpened({ id, uri: file?.uri }));
    return () => {
      wanted = false;
      void opening.then(file => file?.release());
    };
  }, [id]);
  return opened && opened.id === id
    ? { uri: opened.uri, missing: !opened.uri }
    : { missing: false };
}

export const canDropPhoto = watchDrops !== null;

/** Takes a photo dropped or pasted anywhere on the page. True while one is dragged over it. */
export function usePhotoDrop(
  onOutcome: (outcome: PhotoOutcome) => void,
  { enabled, onPreparing }: { enabled: boolean; onPreparing?: () => void },
): boolean {
  const [dragging, setDragging] = useState(false);
  const latest = useRef({ onOutcome, onPreparing });
  latest.current = { onOutcome, onPreparing };
  useEffect(() => {
    if (!enabled) return;
    return watchDrops?.(original => {
      latest.current.onPreparing?.();
      void prepare(original).then(outcome => latest.current.onOutcome(outcome));
    }, setDragging);
  }, [enabled]);
  return enabled && dragging;
}
