import { createHash, randomBytes, randomInt } from 'node:crypto';
import { hash, verify } from '@node-rs/argon2';
import { CODE_ALPHABET } from '@portal/contract';
import pLimit from 'p-limit';

/** Hashing shares Node's four worker threads with file reads, so it may take only two. */
const hashing = pLimit(2);

/** argon2id, the library's default, at the cost that OWASP recommends. */
export function hashSecret(secret: string): Promise<string> {
  return hashing(() => hash(secret, { memoryCost: 19_456, timeCost: 2, parallelism: 1 }));
}

/** With no stored hash it does the same work, so that timing doesn't tell which accounts exist. */
export async function secretMatches(stored: string | undefined, secret: string): Promise<boolean> {
  if (stored) return hashing(() => verify(stored, secret));
  await hashSecret(secret);
  return false;
}

export function sha256(data: string | Buffer): string {
  return createHash('sha256').update(data).digest('hex');
}

export function randomToken(): string {
  return randomBytes(32).toString('base64url');
}

export function randomCode(length: number): string {
  return Array.from({ length }, () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)]).join('');
}

export function randomPin(): string {
  return String(randomInt(1_000_000)).padStart(6, '0');
}
