import type { Currency, Review } from '@portal/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/card';
import { DetailRow } from '../../../components/detail-row';
import { Checkbox } from '../../../components/toggles';
import { useFormat } from '../../../i18n/format';
import { useBalanceText } from '../parts/use-balance-text';

interface OutcomeCardProps {
  review: Review;
  unit: Currency;
  activate: boolean;
  onActivate: (activate: boolean) => void;
}

/** What approving would leave behind. */
export function OutcomeCard({ review, unit, activate, onActivate }: OutcomeCardProps): ReactNode {
  const { t } = useTranslation('staff');
  const format = useFormat();
  const balanceText = useBalanceText();
  const { serviceStatus, reconnectionCharge, balanceAfterApproval } = review;
  const bill = reconnectionCharge
    ? t('review.reconnectionBill', { amount: format.money(reconnectionCharge, unit) })
    : t('status.billsNothing');
  return (
    <Card spacing="tight">
      <DetailRow
        label={t('review.balanceAfter')}
        value={balanceText(balanceAfterApproval, unit)}
        tone={balanceAfterApproval < 0 ? 'good' : undefined}
      />
      {serviceStatus !== 'active' && (
        <Checkbox
          label={t('review.activate')}
          detail={serviceStatus === 'cut_off' ? bill : undefined}
          value={activate}
          onChange={onActivate}
        />
      )}
    </Card>
  );
}
