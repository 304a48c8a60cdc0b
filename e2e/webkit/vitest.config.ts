import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: { include: ['e2e/webkit/*.test.ts'], testTimeout: 5 * 60_000 },
});
