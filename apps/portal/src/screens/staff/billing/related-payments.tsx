import type { PaymentDetail } from '@portal/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../components/list-row';
import { PaymentPill } from '../../../components/status-pills';
import { useFormat } from '../../../i18n/format';
import { useStaffNavigation } from '../routes';

/** Rows for the other parts of a split payment, and for the other end of a move. */
export function RelatedPayments({ payment }: { payment: PaymentDetail }): ReactNode {
  const { t } = useTranslation('staff');
  const format = useFormat();
  const navigation = useStaffNavigation();
  return payment.related?.map(other => (
    <ListRow
      key={other.id}
      icon={other.relation === 'part' ? 'users' : 'corner-up-right'}
      title={other.customerName}
      subtitle={t(`related.${other.relation}`, { amount: format.money(other.amount, payment) })}
      trailing={other.label === 'approved' ? undefined : <PaymentPill payment={other} />}
      onPress={() => navigation.push('Payment', { id: other.id })}
    />
  ));
}
