import { useEffect } from 'react';
import { sharedProofs } from '../platform/photo/shared';

/** Opens Record transfer for a receipt that another app has shared. */
export function useSharedProof(openPath: (path: string) => void): void {
  useEffect(() => sharedProofs.watchUnclaimed(() => openPath('/transfer')), [openPath]);
}
