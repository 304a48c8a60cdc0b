import type { ReactNode } from 'react';
import { Banner } from '../../../components/banner';
import { useAppSelector } from '../../../hooks/use-store';

/** Approvals that failed after the desk had moved on. Each stays until its transfer is dealt with. */
export function FailedApprovals({ onOpen }: { onOpen: (id: string) => void }): ReactNode {
  const failures = useAppSelector(state => state.decisions.failures);
  return Object.entries(failures).map(([id, message]) => (
    <Banner key={id} tone="bad" message={message} onPress={() => onOpen(id)} />
  ));
}
