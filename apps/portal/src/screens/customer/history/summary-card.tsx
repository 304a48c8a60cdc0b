import type { Home } from '@portal/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/card';
import { DetailRow } from '../../../components/detail-row';

import { useFormat } from '../../../i18n/format';
import { onItsWay } from '../amounts';

/** Where the lists below leave the account. */
export function SummaryCard({ home }: { home: Home | undefined }): ReactNode {
  const { t } = useTranslation(['pay', 'home']);
  const format = useFormat();

  if (!home) return null;
  const inCredit = home.balance < 0;
  const waiting = onItsWay(home);
  return (
    <Card spacing="tight">
      <DetailRow
        label={t(inCredit ? 'home:balance.credit' : 'home:balance.owed')}
        value={format.money(Math.abs(home.balance), home)}
        tone={inCredit ? 'good' : 'text'}
      />
      {waiting > 0 && (
        <DetailRow label={t('history.waiting')} value={format.money(waiting, home)} />
      )}
    </Card>
  );
}
