import { type Home, LIMITS, type PaymentDetail } from '@portal/contract';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/banner';
import { Button } from '../../../components/button';
import { Divider, Row } from '../../../components/layout';
import { Sheet } from '../../../components/sheet';
import { Text } from '../../../components/text';
import { useFormat } from '../../../i18n/format';
import { Checkout } from '../../../platform/checkout';
import { openAmong, remainingOn } from '../amounts';
import { InvoiceTicks } from '../invoice-ticks';
import { usePayingTwice } from '../paying-twice';
import { useCustomerNavigation } from '../routes';
import UnfinishedCheckout from './unfinished-checkout';
import { useCardPayment } from './use-card-payment';

interface PaySheetProps {
  home: Home;
  /** The invoices to start with. Without any that is open, all open ones are ticked. */
  invoiceIds?: string[];
  onClose: () => void;
}

export default function PaySheet({ home, invoiceIds = [], onClose }: PaySheetProps): ReactNode {
  const { t } = useTranslation(['pay', 'device']);
  const format = useFormat();
  const navigation = useCustomerNavigation();
  const [ticked, setTicked] = useState<string[]>();
  const [started, setStarted] = useState<PaymentDetail>();

  const suggested = openAmong(home, invoiceIds);
  const usual = suggested.length ? suggested : home.openInvoices;
  const invoices = ticked ? openAmong(home, ticked) : usual.slice(0, LIMITS.invoicesPerPayment);
  const ids = invoices.map(invoice => invoice.id);
  const total = remainingOn(invoices);
  const amount = format.money(total, home);
  const payingTwice = usePayingTwice(home, total);

  function showOutcome(id: string): void {
    onClose();
    navigation.push('Payment', { id });
  }

  const card = useCardPayment(ids, payment =>
    payment.checkoutUrl ? setStarted(payment) : showOutcome(payment.id),
  );
  const busy = card.starting || started !== undefined;
  // The payment that Home lists as processing is then this sheet's own.
  const own = busy || card.stalled;
  const unfinished = home.unsettledPayments.find(payment => payment.status === 'processing');

  // The sheet and the checkout are both modal, and iOS shows the second only from inside the first.
  return (
    <Sheet open title={t('card.title')} onClose={onClose}>
      {unfinished && !own ? (
        <>
          <Banner
            icon="clock"
            message={t('card.inProgress', { amount: format.money(unfinished.amount, home) })}
          />
          <UnfinishedCheckout payment={unfinished} onLeave={onClose} />
        </>
      ) : (
        <>
          <InvoiceTicks home={home} value={ids} onChange={setTicked} disabled={busy} />
          <Divider />
          <Row spread wrap>
            <Text variant="label">{t('card.total')}</Text>
            <Text testID="card-total" variant="heading">
              {amount}
            </Text>
          </Row>
          <Banner tone="warning" message={own || !total ? undefined : payingTwice} />
          <Banner tone="bad" message={card.error} />
          <Button
            icon={total ? 'lock' : undefined}
            label={
              total
                ? t(payingTwice && !own ? 'card.payAnyway' : 'card.pay', { amount })
                : t('card.tickOne')
            }
            disabled={!total}
            busy={busy}
            onPress={card.start}
          />
          <Text variant="caption" tone="quiet" align="center">
            {t('card.privacy')}
          </Text>
        </>
      )}
      {started?.checkoutUrl ? (
        <Checkout
          url={started.checkoutUrl}
          paymentId={started.id}
          onClose={() => showOutcome(started.id)}
        />
      ) : null}
    </Sheet>
  );
}
