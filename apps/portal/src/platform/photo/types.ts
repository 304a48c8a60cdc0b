/** A compressed, upright JPEG in the photo store. It is plain JSON, so a saved draft can hold it. */
export interface Photo {
  id: string;
  width: number;
  height: number;
  bytes: number;
}

/** `denied` can be asked again; `blocked` can be changed only in the system's settings. */
export type PhotoFailure =
  'denied' | 'blocked' | 'no_camera' | 'unreadable' | 'too_large' | 'failed';

export type NoPhoto = { status: 'cancelled' } | { status: PhotoFailure };

export type PhotoOutcome = { status: 'ready'; photo: Photo } | NoPhoto;

/** An image as the camera or the gallery gave it. Only its compressed copy is ever stored. */
export interface Original {
  uri: string;
  /** Its media type, where the system gave one. */
  type?: string;
  release(): void;
}

export type OriginalOutcome = { status: 'chosen'; original: Original } | NoPhoto;

export interface Size {
  width: number;
  height: number;
}

/** A decoded image, already turned upright, or the first page of a PDF. */
export interface Decoded extends Size {
  toJpeg(size: Size, quality: number): Promise<ArrayBuffer>;
  release(): void;
}

export type DecodeImage = (original: Original) => Promise<Decoded>;

export interface PhotoStore {
  /** Returns the new photo's id. */
  save(jpeg: ArrayBuffer): Promise<string>;
  /** Null when the system has removed the photo. */
  open(id: string): Promise<Original | null>;
  /** The photo as a value for `FormData`, or null when the system has removed it. */
  formPart(id: string): Promise<Blob | null>;
  discard(id: string): Promise<void>;
  clear(): Promise<void>;
}

export type OpenGallery = () => Promise<OriginalOutcome>;

/** Receipts that another app, such as a bank's, shared with this one. */
export interface SharedProofs {
  /** The one that is waiting, if any. It is given once. */
  take(): Promise<Original | null>;
  /** Calls `open` when one is waiting and no form is there to take it, until the result is called. */
  watchUnclaimed(open: () => void): () => void;
}

/** Reports images dropped or pasted on the page, until the returned function is called. */
export type WatchDrops = (
  onImage: (original: Original) => void,
  onDragging: (dragging: boolean) => void,
) => () => void;
