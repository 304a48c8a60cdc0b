import { setImmediate } from 'node:timers/promises';

const SLICE_MS = 8;
const ITEMS_BETWEEN_CHECKS = 32;

/** A loop that lets other requests run every few milliseconds, however long the list is. */
export async function eachPaced<Item>(
  items: Iterable<Item>,
  visit: (item: Item) => void,
): Promise<void> {
  let count = 0;
  let pauseAt = performance.now() + SLICE_MS;
  for (const item of items) {
    visit(item);
    if (++count % ITEMS_BETWEEN_CHECKS === 0 && performance.now() > pauseAt) {
      await setImmediate();
      pauseAt = performance.now() + SLICE_MS;
    }
  }
}

/** Slices of a list, with a pause after each. SQLite answers at once, so awaiting it is no pause. */
export async function* slicesOf<Item>(items: Item[], size: number): AsyncGenerator<Item[]> {
  for (let start = 0; start < items.length; start += size) {
    yield items.slice(start, start + size);
    await setImmediate();
  }
}
