import type { SignIn } from '@portal/contract';
import { READS_FORMAT, storageKey } from '../../src/config/storage-keys';
import { writeStored } from '../../src/platform/storage';
import { loadSavedState } from '../../src/store/persistence';
import { SAVED_LIMITS, savedReadsSlice } from '../../src/store/saved-reads';
import { signedIn, signedOut } from '../../src/store/session';

const session = { token: 'a token', account: { id: 'first' } } as SignIn;

const read = (queryCacheKey: string, payload: unknown, save = true) => ({
  type: 'api/executeQuery/fulfilled',
  payload,
  meta: { arg: { queryCacheKey }, fulfilledTimeStamp: 1, baseQueryMeta: { save } },
});

const keysAfter = (...actions: { type: string }[]) =>
  [signedIn(session), ...actions]
    .reduce(savedReadsSlice.reducer, null)
    ?.entries.map(entry => entry.key);

it('keeps the newest reads, each once', () => {
  const many = Array.from({ length: 100 }, (_, at) => read(`list ${at}`, at));
  const keys = keysAfter(...many, read('list 90', 'again'))!;
  expect(keys).toHaveLength(SAVED_LIMITS.entries);
  expect(keys.slice(0, 2)).toEqual(['list 90', 'list 99']);
  expect(new Set(keys).size).toBe(keys.length);
});

it('passes over a reply that is too large or not to be saved, and keeps the rest', () => {
  const huge = 'x'.repeat(SAVED_LIMITS.characters);
  expect(keysAfter(read('home', {}), read('huge', huge), read('private', {}, false))).toEqual([
    'home',
  ]);
});

it('saves nothing that arrives after a sign-out', () => {
  expect(keysAfter(read('home', {}), signedOut('expired'), read('late', {}))).toBeUndefined();
});

it.each([
  ["another account's reads", { format: READS_FORMAT, ownerId: 'second' }],
  ['reads that the first release saved', { ownerId: 'first' }],
])('does not load %s', async (_name, saved) => {
  await writeStored(storageKey('session'), session);
  await writeStored(storageKey('savedReads'), { ...saved, entries: [{ key: 'home' }] });
  expect((await loadSavedState()).savedReads).toMatchObject({ ownerId: 'first', entries: [] });
});
