import { check, type RecordPaymentRequest, recordPaymentRequest } from '@portal/contract';
import type { FastifyRequest } from 'fastify';
import { invalidFields } from '../../refusal';
import { type PhotoSource, readPhotoUpload } from '../proofs/read-upload';

export async function readRecording(
  request: FastifyRequest,
): Promise<RecordPaymentRequest & PhotoSource> {
  const { fields, ...source } = await readPhotoUpload(request);
  const checked = check(recordPaymentRequest, {
    ...Object.fromEntries([...fields].filter(([, value]) => value !== '')),
    invoiceIds: fields.getAll('invoiceIds').filter(Boolean),
  });
  if (!checked.ok) throw invalidFields(checked.fields);
  return { ...checked.value, ...source };
}
