import { type Branch, type Reconciliation, SPREADSHEET_LIMITS } from '@portal/contract';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/banner';
import { Button } from '../../../components/button';
import { useConfirm } from '../../../components/confirm';
import { useFormat } from '../../../i18n/format';
import { statementsApi } from '../../../store/statements-api';
import { JobProgress } from '../spreadsheets/job-progress';
import { useBatches } from '../spreadsheets/use-batches';

interface ApproveMatchesProps {
  branch: Branch;
  reconciliation: Reconciliation;
}

/** Approves the very matches that were on screen when staff confirmed, and no later ones. */
export function ApproveMatches({ branch, reconciliation }: ApproveMatchesProps): ReactNode {
  const { t } = useTranslation('spreadsheets');
  const format = useFormat();
  const confirm = useConfirm();
  const batches = useBatches();
  const [send] = statementsApi.useApproveMatchesMutation();
  const [tally, setTally] = useState({ approved: 0, skipped: 0 });
  const { matches, matchedTotal } = reconciliation;
  const facts = { count: matches.length, total: format.money(matchedTotal, branch) };

  async function approveAll(): Promise<void> {
    const agreed = await confirm({
      title: t('approve.title', facts),
      message: t('approve.message', facts),
      confirmLabel: t('approve.confirm'),
    });
    if (!agreed) return;
    setTally({ approved: 0, skipped: 0 });
    await batches.run(matches, SPREADSHEET_LIMITS.approvalsPerCall, async batch => {
      const { approved, skipped } = await send({ branchId: branch.id, matches: batch }).unwrap();
      setTally(sum => ({ approved: sum.approved + approved, skipped: sum.skipped + skipped }));
    });
  }

  if (batches.running) return <JobProgress label={t('approve.running')} {...batches.progress} />;
  return (
    <>
      {tally.approved > 0 && (
        <Banner tone="good" message={t('approve.done', { count: tally.approved })} />
      )}
      {tally.skipped > 0 && (
        <Banner tone="warning" message={t('approve.skipped', { count: tally.skipped })} />
      )}
      <Banner tone="bad" message={batches.error} />
      {matches.length > 0 && (
        <Button icon="check" label={t('approve.button', facts)} onPress={approveAll} />
      )}
    </>
  );
}
