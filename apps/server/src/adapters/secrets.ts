import { hash as digest, randomBytes, randomInt } from 'node:crypto';
import { hash, verify } from '@node-rs/argon2';
import { CODE_ALPHABET } from '@portal/contract';
import pLimit from 'p-limit';
import { Refusal } from '../refusal';

/** Hashing shares Node's four worker threads with file reads, so it may take only two. */
const hashing = pLimit(2);

/** A few seconds of hashing. A sign-in behind more would time out before its turn. */
const LONGEST_QUEUE = 200;

/** A caller who is waiting in a queue for slow work. */
export interface Waiter {
  hasLeft(): boolean;
}

/** argon2id, the library's default, at the cost that OWASP recommends. */
function argon2(secret: string): Promise<string> {
  return hash(secret, { memoryCost: 19_456, timeCost: 2, parallelism: 1 });
}

export function hashSecret(secret: string): Promise<string> {
  return hashing(argon2, secret);
}

function busy(): Refusal {
  return new Refusal('throttled', 'busy', words => words.operations.busy, { retryAfterSeconds: 3 });
}

/** With no stored hash it does the same work, so that timing doesn't tell which accounts exist. */
export async function secretMatches(
  stored: string | undefined,
  secret: string,
  waiter?: Waiter,
): Promise<boolean> {
  if (waiter && hashing.pendingCount >= LONGEST_QUEUE) throw busy();
  return hashing(async () => {
    if (waiter?.hasLeft()) throw busy();
    if (stored) return verify(stored, secret);
    await argon2(secret);
    return false;
  });
}

export function sha256(data: string | Buffer): string {
  return digest('sha256', data);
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
