import type { AddressInfo } from 'node:net';
import type { Context } from '../runtime/context';
import type { Settings } from '../runtime/settings';
import { StartError } from '../runtime/start-error';
import { buildApp } from './app';

export interface Listener {
  url: string;
  close(): Promise<void>;
}

function localUrl({ address, family, port }: AddressInfo): string {
  if (address === '0.0.0.0' || address === '::') return `http://localhost:${port}`;
  return `http://${family === 'IPv6' ? `[${address}]` : address}:${port}`;
}

/** Answers requests in this process. */
export async function listen(ctx: Context, settings: Settings): Promise<Listener> {
  const { HOST: host, PORT: port } = settings;
  const app = await buildApp(ctx, settings);
  try {
    await app.listen({ host, port, listenTextResolver: address => `listening on ${address}` });
  } catch (error) {
    const { code, message } = error as NodeJS.ErrnoException;
    throw new StartError(
      code === 'EADDRINUSE'
        ? `Port ${port} on ${host} is busy. Set PORT to a free one.`
        : `Cannot listen on HOST ${host}, PORT ${port}: ${message}`,
    );
  }
  return { url: localUrl(app.server.address() as AddressInfo), close: () => app.close() };
}
