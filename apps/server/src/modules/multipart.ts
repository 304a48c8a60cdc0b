import { buffer } from 'node:stream/consumers';
import type {} from '@fastify/multipart';
import { LIMITS } from '@portal/contract';
import type { FastifyRequest } from 'fastify';
import { invalid, Refusal, unreadable } from '../refusal';

interface FilePart {
  name: string;
  bytes: number;
  tooLarge: () => Refusal;
}

/** Reads an upload of short text fields and at most one file, which is held in memory. */
export async function readMultipart(
  request: FastifyRequest,
  expected: FilePart,
): Promise<{ fields: URLSearchParams; file: Buffer | null }> {
  const limits = {
    fileSize: expected.bytes,
    files: 1,
    fields: LIMITS.invoicesPerPayment + 20,
    fieldSize: 4096,
  };
  const fields = new URLSearchParams();
  let file: Buffer | null = null;
  try {
    for await (const part of request.parts({ limits })) {
      if (part.type === 'field') {
        if (part.valueTruncated || typeof part.value === 'object')
          throw invalid(part.fieldname, 'invalid');
        fields.append(part.fieldname, String(part.value));
        continue;
      }
      // Past the limit the parser would drop the rest of the file in silence, however long it is.
      part.file.once('limit', () => part.file.destroy(expected.tooLarge()));
      const bytes = await buffer(part.file);
      if (part.file.truncated) throw expected.tooLarge();
      if (part.fieldname === expected.name) file = bytes;
    }
  } catch (error) {
    throw error instanceof Refusal ? error : unreadable();
  }
  return { fields, file };
}
