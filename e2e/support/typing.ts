import type { Page } from '@playwright/test';

/** Between them they start with every shortcut, and hold digits, spaces and capitals. */
const WORDS = `a ask already amount Ajuste are said see sent just kindly rejected record duplicate
  did 1 2 3 4 14 25.00 days ago bank no Wrong yes y s ok the transfer depósito número`.split(/\s+/);

/** The same sentences on every run, for one seed. */
export function sentences(seed: number, count: number): string[] {
  let state = seed;
  const below = (limit: number) => (state = (state * 48_271) % 2_147_483_647) % limit;
  const sentence = () => Array.from({ length: 2 + below(3) }, () => WORDS[below(WORDS.length)]);
  return Array.from({ length: count }, () => sentence().join(' '));
}

/** Every call of the page's that could change a record. */
export function watchWrites(page: Page): string[] {
  const writes: string[] = [];
  page.on('request', request => {
    if (request.method() !== 'GET') writes.push(new URL(request.url()).pathname);
  });
  return writes;
}

/** Runs `act` with the page's clock stopped, so that a busy machine puts no pause between keys. */
export async function withoutPause(page: Page, act: () => Promise<unknown>) {
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 5000);
  await act();
  await page.clock.runFor(1000);
  await page.clock.resume();
}

/** Types as a slow typist starts a sentence. Needs `page.clock.install()`. */
export const typeSentence = (page: Page, sentence: string) =>
  withoutPause(page, async () => {
    await page.keyboard.type(sentence[0]!);
    await page.clock.runFor(500);
    await page.keyboard.type(sentence.slice(1));
  });
