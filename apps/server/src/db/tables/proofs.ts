import type { Instant, ProofReading, ProofVerdict } from '@portal/contract';

/** A photo that was uploaded ahead of its payment. */
export interface HeldPhotoRow {
  id: string;
  ownerId: string;
  photoKey: string;
  createdAt: Instant;
}

export interface PhotoPrintRow {
  photoHash: string;
  /** Shared by the pictures of one proof: the hash of one of them. */
  family: string;
  /** With `print`, null until the job has seen a photo that is older than this table. */
  tone: number | null;
  print: string | null;
}

/** The fields that were read from a picture. Its other text is never stored. */
export interface PhotoReadingRow extends ProofReading {
  photoHash: string;
  branchId: string;
  referenceKey: string | null;
  account: ProofVerdict;
  /** When the reading goes, unless a payment has the photo by then. */
  expiresAt: Instant | null;
}

export interface ProofTables {
  held_photos: HeldPhotoRow;
  photo_prints: PhotoPrintRow;
  photo_readings: PhotoReadingRow;
  /** A rejected transfer, and the one that was sent in its place. */
  payment_corrections: { paymentId: string; correctionId: string };
}
