import { arrearsOn, type Day, dayAt, type Home } from '@portal/contract';
import type { Read } from '../components/read';
import { homeApi } from '../store/home-api';
import { useNow } from './use-now';
import { type ReadOptions, useRead } from './use-read';

/** The server's time plus what has passed here, so that a wrong clock is harmless. */
export function serverNow(home: Home, fetchedAt: number, now: number): number {
  return Date.parse(home.serverTime) + Math.max(0, now - fetchedAt);
}

export function branchToday(home: Home, fetchedAt: number, now: number): Day {
  return dayAt(serverNow(home, fetchedAt, now), home.utcOffsetMinutes);
}

/** The customer's standing. `today` keeps advancing while the device is offline, and `arrears` with it. */
export function useHome(options?: ReadOptions): Read<Home> {
  const read = useRead(homeApi.endpoints.home, undefined, options);
  const now = useNow(30_000);
  const { data, updatedAt = now } = read;
  if (!data) return read;
  const today = branchToday(data, updatedAt, now);
  const arrears = arrearsOn(today, data.openInvoices);
  const current = today === data.today && arrears === data.arrears;
  return current ? read : { ...read, data: { ...data, today, arrears } };
}
