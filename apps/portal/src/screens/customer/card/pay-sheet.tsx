import { type Home, type Payer, payerDetail, type PaymentDetail } from '@portal/contract';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/banner';
import { Button } from '../../../components/button';
import { LazyPart } from '../../../components/crash-boundary';
import { DetailRow } from '../../../components/detail-row';
import { Divider, Row } from '../../../components/layout';
import { ListRow } from '../../../components/list-row';
import { MonthsPicker } from '../../../components/months-picker';
import { onDemand } from '../../../components/on-demand';
import { Sheet } from '../../../components/sheet';
import { Loaded } from '../../../components/states';
import { Text } from '../../../components/text';
import { useRead } from '../../../hooks/use-read';
import { useFormat } from '../../../i18n/format';
import { Checkout } from '../../../platform/checkout';
import { cardsApi } from '../../../store/cards-api';
import { monthsAheadApi } from '../../../store/months-ahead-api';
import { openAmong } from '../amounts';
import { InvoiceTicks } from '../invoice-ticks';
import { usePayingTwice } from '../paying-twice';
import { useCustomerNavigation } from '../routes';
import { type Choice, orderOf } from './order';
import UnfinishedCheckout from './unfinished-checkout';
import { useCardPayment } from './use-card-payment';

const PayerDialog = onDemand(() => import('./payer-dialog'));

interface PaySheetProps {
  home: Home;
  /** What to start with. Without any invoice that is open, all open ones are ticked. */
  suggested?: Choice;
  onClose: () => void;
}

export default function PaySheet({ home: latest, suggested, onClose }: PaySheetProps): ReactNode {
  const { t } = useTranslation(['pay', 'card', 'device']);
  const format = useFormat();
  const navigation = useCustomerNavigation();
  const [choice, setChoice] = useState<Choice>(() =>
    openAmong(latest, suggested?.invoiceIds ?? []).length
      ? { ...suggested }
      : { months: suggested?.months },
  );
  const [payer, setPayer] = useState<Payer>({});
  const [askingPayer, setAskingPayer] = useState(false);
  const [started, setStarted] = useState<PaymentDetail>();
  const coming = useRead(monthsAheadApi.endpoints.monthsAhead, undefined);
  const needed = useRead(cardsApi.endpoints.cardPayer, undefined).data?.details ?? [];

  function showOutcome(id: string): void {
    onClose();
    navigation.push('Payment', { id });
  }

  const current = { home: latest, ahead: coming.data };
  const card = useCardPayment(current, {
    onStarted: payment => (payment.checkoutUrl ? setStarted(payment) : showOutcome(payment.id)),
    onFound: showOutcome,
    onRefused: ({ fields = {} }) => setAskingPayer(payerDetail.options.some(it => it in fields)),
  });
  const figures = card.pressedOn ?? current;
  const { home } = figures;
  const { invoiceIds, ahead, months, aheadPrice, credit, total } = orderOf(figures, choice);
  const amount = format.money(total, home);
  const payingTwice = usePayingTwice(home, total, aheadPrice);
  const busy = card.starting || started !== undefined;
  const unfinished = home.unsettledPayments.find(payment => payment.status === 'processing');
  const owes = home.openInvoices.length > 0;
  const details = needed.map(({ detail, value }) => ({ detail, value: payer[detail] ?? value }));
  const incomplete = details.some(({ value }) => value === null);

  function change(changes: Choice): void {
    card.forget();
    setChoice({ ...choice, ...changes });
  }

  function buttonLabel(): string {
    if (!total) return owes ? t('card.tickOne') : t(months ? 'card:covered' : 'card:nothing');
    if (incomplete) return t('card:payer.add');
    return t(payingTwice ? 'card.payAnyway' : 'card.pay', { amount });
  }

  const form = (
    <>
      {owes && (
        <InvoiceTicks
          home={home}
          value={invoiceIds}
          onChange={ticked => change({ invoiceIds: ticked })}
          disabled={busy}
        />
      )}
      <MonthsPicker
        ahead={ahead}
        value={months}
        least={owes ? 0 : 1}
        onChange={chosen => change({ months: chosen })}
        disabled={busy}
      />
      {credit > 0 && (
        <DetailRow label={t('card:credit')} value={format.money(-credit, home)} tone="good" />
      )}
      <Divider />
      <Row spread wrap>
        <Text variant="label">{t('card.total')}</Text>
        <Text testID="card-total" variant="heading">
          {amount}
        </Text>
      </Row>
      {details.length > 0 && !incomplete && (
        <ListRow
          icon="user"
          title={t('card:payer.change')}
          subtitle={details.map(({ value }) => value).join(' · ')}
          onPress={busy ? undefined : () => setAskingPayer(true)}
        />
      )}
      <Banner tone="warning" message={total ? payingTwice : undefined} />
      <Banner tone="bad" message={card.error} />
      <Button
        icon={total && !incomplete ? 'lock' : undefined}
        label={buttonLabel()}
        disabled={!total}
        busy={busy}
        onPress={() =>
          incomplete
            ? setAskingPayer(true)
            : card.start({ ...payer, invoiceIds, monthsAhead: months })
        }
      />
      <Text variant="caption" tone="quiet" align="center">
        {t('card.privacy')}
      </Text>
    </>
  );

  // The sheet and the checkout are both modal, and iOS shows the second only from inside the first.
  return (
    <Sheet open title={t('card.title')} onClose={onClose}>
      {unfinished ? (
        <>
          <Banner
            icon="clock"
            message={t(unfinished.checkoutUrl ? 'card.inProgress' : 'card:started', {
              amount: format.money(unfinished.amount, home),
            })}
          />
          <UnfinishedCheckout payment={unfinished} onLeave={onClose} />
        </>
      ) : owes || ahead ? (
        form
      ) : (
        <Loaded read={coming}>{() => form}</Loaded>
      )}
      {askingPayer && details.length > 0 && (
        <LazyPart>
          <PayerDialog
            details={details}
            onSave={given => {
              card.forget();
              setPayer(given);
            }}
            onClose={() => setAskingPayer(false)}
          />
        </LazyPart>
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
