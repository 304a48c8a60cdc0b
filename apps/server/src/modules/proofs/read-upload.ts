import { check, LIMITS, readProofRequest } from '@portal/contract';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import { invalid, invalidFields, Refusal } from '../../refusal';
import { readMultipart } from '../multipart';

/** A photo comes as its bytes, or as the id that `POST /proofs` gave for them. */
export interface PhotoSource {
  photo: Buffer | null;
  proofId?: string | undefined;
}

/** Describes a `PhotoSource` in the API reference. */
export const PHOTO_PARTS = { photo: z.file().optional(), proofId: readProofRequest.shape.proofId };

function photoTooLarge(): Refusal {
  const problem = {
    key: 'photoBytes',
    params: { megabytes: LIMITS.photoBytes / 2 ** 20 },
  } as const;
  return new Refusal('too_large', 'too_large', null, { fields: { photo: problem } });
}

/** Reads a multipart upload that may hold a `photo` or a `proofId`. */
export async function readPhotoUpload(
  request: FastifyRequest,
): Promise<PhotoSource & { fields: URLSearchParams }> {
  if (!request.isMultipart()) throw invalid('photo', 'photoRequired');
  const { fields, file } = await readMultipart(request, {
    name: 'photo',
    bytes: LIMITS.photoBytes,
    tooLarge: photoTooLarge,
  });
  const checked = check(readProofRequest, { proofId: fields.get('proofId') || undefined });
  if (!checked.ok) throw invalidFields(checked.fields);
  return { fields, photo: file, proofId: checked.value.proofId };
}
