import type { Portal } from '@portal/contract';
import { portalApi } from '../store/portal';
import { useAppSelector } from './use-store';

/** Null only until this device has first reached the server. */
export function usePortal(): Portal | null {
  portalApi.usePortalQuery(undefined, { refetchOnReconnect: true, selectFromResult: () => ({}) });
  return useAppSelector(state => state.portal);
}
