import type { Home, PaymentDetail, Receipt } from '@portal/contract';
import { type ReactNode, Suspense, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ButtonRow } from '../../../components/button';
import { Text } from '../../../components/text';
import { useHome } from '../../../hooks/use-home';
import { useReceiptBytes } from '../../../hooks/use-receipt-pdf';
import PaySheet from '../card/pay-sheet';
import UnfinishedCheckout from '../card/unfinished-checkout';
import { ReceiptButtons } from '../receipt/receipt-buttons';
import { useCustomerNavigation } from '../routes';
import { outcomeOf } from './outcome';
import { useCorrection } from './use-correction';

interface StepProps {
  payment: PaymentDetail;
  home: Home;
}

function BackHome(): ReactNode {
  const { t } = useTranslation('pay');
  const navigation = useCustomerNavigation();
  function goHome(): void {
    // The tab that is left behind opens on its first screen next time.
    navigation.popToTop();
    navigation.navigate('HomeTab', { screen: 'Home', pop: true });
  }
  return <Button variant="secondary" label={t('payment.home')} onPress={goHome} />;
}

function KeepReceipt({ receipt }: { receipt: Receipt }): ReactNode {
  // Loaded ahead, since Safari refuses a share that starts long after the press.
  useReceiptBytes(receipt);
  return <ReceiptButtons receipt={receipt} />;
}

function Correct({ payment, home }: StepProps): ReactNode {
  const { t } = useTranslation('pay');
  const { correct, busy } = useCorrection(payment, home);
  return <Button icon="edit-3" label={t('payment.correct')} busy={busy} onPress={correct} />;
}

function PayAgain({ payment, home }: StepProps): ReactNode {
  const { t } = useTranslation('pay');
  const navigation = useCustomerNavigation();
  const [paying, setPaying] = useState(false);
  const invoiceIds = payment.invoices.map(invoice => invoice.id);
  return (
    <>
      <ButtonRow
        buttons={[
          home.cardAvailable && {
            label: t(payment.status === 'failed' ? 'card.retry' : 'card.title'),
            onPress: () => setPaying(true),
          },
          {
            label: t('transfer.title'),
            variant: home.cardAvailable ? 'secondary' : 'primary',
            onPress: () => navigation.navigate('Transfer'),
          },
        ]}
      />
      <Suspense>
        {paying && (
          <PaySheet home={home} invoiceIds={invoiceIds} onClose={() => setPaying(false)} />
        )}
      </Suspense>
    </>
  );
}

/** After a payment that came to nothing, another is offered only while something is owed. */
function AfterSetback({ payment }: { payment: PaymentDetail }): ReactNode {
  const home = useHome().data;
  if (!home || home.balance <= 0) return <BackHome />;
  const Step = payment.status === 'rejected' ? Correct : PayAgain;
  return <Step payment={payment} home={home} />;
}

/** The buttons under a payment, which depend on how it ended. */
export function NextSteps({ payment }: { payment: PaymentDetail }): ReactNode {
  const { t } = useTranslation('pay');
  switch (outcomeOf(payment)) {
    case 'pending':
    case 'cancelling':
      return <BackHome />;
    case 'processing':
      return (
        <>
          <Text variant="detail" tone="quiet" align="center">
            {t('card.unfinished')}
          </Text>
          <UnfinishedCheckout payment={payment} />
        </>
      );
    case 'approved':
      return payment.receipt && <KeepReceipt receipt={payment.receipt} />;
    default:
      return <AfterSetback payment={payment} />;
  }
}
