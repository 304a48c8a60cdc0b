import { check, LIMITS, transferRequest } from '@portal/contract';
import type { FastifyRequest } from 'fastify';
import type { z } from 'zod';
import { invalid, invalidFields, Refusal } from '../../refusal';
import { readMultipart } from '../multipart';

export interface TransferUpload extends z.output<typeof transferRequest> {
  photo: Buffer | null;
}

export function photoTooLarge(): Refusal {
  const problem = {
    key: 'photoBytes',
    params: { megabytes: LIMITS.photoBytes / 2 ** 20 },
  } as const;
  return new Refusal('too_large', 'too_large', null, { fields: { photo: problem } });
}

export async function readTransferUpload(request: FastifyRequest): Promise<TransferUpload> {
  if (!request.isMultipart()) throw invalid('photo', 'photoRequired');
  const { fields, file } = await readMultipart(request, {
    name: 'photo',
    bytes: LIMITS.photoBytes,
    tooLarge: photoTooLarge,
  });
  const checked = check(transferRequest, {
    ...Object.fromEntries(fields),
    invoiceIds: fields.getAll('invoiceIds'),
  });
  if (!checked.ok) throw invalidFields(checked.fields);
  return { ...checked.value, photo: file };
}
