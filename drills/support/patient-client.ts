import assert from 'node:assert/strict';
import { randomInt } from 'node:crypto';
import { client, ok, type Reply } from '../../apps/server/test/support/client';
import { until } from './processes';
import type { Server } from './server';

/** Behaves as the app and its user do: signs in again when asked, and repeats an unanswered call. */
export class PatientClient {
  /** Calls that a crash or an outage left with no answer. */
  unanswered = 0;
  private token?: string;

  constructor(
    private readonly servers: Server[],
    private readonly signIn: { path: string; body: object },
  ) {}

  /** Any server that is up, as a load balancer would choose. */
  address(): Promise<string> {
    return until('a server to be up', () => {
      const urls = this.servers.flatMap(server => server.url ?? []);
      return urls[randomInt(urls.length || 1)];
    });
  }

  /** Null when there was no answer, in which case the call may or may not have taken effect. */
  async once(method: string, path: string, body?: unknown, key?: string): Promise<Reply | null> {
    const api = client(await this.address(), this.token);
    const attempt = async (...call: Parameters<typeof api.send>): Promise<Reply | null> => {
      const reply = await api.send(...call).catch(() => null);
      if (reply && reply.status !== 503) {
        assert(reply.status < 500, `${call[0]} ${call[1]} answered ${reply.status}`);
        return reply;
      }
      this.unanswered++;
      return null;
    };
    const reply = await attempt(method, path, body, key ? { 'idempotency-key': key } : {});
    if (reply?.status !== 401) return reply;
    const signedIn = await attempt('POST', this.signIn.path, this.signIn.body);
    if (signedIn) this.token = ok(signedIn).token;
    return null;
  }

  send(method: string, path: string, body?: unknown, key?: string): Promise<Reply> {
    return until(`an answer to ${method} ${path}`, () => this.once(method, path, body, key));
  }

  async read<Body>(path: string): Promise<Body> {
    return ok(await this.send('GET', path));
  }
}
