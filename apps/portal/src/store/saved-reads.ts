import { createSlice, type UnknownAction } from '@reduxjs/toolkit';
import { READS_FORMAT } from '../config/storage-keys';
import type { ReplyMeta } from './api';
import { signedIn, signedOut } from './session';

/** Android's store cannot read a value over 2 MB, and a browser allows about 5 MB in all. */
export const SAVED_LIMITS = { entries: 60, characters: 600_000 };

export interface SavedRead {
  /** RTK Query's cache key. */
  key: string;
  data: unknown;
  fetchedAt: number;
  characters: number;
}

/** The last replies to one account's reads, newest first, which screens show when offline. */
export interface SavedReads {
  format: number;
  ownerId: string;
  entries: SavedRead[];
}

export function noReads(ownerId: string): SavedReads {
  return { format: READS_FORMAT, ownerId, entries: [] };
}

interface FulfilledRead extends UnknownAction {
  payload: unknown;
  meta: { arg: { queryCacheKey: string }; fulfilledTimeStamp: number; baseQueryMeta?: ReplyMeta };
}

function isReadToSave(action: UnknownAction): action is FulfilledRead {
  return (
    action.type === 'api/executeQuery/fulfilled' &&
    (action as FulfilledRead).meta.baseQueryMeta?.save === true
  );
}

function withinLimits(entries: SavedRead[]): SavedRead[] {
  let room = SAVED_LIMITS.characters;
  return entries.slice(0, SAVED_LIMITS.entries).filter(({ characters }) => {
    if (characters > room) return false;
    room -= characters;
    return true;
  });
}

export const savedReadsSlice = createSlice({
  name: 'savedReads',
  initialState: null as SavedReads | null,
  reducers: {},
  extraReducers: builder =>
    builder
      .addCase(signedIn, (_saved, { payload }) => noReads(payload.account.id))
      .addCase(signedOut, () => null)
      .addMatcher(isReadToSave, (saved, { payload, meta }) => {
        if (!saved) return;
        const key = meta.arg.queryCacheKey;
        const characters = JSON.stringify(payload).length;
        const entry = { key, data: payload, fetchedAt: meta.fulfilledTimeStamp, characters };
        saved.entries = withinLimits([entry, ...saved.entries.filter(old => old.key !== key)]);
      }),
});
