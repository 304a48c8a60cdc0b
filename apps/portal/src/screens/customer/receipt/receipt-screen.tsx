import type { Receipt } from '@portal/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/banner';
import { Card } from '../../../components/card';
import { Page } from '../../../components/page';
import { Loaded } from '../../../components/states';
import { POLL_MS, useRead } from '../../../hooks/use-read';
import { useReceiptBytes } from '../../../hooks/use-receipt-pdf';
import { PdfPreview } from '../../../platform/pdf';
import { payApi } from '../../../store/pay-api';
import type { CustomerScreenProps } from '../routes';
import { CodeRow } from './code-row';
import { ReceiptButtons } from './receipt-buttons';

function ReceiptPage({ receipt }: { receipt: Receipt }): ReactNode {
  const { t } = useTranslation('pay');
  const pdf = useReceiptBytes(receipt);
  const title = t('receipt.numbered', { number: receipt.number });
  return (
    <Page title={title} scroll={false} footer={<ReceiptButtons receipt={receipt} />}>
      {receipt.voided && (
        <Banner tone="bad" message={t('receipt.voided', { reason: receipt.voidReason })} />
      )}
      <Card spacing="tight">
        <CodeRow receipt={receipt} />
      </Card>
      <Loaded read={pdf}>{bytes => <PdfPreview bytes={bytes} label={title} />}</Loaded>
    </Page>
  );
}

export default function ReceiptScreen({ route }: CustomerScreenProps<'Receipt'>): ReactNode {
  const { t } = useTranslation(['pay', 'device']);
  const read = useRead(payApi.endpoints.receipt, route.params.id, { pollMs: POLL_MS });
  if (read.data) return <ReceiptPage receipt={read.data} />;
  return (
    <Page title={t('receipt.title')}>
      <Loaded read={read}>{() => null}</Loaded>
    </Page>
  );
}
