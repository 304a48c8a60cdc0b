import { SPREADSHEET_LIMITS, type UpdatesOutcome } from '@portal/contract';
import { useRef, useState } from 'react';
import { randomId } from '../../../platform/random-id';
import { importApi } from '../../../store/import-api';
import { type Batches, useBatches } from '../spreadsheets/use-batches';
import type { ImportChoices } from './use-import-choices';

export interface RunOutcome extends UpdatesOutcome {
  imported: number;
}

interface ImportRun extends Omit<Batches, 'run'> {
  /** Gives whether it finished. A second try sends everything again, and the server does only what is left. */
  start: (work: Pick<ImportChoices, 'customers' | 'updates'>) => Promise<boolean>;
  outcome: RunOutcome | undefined;
}

export function useImportRun(branchId: string): ImportRun {
  const { run: inBatches, ...batches } = useBatches();
  const [add] = importApi.useImportCustomersMutation();
  const [update] = importApi.useUpdateImportedMutation();
  const [outcome, setOutcome] = useState<RunOutcome>();
  const unfinished = useRef<string>(undefined);
  const size = SPREADSHEET_LIMITS.customersPerCall;

  const start: ImportRun['start'] = async ({ customers, updates }) => {
    const run = (unfinished.current ??= randomId());
    const skipped: UpdatesOutcome['skipped'] = [];
    const finished =
      (await inBatches(customers, size, some =>
        add({ branchId, customers: some, run }).unwrap(),
      )) &&
      (await inBatches(updates, size, async some => {
        skipped.push(...(await update({ updates: some, run }).unwrap()).skipped);
      }));
    if (!finished) return false;
    unfinished.current = undefined;
    setOutcome({ imported: customers.length, updated: updates.length - skipped.length, skipped });
    return true;
  };
  return { ...batches, start, outcome };
}
