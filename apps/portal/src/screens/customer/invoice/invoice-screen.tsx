import type { InvoiceDetail } from '@portal/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CreditApplied } from '../../../components/adjustment-row';
import { Banner } from '../../../components/banner';
import { ButtonRow } from '../../../components/button';
import { Card } from '../../../components/card';
import { DetailRow } from '../../../components/detail-row';
import { Divider, Row } from '../../../components/layout';
import { Page } from '../../../components/page';
import { PaymentRow } from '../../../components/payment-row';
import { Loaded } from '../../../components/states';
import { InvoicePill } from '../../../components/status-pills';
import { Text } from '../../../components/text';
import { usePdf } from '../../../hooks/use-pdf';
import { useRead } from '../../../hooks/use-read';
import { useFormat } from '../../../i18n/format';
import { useInvoiceTitle } from '../../../i18n/invoice-title';
import { payApi, recordPath } from '../../../store/pay-api';
import { space } from '../../../theme/theme';
import { type CustomerScreenProps, useCustomerNavigation } from '../routes';

interface PartProps {
  invoice: InvoiceDetail;
}

function Figures({ invoice }: PartProps): ReactNode {
  const { t } = useTranslation('pay');
  const format = useFormat();
  const { periodStart: start, periodEnd: end, creditedFrom: credited, remaining } = invoice;
  const rows = [
    ['period', start && end && `${format.day(start)} – ${format.day(end)}`],
    ['credited', credited && end && `${format.day(credited)} – ${format.day(end)}`],
    ['plan', invoice.planName],
    ['issued', format.day(invoice.issuedOn)],
    ['due', format.day(invoice.dueDate)],
    ['remaining', invoice.status === 'open' && format.money(remaining, invoice)],
  ] as const;
  return (
    <Card gap={space.m}>
      <Row spread wrap>
        <Text variant="amount">{format.money(invoice.amount, invoice)}</Text>
        <InvoicePill invoice={invoice} />
      </Row>
      {rows.flatMap(([name, value]) =>
        value
          ? [
              <Divider key={`${name}-line`} />,
              <DetailRow key={name} label={t(`invoice.${name}`)} value={value} />,
            ]
          : [],
      )}
    </Card>
  );
}

function LinkedPayments({ invoice }: PartProps): ReactNode {
  const { t } = useTranslation('pay');
  const format = useFormat();
  const navigation = useCustomerNavigation();
  const { currency, currencyDigits, payments } = invoice;
  return (
    <Card title={t('history.payments')} gap={space.xs}>
      {payments.map(payment => {
        const amount = format.money(payment.appliedAmount, invoice);
        const share = payment.appliedAmount ? t('invoice.share', { amount }) : t('invoice.noShare');
        return (
          <PaymentRow
            key={payment.id}
            payment={{ ...payment, currency, currencyDigits }}
            note={payment.label === 'approved' ? share : undefined}
            onPress={() => navigation.push('Payment', { id: payment.id })}
          />
        );
      })}
      {payments.length === 0 && (
        <Text variant="detail" tone="quiet">
          {t('invoice.noPayments')}
        </Text>
      )}
    </Card>
  );
}

function Download({ invoice: { id, number } }: PartProps): ReactNode {
  const { t } = useTranslation('pay');
  const { download, share, busy } = usePdf(
    recordPath('invoices', id, 'pdf'),
    t('file.invoice', { number }),
  );
  return (
    <ButtonRow
      buttons={[
        {
          label: t('invoice.download'),
          icon: 'download',
          busy: busy === 'download',
          onPress: download,
        },
        {
          label: t('receipt.share'),
          icon: 'share-2',
          variant: 'secondary',
          busy: busy === 'share',
          onPress: share,
        },
      ]}
    />
  );
}

export default function InvoiceScreen({ route }: CustomerScreenProps<'Invoice'>): ReactNode {
  const { t } = useTranslation(['pay', 'credits']);
  const titleOf = useInvoiceTitle();
  const read = useRead(payApi.endpoints.invoice, route.params.id);
  const { data } = read;
  return (
    <Page
      title={data ? t('invoice.numbered', { number: data.number }) : t('invoice.title')}
      subtitle={data && titleOf(data)}
      read={read}
      footer={data && <Download invoice={data} />}
    >
      <Loaded read={read}>
        {invoice => (
          <>
            {invoice.status === 'void' && (
              <Banner
                tone="quiet"
                message={t('invoice.voided', {
                  reason: invoice.voidReason ?? t('credits:voiding.unpaidAhead'),
                })}
              />
            )}
            <Figures invoice={invoice} />
            <LinkedPayments invoice={invoice} />
            <CreditApplied invoice={invoice} />
          </>
        )}
      </Loaded>
    </Page>
  );
}
