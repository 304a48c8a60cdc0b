import { defineConfig } from 'vitest/config';

// An install may have to compile SQLite, and one from git builds the whole project first.
export default defineConfig({
  test: { include: ['e2e/package/*.test.ts'], testTimeout: 20 * 60_000 },
});
