import { LIMITS } from '@portal/contract';
import type { FastifyInstance } from 'fastify';
import { tooMany } from '../refusal';

const BUDGET_BYTES = 20 * LIMITS.photoBytes;

/** Uploads are held in memory, so one account may have only so many bytes under way at once. */
export function limitUploads(app: FastifyInstance): void {
  const underWay = new Map<string, number>();
  function add(id: string, bytes: number): void {
    const total = (underWay.get(id) ?? 0) + bytes;
    if (total > 0) underWay.set(id, total);
    else underWay.delete(id);
  }

  app.addHook('preParsing', ({ caller, method, headers, socket }, reply, _body, done) => {
    if (method !== 'POST' || !caller || socket.destroyed) return done();
    if (!/^multipart\//i.test(headers['content-type'] ?? '')) return done();
    // A body of unknown size counts as the largest photo. A larger one gets its 413 later.
    const bytes = Math.min(Number(headers['content-length'] ?? Infinity), LIMITS.photoBytes);
    if ((underWay.get(caller.id) ?? 0) + bytes > BUDGET_BYTES) throw tooMany(5);
    add(caller.id, bytes);
    reply.raw.once('close', () => add(caller.id, -bytes));
    done();
  });
}
