import type { Plugin } from 'vite';
import { VitePWA } from 'vite-plugin-pwa';
import { brand } from '../../src/config/brand';
import { SHARE_TARGET } from '../../src/config/share-target';
import { paletteFor } from '../../src/theme/palette';

const { page, surface } = paletteFor('light', brand.colour);

/** The web manifest, and the service worker with its list of this release's files. */
export function installable(): Plugin[] {
  return VitePWA({
    strategies: 'injectManifest',
    srcDir: '.',
    filename: 'sw.ts',
    injectRegister: false,
    includeManifestIcons: false,
    injectManifest: {
      buildPlugins: { vite: [{ name: 'quiet', config: () => ({ logLevel: 'warn' }) }] },
      rollupFormat: 'iife',
      globPatterns: ['index.html', 'assets/*.{js,woff2,png}'],
      // The PDF viewer outweighs the rest together, so it is cached only once it is used.
      globIgnores: ['assets/pdf*', 'assets/heic*'],
    },
    manifest: {
      id: '/',
      name: brand.name,
      short_name: brand.name,
      start_url: '/',
      display: 'standalone',
      background_color: page,
      theme_color: surface,
      share_target: {
        action: SHARE_TARGET.action,
        method: 'POST',
        enctype: 'multipart/form-data',
        params: { files: [{ name: SHARE_TARGET.field, accept: ['image/*', 'application/pdf'] }] },
      },
      icons: [
        { src: '/icons/icon-192.png', sizes: '192x192', type: 'image/png' },
        { src: '/icons/icon-512.png', sizes: '512x512', type: 'image/png' },
        {
          src: '/icons/maskable-512.png',
          sizes: '512x512',
          type: 'image/png',
          purpose: 'maskable',
        },
      ],
    },
  });
}
