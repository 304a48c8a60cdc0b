import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Page } from '../../../components/page';
import { Loaded } from '../../../components/states';
import { useRead } from '../../../hooks/use-read';
import { billingApi } from '../../../store/staff-billing-api';
import type { StaffScreenProps } from '../routes';
import { PaymentView } from './payment-view';

export default function PaymentScreen({ route }: StaffScreenProps<'Payment'>): ReactNode {
  const { t } = useTranslation('staff');
  const read = useRead(billingApi.endpoints.staffPayment, route.params.id);
  return (
    <Page title={t('payment.title')} read={read}>
      <Loaded read={read}>{payment => <PaymentView payment={payment} />}</Loaded>
    </Page>
  );
}
