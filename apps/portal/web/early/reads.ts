import i18next from 'i18next';
import type { Read } from '../../src/components/read';
import { currentLocale } from '../../src/i18n/i18n';
import { type EarlyCall, headStart } from '../../src/platform/early-reply/head-start.web';
import type { ApiError } from '../../src/services/http';
import { call } from '../boot/call';
import { redraw, state } from './state';

/** A call's data. It rejects with an `ApiError`, as the app's calls do. */
export async function dataOf({ reply }: EarlyCall): Promise<unknown> {
  const { status, data } = await reply.catch(() => ({ status: 0, data: undefined }));
  const json = typeof data === 'object';
  if (json && status < 300) return data;
  if (json) throw { ...data, status } as ApiError;
  // A captive portal answers 200 with a page of its own.
  const code = status < 300 ? 'offline' : 'server';
  throw {
    status: status < 300 ? 0 : status,
    code,
    message: i18next.t(`error.${code}`),
  } as ApiError;
}

export type EarlyRead = Read<unknown> & { settled: Promise<void> };

const reads: Record<string, EarlyRead> = {};

function send(url: string): EarlyCall {
  const made = call(url, { token: state.session?.token, locale: currentLocale() });
  // An app that already runs asks for itself, and would take this one later, when it is old.
  if (!headStart().reopen) headStart().calls[url] = made;
  return made;
}

async function follow(read: Read<unknown>, made: EarlyCall): Promise<void> {
  read.refreshing = true;
  try {
    const data = await dataOf(made);
    Object.assign(read, { data, error: undefined, fresh: true, updatedAt: Date.now() });
  } catch (error) {
    Object.assign(read, { error, fresh: false });
  }
  read.refreshing = false;
  redraw();
}

/** The read of `url`: the device's saved reply, shown as still loading, and then the server's. */
export function readOf(url: string, savedAs?: string): EarlyRead {
  if (reads[url]) return reads[url];
  const saved = state.savedReads?.entries.find(({ key }) => key.startsWith(`${savedAs}(`));
  const read: Read<unknown> = {
    data: saved?.data,
    updatedAt: saved?.fetchedAt,
    error: undefined,
    fresh: false,
    refreshing: false,
    refresh() {
      void follow(read, send(url));
      redraw();
    },
  };
  const settled = follow(read, headStart().calls[url] ?? send(url));
  return (reads[url] = Object.assign(read, { settled }));
}

export const readHome = (): EarlyRead => readOf('/home', 'home');
