import { buffer } from 'node:stream/consumers';
import type {} from '@fastify/multipart';
import { LIMITS, SPREADSHEET_LIMITS } from '@portal/contract';
import type { FastifyRequest } from 'fastify';
import { invalid, Refusal, unreadable } from '../refusal';

const LARGEST_FILE = Math.max(LIMITS.photoBytes, SPREADSHEET_LIMITS.fileBytes);

interface FilePart {
  name: string;
  bytes: number;
  tooLarge: () => Refusal;
}

interface Upload {
  fields: URLSearchParams;
  file: { name: string; bytes: Buffer } | null;
  /** Reading stopped at a file over the limit. */
  cutOff: boolean;
}

const readEarly = new WeakMap<FastifyRequest, Upload>();

async function readParts(request: FastifyRequest, fileSize: number): Promise<Upload> {
  const limits = { fileSize, files: 1, fields: LIMITS.invoicesPerPayment + 20, fieldSize: 4096 };
  const upload: Upload = { fields: new URLSearchParams(), file: null, cutOff: false };
  try {
    for await (const part of request.parts({ limits })) {
      if (part.type === 'field') {
        if (part.valueTruncated || typeof part.value === 'object')
          throw invalid(part.fieldname, 'invalid');
        upload.fields.append(part.fieldname, String(part.value));
        continue;
      }
      // Past the limit the parser would drop the rest of the file in silence, however long it is.
      part.file.once('limit', () => {
        upload.cutOff = true;
        part.file.destroy(unreadable());
      });
      upload.file = { name: part.fieldname, bytes: await buffer(part.file) };
      if (part.file.truncated) return { ...upload, cutOff: true };
    }
  } catch (error) {
    if (!upload.cutOff) throw error instanceof Refusal ? error : unreadable();
  }
  return upload;
}

/** Reads an upload before its handler does, which then gets the same parts. */
export async function readAhead(request: FastifyRequest): Promise<Upload> {
  const upload = readEarly.get(request) ?? (await readParts(request, LARGEST_FILE));
  readEarly.set(request, upload);
  return upload;
}

/** Reads an upload of short text fields and at most one file, which is held in memory. */
export async function readMultipart(
  request: FastifyRequest,
  expected: FilePart,
): Promise<{ fields: URLSearchParams; file: Buffer | null }> {
  const { fields, file, cutOff } =
    readEarly.get(request) ?? (await readParts(request, expected.bytes));
  if (cutOff || (file && file.bytes.length > expected.bytes)) throw expected.tooLarge();
  return { fields, file: file?.name === expected.name ? file.bytes : null };
}
