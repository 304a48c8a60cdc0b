import { readdirSync, readFileSync } from 'node:fs';
import { defineConfig } from 'vitest/config';

const SERVER_TESTS = 'apps/server/test';

/** A file that replaces a module needs modules of its own. The others share theirs, which halves the run. */
const mocking = readdirSync(SERVER_TESTS, { recursive: true, encoding: 'utf8' })
  .map(file => `${SERVER_TESTS}/${file}`)
  .filter(file => file.endsWith('.test.ts') && readFileSync(file, 'utf8').includes('vi.mock('));

const each = { testTimeout: 120_000, hookTimeout: 120_000, unstubEnvs: true };
const include = ['packages/*/test/**/*.test.ts', `${SERVER_TESTS}/**/*.test.ts`];

export default defineConfig({
  test: {
    projects: [
      { test: { ...each, name: 'shared', include, exclude: mocking, isolate: false } },
      { test: { ...each, name: 'apart', include: mocking } },
    ],
  },
});
