import { authApi } from '../store/auth-api';
import { useRead } from './use-read';

/** Keeps the name and role that the app goes by in step with the server's. */
export function useAccountSync(): void {
  useRead(authApi.endpoints.me, undefined, { pollMs: 60_000 });
}
