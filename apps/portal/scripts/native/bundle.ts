import { execFileSync } from 'node:child_process';
import { mkdirSync } from 'node:fs';
import path from 'node:path';
import { read, ROOT, runExpo, type Phone } from './project';

const WEB_ONLY = /\.web\.\w+$|node_modules\/(react-native-web|react-dom|pdfjs-dist|workbox-\w+)\//;

/** Reanimated imports these by name on every platform, and runs them only in a browser. */
const ALWAYS_BUNDLED = 'react-native-reanimated/src/layoutReanimation/web/';

const HERMES_FOLDERS: Record<string, string> = {
  linux: 'linux64-bin',
  darwin: 'osx-bin',
  win32: 'win64-bin',
};

/** Builds the release bundle as the native build does, and compiles it to Hermes bytecode. */
export function bundleProblems(phone: Phone): string[] {
  const folder = path.join(ROOT, 'dist', phone);
  const bundle = path.join(folder, 'main.jsbundle');
  mkdirSync(folder, { recursive: true });
  runExpo('cli', [
    'export:embed',
    ...['--platform', phone, '--dev', 'false', '--minify', 'false'],
    ...['--entry-file', path.join(ROOT, 'index.ts'), '--assets-dest', folder],
    ...['--bundle-output', bundle, '--sourcemap-output', `${bundle}.map`],
  ]);
  const compiler = path.dirname(require.resolve('hermes-compiler/package.json'));
  const hermesc = path.join(compiler, 'hermesc', HERMES_FOLDERS[process.platform]!, 'hermesc');
  execFileSync(hermesc, ['-O', '-w', '-emit-binary', '-out', `${bundle}.hbc`, bundle]);

  const { sources }: { sources: string[] } = JSON.parse(read(`${bundle}.map`));
  return sources
    .filter(file => WEB_ONLY.test(file) && !file.includes(ALWAYS_BUNDLED))
    .map(file => `it holds the web-only ${file}`);
}
