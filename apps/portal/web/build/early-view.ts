import { relative, resolve } from 'node:path';
import type { Plugin } from 'esbuild';

const app = resolve(import.meta.dirname, '../..');

/**
 * What the early view uses in place of a library or of a module of the app. Every other module is
 * the app's own. Paths on the left are under `src`, and those on the right under `web/early`.
 */
const STAND_INS: Record<string, string> = {
  react: 'libraries/react.ts',
  'react-native': 'libraries/react-native.ts',
  'react-native-safe-area-context': 'libraries/safe-area.ts',
  '@react-navigation/native': 'libraries/navigation.ts',
  '@portal/contract': 'libraries/contract.ts',
  i18next: 'libraries/i18next.ts',
  'react-i18next': 'libraries/i18next.ts',
  'navigation/area': 'parts/areas.tsx',
  'navigation/tabbed-area': 'parts/areas.tsx',
  'hooks/use-early-input': 'parts/input.ts',
  'hooks/use-form': 'parts/input.ts',
  'store/auth-api': 'parts/input.ts',
  'hooks/use-load-bytes': 'parts/store.ts',
  'hooks/use-portal': 'parts/store.ts',
  'hooks/use-read': 'parts/store.ts',
  'hooks/use-store': 'parts/store.ts',
  'hooks/use-unread-count': 'parts/store.ts',
  'services/http': 'parts/store.ts',
  'store/home-api': 'parts/store.ts',
  'store/session': 'parts/store.ts',
  'components/select': 'parts/left-out.ts',
  'components/toast': 'parts/left-out.ts',
  'navigation/links': 'parts/left-out.ts',
  'navigation/wanted-path': 'parts/left-out.ts',
  'platform/early-view': 'parts/left-out.ts',
  'platform/system-scheme': 'state.ts',
  'screens/auth/new-pin-screen': 'parts/left-out.ts',
  'screens/auth/setup-screen': 'parts/left-out.ts',
  'screens/auth/staff-sign-in-screen': 'parts/left-out.ts',
  'store/preferences': 'parts/left-out.ts',
};

/** Bundles the app's screens for the page itself, without the libraries that make them slow to start. */
export const earlyView: Plugin = {
  name: 'early-view',
  setup(build) {
    build.onResolve({ filter: /./ }, ({ path, kind, resolveDir }) => {
      // What the app loads on demand is never drawn early.
      if (kind === 'dynamic-import') return { path: 'later', external: true };
      const name = path.startsWith('.')
        ? relative(resolve(app, 'src'), resolve(resolveDir, path)).replaceAll('\\', '/')
        : path;
      const standIn = STAND_INS[name];
      return standIn ? { path: resolve(app, 'web/early', standIn) } : undefined;
    });
    build.onEnd(({ metafile }) => {
      const { inputs = {} } = Object.values(metafile?.outputs ?? {})[0] ?? {};
      const heavy = Object.keys(inputs).find(
        file => inputs[file]!.bytesInOutput && /node_modules\/(?!preact\/).*js$/.test(file),
      );
      if (!heavy) return undefined;
      const text = `Welcome, sign-in or Home now imports ${heavy}. Load that part with onDemand(), or give it a stand-in in web/build/early-view.ts.`;
      return { errors: [{ text }] };
    });
  },
};
