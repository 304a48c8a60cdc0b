import type { PaymentDetail, Receipt } from '@portal/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/button';
import { Text } from '../../../components/text';
import { useHome } from '../../../hooks/use-home';
import { useReceiptBytes } from '../../../hooks/use-receipt-pdf';
import UnfinishedCheckout from '../card/unfinished-checkout';
import { ReceiptButtons } from '../receipt/receipt-buttons';
import { useCustomerNavigation } from '../routes';
import { AfterRejection } from '../transfer/after-rejection';
import { outcomeOf } from './outcome';
import { PayAgain } from './pay-again';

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

function AfterSetback({ payment }: { payment: PaymentDetail }): ReactNode {
  const home = useHome().data;
  if (!home) return <BackHome />;
  return <PayAgain payment={payment} home={home} fallback={<BackHome />} />;
}

function WhileProcessing({ payment }: { payment: PaymentDetail }): ReactNode {
  const { t } = useTranslation(['pay', 'card']);
  const unopened = payment.processorRef === null;
  const withBank = payment.checkoutUrl === null && !unopened;
  return (
    <>
      <Text variant="detail" tone="quiet" align="center">
        {t(withBank ? 'card:withBank' : 'card.unfinished')}
      </Text>
      {withBank ? <BackHome /> : <UnfinishedCheckout payment={payment} unopened={unopened} />}
    </>
  );
}

/** The buttons under a payment, which depend on how it ended. */
export function NextSteps({ payment }: { payment: PaymentDetail }): ReactNode {
  switch (outcomeOf(payment)) {
    case 'pending':
    case 'cancelling':
      return <BackHome />;
    case 'processing':
      return <WhileProcessing payment={payment} />;
    case 'approved':
      return payment.receipt && <KeepReceipt receipt={payment.receipt} />;
    case 'rejected':
      return <AfterRejection payment={payment} otherwise={<BackHome />} />;
    default:
      return <AfterSetback payment={payment} />;
  }
}
