import { check, LIMITS, type RecordPaymentRequest, recordPaymentRequest } from '@portal/contract';
import type { FastifyRequest } from 'fastify';
import { invalidFields } from '../../refusal';
import { readMultipart } from '../multipart';
import { photoTooLarge } from '../transfers/read-upload';

export async function readRecording(
  request: FastifyRequest,
): Promise<RecordPaymentRequest & { photo: Buffer | null }> {
  const { fields, file } = await readMultipart(request, {
    name: 'photo',
    bytes: LIMITS.photoBytes,
    tooLarge: photoTooLarge,
  });
  const checked = check(recordPaymentRequest, {
    ...Object.fromEntries([...fields].filter(([, value]) => value !== '')),
    invoiceIds: fields.getAll('invoiceIds').filter(Boolean),
  });
  if (!checked.ok) throw invalidFields(checked.fields);
  return { ...checked.value, photo: file };
}
