import { type Day, dayAt, type Home } from '@portal/contract';
import type { Read } from '../components/read';
import { homeApi } from '../store/home-api';
import { useNow } from './use-now';
import { type ReadOptions, useRead } from './use-read';

/** The branch's day now: the server's time plus what has passed here, so a wrong clock is harmless. */
export function branchToday(home: Home, fetchedAt: number, now: number): Day {
  return dayAt(Date.parse(home.serverTime) + Math.max(0, now - fetchedAt), home.utcOffsetMinutes);
}

/** The customer's standing. `today` keeps advancing while the device is offline. */
export function useHome(options?: ReadOptions): Read<Home> {
  const read = useRead(homeApi.endpoints.home, undefined, options);
  const now = useNow(30_000);
  const { data, updatedAt = now } = read;
  const today = data && branchToday(data, updatedAt, now);
  return !data || !today || today === data.today ? read : { ...read, data: { ...data, today } };
}
