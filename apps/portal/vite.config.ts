import { resolve } from 'node:path';
import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';
import { brand } from './src/config/brand';
import { precompress } from './web/build/precompress';
import { worklets } from './web/build/worklets';

// Metro and Babel need this package to stay CommonJS, so Vite's advice to change that cannot apply.
process.env.VITE_CONFIG_NATIVE_IGNORE_WARNING = 'true';

const here = import.meta.dirname;
const extensions = ['.tsx', '.ts', '.mjs', '.js', '.jsx'];

export default defineConfig(({ mode }) => ({
  root: resolve(here, 'web'),
  plugins: [worklets(), react(), precompress()],
  define: {
    __DEV__: mode === 'development',
    global: 'globalThis',
    process: JSON.stringify({ env: { NODE_ENV: mode } }),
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
    chunkSizeWarningLimit: 1500,
    assetsInlineLimit: file => (file.endsWith('.woff2') ? false : undefined),
    // Some React Native libraries publish JSX in .js files.
    rolldownOptions: {
      moduleTypes: { '.js': 'jsx' },
      checks: { ineffectiveDynamicImport: false, bundlerTimings: false },
    },
  },
}));
