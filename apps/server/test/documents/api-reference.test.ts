import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { API_PAGE, withReference } from '../../../../scripts/api-reference';

test('docs/api.md lists the routes as they are: run `npx tsx scripts/api-reference.ts`', async () => {
  const page = readFileSync(API_PAGE, 'utf8');
  expect(page).toContain('`GET /home`');
  expect(page).toBe(await withReference(page));
});
