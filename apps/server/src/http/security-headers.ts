import type { FastifyInstance } from 'fastify';
import { inlineScriptHashes } from './web-app';

export function addSecurityHeaders(app: FastifyInstance, webDir: string): void {
  const policy = [
    "default-src 'self'",
    ["script-src 'self'", ...inlineScriptHashes(webDir)].join(' '),
    // The HEIC converter starts its worker from a blob.
    "worker-src 'self' blob:",
    // react-native-web writes its styles into the page.
    "style-src 'self' 'unsafe-inline'",
    "img-src 'self' data: blob:",
    "connect-src 'self' data: blob:",
    "font-src 'self' data:",
    "object-src 'none'",
    "base-uri 'none'",
    "form-action 'self'",
    "frame-ancestors 'none'",
  ];
  const headers = {
    'content-security-policy': policy.join(';'),
    'cross-origin-opener-policy': 'same-origin',
    'cross-origin-resource-policy': 'same-origin',
    'referrer-policy': 'no-referrer',
    // The provider's other subdomains are not ours to decide for.
    'strict-transport-security': 'max-age=31536000',
    'x-content-type-options': 'nosniff',
    'x-frame-options': 'DENY',
  };
  app.addHook('onRequest', (_request, reply, done) => {
    reply.headers(headers);
    done();
  });
}
