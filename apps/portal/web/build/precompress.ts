import { readdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';
import type { Plugin } from 'vite';

const ENCODERS = { br: promisify(brotliCompress), gz: promisify(gzip) };

/** Writes the `.br` and `.gz` siblings that the server sends in place of text files. */
export function precompress(): Plugin {
  let outDir = '';
  return {
    name: 'precompress',
    configResolved(config) {
      outDir = config.build.outDir;
    },
    closeBundle: {
      order: 'post',
      sequential: true,
      async handler(error) {
        if (error) return;
        const names = await readdir(outDir, { recursive: true });
        const files = names.filter(name => /\.(m?js|css|html|webmanifest)$/.test(name));
        await Promise.all(
          files.map(async name => {
            const content = await readFile(join(outDir, name));
            for (const [suffix, encode] of Object.entries(ENCODERS))
              await writeFile(join(outDir, `${name}.${suffix}`), await encode(content));
          }),
        );
      },
    },
  };
}
