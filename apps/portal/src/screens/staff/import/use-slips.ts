import { type Slip, SPREADSHEET_LIMITS } from '@portal/contract';
import { useAccount } from '../../../hooks/use-account';
import { useAppDispatch, useAppSelector } from '../../../hooks/use-store';
import { randomId } from '../../../platform/random-id';
import { importApi } from '../../../store/import-api';
import { type SlipRun, slipRunEnded, slipRunStarted, slipsIssued } from '../../../store/slip-run';
import { type Batches, useBatches } from '../spreadsheets/use-batches';

export interface Slips extends Omit<Batches, 'run'> {
  /** From `start` until `forget`. */
  open: boolean;
  issued: Slip[];
  /** A failure or a reload stopped the run before its end. */
  unfinished: boolean;
  start: (customerIds: string[]) => void;
  /** The batch that was under way gets new PINs, since its reply was lost. */
  resume: () => void;
  forget: () => void;
}

export function useSlips(): Slips {
  const dispatch = useAppDispatch();
  const staffId = useAccount()?.id ?? '';
  const current = useAppSelector(state => state.slipRun);
  const { run, ...batches } = useBatches();

  function issueRest({ id, customerIds, done }: SlipRun): void {
    async function issue(batch: string[]): Promise<void> {
      const call = importApi.endpoints.issuePins.initiate(
        { customerIds: batch, run: id },
        { track: false },
      );
      const { slips } = await dispatch(call).unwrap();
      dispatch(slipsIssued({ id, asked: batch.length, slips }));
    }
    void run(customerIds, SPREADSHEET_LIMITS.pinsPerCall, issue, done);
  }

  return {
    ...batches,
    open: current !== null,
    issued: current?.issued ?? [],
    unfinished: current !== null && current.done < current.customerIds.length,
    start(customerIds) {
      const fresh = { id: randomId(), staffId, customerIds, done: 0, issued: [] };
      dispatch(slipRunStarted(fresh));
      issueRest(fresh);
    },
    resume: () => current && issueRest(current),
    forget: () => void dispatch(slipRunEnded()),
  };
}
