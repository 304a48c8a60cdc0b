import { createHash } from 'node:crypto';
import { existsSync, readFileSync } from 'node:fs';
import { join, sep } from 'node:path';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { notFound } from '../refusal';

/** Content-Security-Policy sources for the shell's inline scripts, and for no others. */
export function inlineScriptHashes(webDir: string): string[] {
  const shell = join(webDir, 'index.html');
  if (!existsSync(shell)) return [];
  const scripts = readFileSync(shell, 'utf8').matchAll(
    /<script(?![^>]*\ssrc=)[^>]*>([^]*?)<\/script>/g,
  );
  return [...scripts].map(
    ([, code = '']) => `'sha256-${createHash('sha256').update(code).digest('base64')}'`,
  );
}

/** Serves the built web app. Every page address gets its shell, and the app takes it from there. */
export async function serveWebApp(app: FastifyInstance, webDir: string): Promise<void> {
  const built = existsSync(join(webDir, 'index.html'));
  if (built) {
    await app.register(fastifyStatic, {
      root: webDir,
      preCompressed: true,
      cacheControl: false,
      dotfiles: 'allow',
      setHeaders(reply, path) {
        // Names under assets/ change with their content.
        const immutable = path.startsWith(join(webDir, 'assets') + sep);
        reply.header(
          'cache-control',
          immutable ? 'public, max-age=31536000, immutable' : 'no-cache',
        );
        // Apple's file has no extension, and must be JSON.
        if (path.includes('apple-app-site-association')) reply.type('application/json');
      },
    });
  } else {
    app.log.warn(`No web app in ${webDir}, so only the API is served.`);
  }

  app.setNotFoundHandler((request, reply) => {
    const [path = ''] = request.url.split('?');
    const isPage =
      ['GET', 'HEAD'].includes(request.method) &&
      !/^\/(api|assets|\.well-known)(\/|$)|\.\w+$/.test(path);
    if (!built || !isPage) throw notFound();
    return reply.sendFile('index.html');
  });
}
