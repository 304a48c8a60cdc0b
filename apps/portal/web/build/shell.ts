import { resolve } from 'node:path';
import { build } from 'esbuild';
import type { Plugin } from 'vite';
import { brand } from '../../src/config/brand';
import { paletteFor } from '../../src/theme/palette';
import { earlyView } from './early-view';

const ENTRY_TAG = /<script type="module" crossorigin src="([^"]+)"><\/script>/;
const STYLE_TAG = /<link rel="stylesheet" crossorigin href="\/([^"]+)">/;

const PAGE_COLOURS = {
  light: paletteFor('light', brand.colour).page,
  dark: paletteFor('dark', brand.colour).page,
};

async function inlineScript(file: string, entryUrl: string, extensions: string[]): Promise<string> {
  const { outputFiles } = await build({
    entryPoints: [resolve(import.meta.dirname, '..', file)],
    bundle: true,
    minify: true,
    write: false,
    metafile: true,
    target: 'es2020',
    charset: 'utf8',
    jsx: 'automatic',
    alias: { 'react/jsx-runtime': 'preact/jsx-runtime' },
    loader: { '.png': 'dataurl' },
    resolveExtensions: extensions,
    plugins: [earlyView],
    define: { ENTRY_URL: JSON.stringify(entryUrl), PAGE_COLOURS: JSON.stringify(PAGE_COLOURS) },
  });
  return `<script>${outputFiles[0]!.text.trim()}</script>`;
}

/** Makes index.html able to paint by itself: its styles and early view inline, the app after. */
export function shell(): Plugin {
  let extensions: string[] = [];
  return {
    name: 'shell',
    apply: 'build',
    configResolved: config => void (extensions = config.resolve.extensions),
    transformIndexHtml: {
      order: 'post',
      async handler(html, { bundle }) {
        const entryUrl = ENTRY_TAG.exec(html)?.[1];
        const styles = bundle?.[STYLE_TAG.exec(html)?.[1] ?? ''];
        if (!entryUrl || styles?.type !== 'asset')
          throw new Error(
            'index.html no longer has the script and style tags that the shell replaces.',
          );
        const boot = await inlineScript('boot/boot.ts', entryUrl, extensions);
        const early = await inlineScript('early/main.tsx', entryUrl, extensions);
        return html
          .replace(ENTRY_TAG, '')
          .replace(STYLE_TAG, () => `<style>${String(styles.source)}</style>`)
          .replace('</body>', () => `${boot}${early}</body>`);
      },
    },
  };
}
