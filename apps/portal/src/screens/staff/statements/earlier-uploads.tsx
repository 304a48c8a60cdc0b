import type { BankAccount, Statement } from '@portal/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/banner';
import { Button } from '../../../components/button';
import { Card } from '../../../components/card';
import { useConfirm } from '../../../components/confirm';
import { ListRow } from '../../../components/list-row';
import { Pill } from '../../../components/pill';
import { usePagedRead } from '../../../hooks/use-read';
import { useFormat } from '../../../i18n/format';
import { statementsApi } from '../../../store/statements-api';
import { useAction } from '../spreadsheets/use-action';

interface EarlierUploadsProps {
  branchId: string;
  accounts: BankAccount[];
}

/** A branch's uploads, any of which can be withdrawn if it was a mistake. */
export function EarlierUploads({ branchId, accounts }: EarlierUploadsProps): ReactNode {
  const { t } = useTranslation(['spreadsheets', 'common']);
  const format = useFormat();
  const confirm = useConfirm();
  const action = useAction();
  const uploads = usePagedRead(statementsApi.endpoints.statements, { branchId });
  const [send] = statementsApi.useWithdrawStatementMutation();

  async function withdraw({ id }: Statement): Promise<void> {
    const agreed = await confirm({
      title: t('uploads.confirmTitle'),
      message: t('uploads.confirm'),
      confirmLabel: t('uploads.withdraw'),
      danger: true,
    });
    if (agreed) await send({ id }).unwrap();
  }

  if (!uploads.data?.length) return null;
  return (
    <Card title={t('uploads.title')}>
      <Banner tone="bad" message={action.error} />
      {uploads.data.map(upload => (
        <ListRow
          key={upload.id}
          title={`${format.day(upload.firstDay, 'short')} – ${format.day(upload.lastDay)}`}
          subtitle={[
            accounts.length > 1 && accounts.find(({ id }) => id === upload.accountId)?.name,
            t('uploads.added', { count: upload.added, when: format.dateTime(upload.uploadedAt) }),
          ]
            .filter(Boolean)
            .join(' · ')}
          action={
            upload.withdrawnAt ? (
              <Pill tone="quiet" label={t('uploads.withdrawn')} />
            ) : (
              <Button
                compact
                variant="plain"
                label={t('uploads.withdraw')}
                busy={action.busy === upload.id}
                onPress={() => action.run(upload.id, () => withdraw(upload))}
              />
            )
          }
        />
      ))}
      {uploads.hasMore && (
        <Button
          variant="plain"
          label={t('common:action.showMore')}
          busy={uploads.loadingMore}
          onPress={uploads.loadMore}
        />
      )}
    </Card>
  );
}
