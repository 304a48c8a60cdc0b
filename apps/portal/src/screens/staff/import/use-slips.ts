import { type Slip, SPREADSHEET_LIMITS } from '@portal/contract';
import { useState } from 'react';
import { useAppDispatch } from '../../../hooks/use-store';
import { importApi } from '../../../store/import-api';
import { type Batches, useBatches } from '../spreadsheets/use-batches';

export interface Slips extends Omit<Batches, 'run'> {
  /** From `start` until `forget`. */
  open: boolean;
  /** The only copy of the PINs. It stays out of the store, and goes with the screen. */
  issued: Slip[];
  start: (customerIds: string[]) => void;
  /** Goes on after a failure. The batch that failed gets new PINs, since its reply was lost. */
  resume: () => void;
  forget: () => void;
}

export function useSlips(): Slips {
  const dispatch = useAppDispatch();
  const { run, ...batches } = useBatches();
  const [wanted, setWanted] = useState<string[]>();
  const [issued, setIssued] = useState<Slip[]>([]);

  async function issue(batch: string[]): Promise<void> {
    const { slips } = await dispatch(
      importApi.endpoints.issuePins.initiate(batch, { track: false }),
    ).unwrap();
    setIssued(earlier => [...earlier, ...slips]);
  }

  return {
    ...batches,
    open: wanted !== undefined,
    issued,
    start(customerIds) {
      setWanted(customerIds);
      void run(customerIds, SPREADSHEET_LIMITS.pinsPerCall, issue);
    },
    resume: () =>
      void run(wanted ?? [], SPREADSHEET_LIMITS.pinsPerCall, issue, batches.progress.done),
    forget() {
      setWanted(undefined);
      setIssued([]);
    },
  };
}
