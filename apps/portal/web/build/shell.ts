import { resolve } from 'node:path';
import { build } from 'esbuild';
import type { Plugin } from 'vite';
import { brand } from '../../src/config/brand';
import { paletteFor } from '../../src/theme/palette';

const ENTRY_TAG = /<script type="module" crossorigin src="([^"]+)"><\/script>/;
const STYLE_TAG = /<link rel="stylesheet" crossorigin href="\/([^"]+)">/;

async function bootScript(entryUrl: string): Promise<string> {
  const { outputFiles } = await build({
    entryPoints: [resolve(import.meta.dirname, '../boot/boot.ts')],
    bundle: true,
    minify: true,
    write: false,
    target: 'es2020',
    define: {
      ENTRY_URL: JSON.stringify(entryUrl),
      PAGE_COLOURS: JSON.stringify({
        light: paletteFor('light', brand.colour).page,
        dark: paletteFor('dark', brand.colour).page,
      }),
    },
  });
  return outputFiles[0]!.text.trim();
}

/** Makes index.html able to paint by itself: its styles and boot script inline, the app after. */
export function shell(): Plugin {
  return {
    name: 'shell',
    apply: 'build',
    transformIndexHtml: {
      order: 'post',
      async handler(html, { bundle }) {
        const entryUrl = ENTRY_TAG.exec(html)?.[1];
        const styles = bundle?.[STYLE_TAG.exec(html)?.[1] ?? ''];
        if (!entryUrl || styles?.type !== 'asset')
          throw new Error(
            'index.html no longer has the script and style tags that the shell replaces.',
          );
        const script = await bootScript(entryUrl);
        return html
          .replace(ENTRY_TAG, `<link rel="modulepreload" crossorigin href="${entryUrl}">`)
          .replace(STYLE_TAG, () => `<style>${String(styles.source)}</style>`)
          .replace('</body>', () => `<script>${script}</script></body>`);
      },
    },
  };
}
