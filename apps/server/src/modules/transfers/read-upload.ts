import { check, transferRequest } from '@portal/contract';
import type { FastifyRequest } from 'fastify';
import type { z } from 'zod';
import { invalidFields } from '../../refusal';
import { type PhotoSource, readPhotoUpload } from '../proofs/read-upload';

export type TransferUpload = z.output<typeof transferRequest> & PhotoSource;

export async function readTransferUpload(request: FastifyRequest): Promise<TransferUpload> {
  const { fields, ...source } = await readPhotoUpload(request);
  const checked = check(transferRequest, {
    ...Object.fromEntries(fields),
    invoiceIds: fields.getAll('invoiceIds'),
    monthsAhead: fields.get('monthsAhead') || undefined,
    corrects: fields.get('corrects') || undefined,
  });
  if (!checked.ok) throw invalidFields(checked.fields);
  return { ...checked.value, ...source };
}
