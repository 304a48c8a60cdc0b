import { resolve } from 'node:path';
import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';
import { brand } from './src/config/brand';
import { installable } from './web/build/installable';
import { precompress } from './web/build/precompress';
import { shell } from './web/build/shell';
import { worklets } from './web/build/worklets';

const here = import.meta.dirname;
const extensions = ['.tsx', '.ts', '.mjs', '.js', '.jsx'];

export default defineConfig(({ mode }) => ({
  root: resolve(here, 'web'),
  plugins: [worklets(), react(), shell(), installable(), precompress()],
  define: {
    __DEV__: mode === 'development',
    global: 'globalThis',
    process: JSON.stringify({ env: { NODE_ENV: mode } }),
    // For the title in index.html.
    'import.meta.env.BRAND_NAME': JSON.stringify(brand.name),
  },
  resolve: {
    alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
    extensions: [...extensions.map(extension => `.web${extension}`), ...extensions, '.json'],
  },
  build: {
    outDir: resolve(here, '../../dist/web'),
    emptyOutDir: true,
    reportCompressedSize: false,
    chunkSizeWarningLimit: 3100,
    assetsInlineLimit: file => (file.endsWith('.woff2') ? false : undefined),
    // Some React Native libraries publish JSX in .js files.
    rolldownOptions: {
      moduleTypes: { '.js': 'jsx' },
      checks: { ineffectiveDynamicImport: false, bundlerTimings: false },
    },
  },
}));
