import {
  type ApprovedMatches,
  type Branch,
  type Reconciliation,
  SPREADSHEET_LIMITS,
} from '@portal/contract';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/banner';
import { Button } from '../../../components/button';
import { useConfirm } from '../../../components/confirm';
import { useFormat } from '../../../i18n/format';
import { statementsApi } from '../../../store/statements-api';
import { JobProgress } from '../spreadsheets/job-progress';
import { useBatches } from '../spreadsheets/use-batches';

interface ConfirmAllProps<Item> {
  words: 'approve' | 'recordSure';
  items: Item[];
  total: string;
  send: (batch: Item[]) => Promise<ApprovedMatches>;
}

/** Acts on the very items that were on screen when staff confirmed, and no later ones. */
function ConfirmAll<Item>({ words, items, total, send }: ConfirmAllProps<Item>): ReactNode {
  const { t } = useTranslation('spreadsheets');
  const confirm = useConfirm();
  const batches = useBatches();
  const [tally, setTally] = useState({ approved: 0, skipped: 0 });
  const facts = { count: items.length, total };

  async function doAll(): Promise<void> {
    const agreed = await confirm({
      title: t(`${words}.title`, facts),
      message: t(`${words}.message`, facts),
      confirmLabel: t(`${words}.confirm`),
    });
    if (!agreed) return;
    setTally({ approved: 0, skipped: 0 });
    await batches.run(items, SPREADSHEET_LIMITS.approvalsPerCall, async batch => {
      const { approved, skipped } = await send(batch);
      setTally(sum => ({ approved: sum.approved + approved, skipped: sum.skipped + skipped }));
    });
  }

  if (batches.running) return <JobProgress label={t(`${words}.running`)} {...batches.progress} />;
  return (
    <>
      {tally.approved > 0 && (
        <Banner tone="good" message={t(`${words}.done`, { count: tally.approved })} />
      )}
      {tally.skipped > 0 && (
        <Banner tone="warning" message={t(`${words}.skipped`, { count: tally.skipped })} />
      )}
      <Banner tone="bad" message={batches.error} />
      {items.length > 0 && (
        <Button icon="check" label={t(`${words}.button`, facts)} onPress={doAll} />
      )}
    </>
  );
}

interface BoardProps {
  branch: Branch;
  reconciliation: Reconciliation;
}

export function ApproveMatches({ branch, reconciliation }: BoardProps): ReactNode {
  const format = useFormat();
  const [send] = statementsApi.useApproveMatchesMutation();
  return (
    <ConfirmAll
      words="approve"
      items={reconciliation.matches}
      total={format.money(reconciliation.matchedTotal, branch)}
      send={matches => send({ branchId: branch.id, matches }).unwrap()}
    />
  );
}

export function RecordSure({ branch, reconciliation }: BoardProps): ReactNode {
  const format = useFormat();
  const [send] = statementsApi.useRecordSureMutation();
  return (
    <ConfirmAll
      words="recordSure"
      items={reconciliation.sure}
      total={format.money(reconciliation.sureTotal, branch)}
      send={deposits => send({ branchId: branch.id, deposits }).unwrap()}
    />
  );
}
