import type { Portal } from '@portal/contract';
import { portalApi } from '../store/portal';
import { useAppSelector } from './use-store';

/** Null only until this device has first reached the server. */
export function usePortal(): Portal | null {
  return useAppSelector(state => state.portal);
}

/** Keeps `usePortal` current. As a component of its own, its request redraws nothing else. */
export function PortalSync(): null {
  portalApi.usePortalQuery(undefined, { refetchOnReconnect: true });
  return null;
}
