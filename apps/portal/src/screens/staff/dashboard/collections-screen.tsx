import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Loaded } from '../../../components/states';
import { PaymentPill } from '../../../components/status-pills';
import { usePagedRead, useRead } from '../../../hooks/use-read';
import { billingApi } from '../../../store/staff-billing-api';
import { PaymentView } from '../billing/payment-view';
import { BranchPicker, useBranchId } from '../branch-choice';
import { Directory } from '../parts/directory';
import { useListMoney } from '../parts/use-list-money';
import type { StaffScreenProps } from '../routes';

export default function CollectionsScreen({
  route,
  navigation,
}: StaffScreenProps<'Collections'>): ReactNode {
  const { t } = useTranslation(['staff', 'common']);
  const money = useListMoney();
  const id = route.params?.id;
  const branchId = useBranchId();
  const list = usePagedRead(billingApi.endpoints.staffPayments, { collected: 'today', branchId });
  const read = useRead(billingApi.endpoints.staffPayment, id ?? '', { skip: !id });
  const content = <Loaded read={read}>{payment => <PaymentView payment={payment} />}</Loaded>;
  return (
    <Directory
      title={t('collections.title')}
      read={list}
      filters={<BranchPicker />}
      empty={{
        icon: 'trending-up',
        title: t('collections.none'),
        message: t('collections.noneHint'),
      }}
      entry={payment => ({
        title: payment.customerName ?? '',
        figure: money(payment.amount, payment),
        note: [t(`common:method.${payment.method}`), payment.bankReference]
          .filter(Boolean)
          .join(' · '),
        pill: payment.reversedAt && <PaymentPill payment={payment} />,
      })}
      open={chosen => navigation.push('Payment', { id: chosen })}
      detail={id ? { id, title: t('payment.title'), read, content } : undefined}
    />
  );
}
