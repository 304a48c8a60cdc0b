import type { PaymentStatus } from '@portal/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Page } from '../../../components/page';
import { PaymentTimeline } from '../../../components/payment-timeline';
import { Loaded } from '../../../components/states';
import { POLL_MS, useRead } from '../../../hooks/use-read';
import { useAppSelector } from '../../../hooks/use-store';
import { payApi } from '../../../store/pay-api';
import type { CustomerScreenProps } from '../routes';
import { FactsCard, RelatedCard } from './facts-cards';
import { NextSteps } from './next-steps';
import { OutcomeHeader } from './outcome-header';

/** A card is answered in seconds, while its customer watches. A review takes longer. */
const POLLS: Partial<Record<PaymentStatus, number>> = { processing: 1500, pending: POLL_MS };

export default function PaymentScreen({ route }: CustomerScreenProps<'Payment'>): ReactNode {
  const { id } = route.params;
  const { t } = useTranslation(['pay', 'card', 'device']);
  const status = useAppSelector(state => payApi.endpoints.payment.select(id)(state).data?.status);
  // With no reply yet, the saved copy may be of a payment that has since been decided.
  const read = useRead(payApi.endpoints.payment, id, { pollMs: POLLS[status ?? 'pending'] });
  return (
    <Page
      title={t('payment.title')}
      hideTitle={read.data !== undefined}
      read={read}
      footer={read.data && <NextSteps payment={read.data} />}
    >
      <Loaded read={read}>
        {payment => (
          <>
            <OutcomeHeader payment={payment} />
            <PaymentTimeline payment={payment} />
            <FactsCard payment={payment} />
            <RelatedCard payment={payment} />
          </>
        )}
      </Loaded>
    </Page>
  );
}
