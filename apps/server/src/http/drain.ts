import type { FastifyInstance } from 'fastify';

const GRACE_MS = 10_000;

/** On close, requests under way may finish, but no connection can keep the process alive. */
export function drainOnClose(app: FastifyInstance): void {
  app.addHook('preClose', async () => {
    // Node closes only the connections that are idle at this moment, and not those that become so.
    const idle = setInterval(() => app.server.closeIdleConnections(), 50).unref();
    const rest = setTimeout(() => app.server.closeAllConnections(), GRACE_MS).unref();
    app.server.once('close', () => {
      clearInterval(idle);
      clearTimeout(rest);
    });
  });
}
