import type { FastifyRequest } from 'fastify';
import { hashSecret, secretMatches, sha256 } from '../../adapters/secrets';
import { readAhead } from '../../modules/multipart';
import type { Call } from '../../modules/route';
import { Refusal } from '../../refusal';

export interface Fingerprint {
  stored: string;
  /** Refuses a key that came before with other content. */
  requireSame(stored: string): Promise<void>;
}

/** A form's parts may come in any order, and between boundaries that differ at each try. */
async function uploadOf(request: FastifyRequest): Promise<unknown> {
  if (!request.isMultipart()) return null;
  const { fields, file } = await readAhead(request);
  return [[...fields].map(field => JSON.stringify(field)).sort(), file && sha256(file.bytes)];
}

/** Stands for what a call asks. Checked input has its schema's order, whatever order it came in. */
export async function fingerprintOf({ request, params, query, body }: Call): Promise<Fingerprint> {
  const upload = await uploadOf(request);
  const content = JSON.stringify([request.routeOptions.url, params, query, body, upload]);
  const digest = sha256(content);
  // A fast hash of a password could be searched for it.
  const slow = /"\w*(password|pin)":/i.test(content);
  const stored = slow ? await hashSecret(digest) : digest;
  const same = new Set([stored]);
  return {
    stored,
    async requireSame(other) {
      if (same.has(other)) return;
      if (!slow || !other.startsWith('$argon2') || !(await secretMatches(other, digest)))
        throw new Refusal('conflict', 'idempotency_conflict', words => words.operations.keyReused);
      same.add(other);
    },
  };
}
