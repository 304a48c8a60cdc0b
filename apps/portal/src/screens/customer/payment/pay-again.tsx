import type { Home, PaymentDetail } from '@portal/contract';
import { type ReactNode, Suspense, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ButtonRow } from '../../../components/button';
import PaySheet from '../card/pay-sheet';
import { useCardDetail } from '../card/use-card-detail';
import { useCustomerNavigation } from '../routes';

interface PayAgainProps {
  payment: PaymentDetail;
  home: Home;
  /** Shown when there is nothing to pay again. */
  fallback: ReactNode;
}

/** Offers another payment while something is owed, or the same months ahead again. */
export function PayAgain({ payment, home, fallback }: PayAgainProps): ReactNode {
  const { t } = useTranslation('pay');
  const navigation = useCustomerNavigation();
  const [paying, setPaying] = useState(false);
  const { monthsAhead = 0, outdated } = useCardDetail(payment).data ?? {};
  const newest = home.recentPayments[0]?.id === payment.id;
  const months = payment.status === 'failed' && newest && !outdated ? monthsAhead : 0;
  const suggested = { invoiceIds: payment.invoices.map(invoice => invoice.id), months };
  const buttons = [
    home.cardAvailable && {
      label: t(payment.status === 'failed' ? 'card.retry' : 'card.title'),
      onPress: () => setPaying(true),
    },
    {
      label: t('transfer.title'),
      variant: home.cardAvailable ? ('secondary' as const) : ('primary' as const),
      onPress: () => navigation.navigate('Transfer'),
    },
  ];
  // The sheet outlives the buttons, since its own payment may be what clears the balance.
  return (
    <>
      {home.balance > 0 || months > 0 ? <ButtonRow buttons={buttons} /> : fallback}
      <Suspense>
        {paying && <PaySheet home={home} suggested={suggested} onClose={() => setPaying(false)} />}
      </Suspense>
    </>
  );
}
