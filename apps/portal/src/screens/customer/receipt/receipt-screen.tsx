import type { Receipt } from '@portal/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Banner } from '../../../components/banner';
import { Card } from '../../../components/card';
import { Page } from '../../../components/page';
import { Loaded } from '../../../components/states';
import { POLL_MS, useRead } from '../../../hooks/use-read';
import { useReceiptBytes } from '../../../hooks/use-receipt-pdf';
import { PdfPreview } from '../../../platform/pdf';
import { payApi } from '../../../store/pay-api';
import { space } from '../../../theme/theme';
import type { CustomerScreenProps } from '../routes';
import { CodeRow } from './code-row';
import { ReceiptButtons } from './receipt-buttons';

/** A phone on its side has no room for buttons under the receipt. */
const SIDE_BY_SIDE_BELOW = 560;

function ReceiptPage({ receipt }: { receipt: Receipt }): ReactNode {
  const { t } = useTranslation('pay');
  const pdf = useReceiptBytes(receipt);
  const title = t('receipt.numbered', { number: receipt.number });
  const { width, height } = useWindowDimensions();
  const facts = (
    <>
      {receipt.voided && (
        <Banner tone="bad" message={t('receipt.voided', { reason: receipt.voidReason })} />
      )}
      <Card spacing="tight">
        <CodeRow receipt={receipt} />
      </Card>
    </>
  );
  const preview = <Loaded read={pdf}>{bytes => <PdfPreview bytes={bytes} label={title} />}</Loaded>;
  const buttons = <ReceiptButtons receipt={receipt} />;
  if (width > height && height < SIDE_BY_SIDE_BELOW)
    return (
      <Page title={title} scroll={false} width="wide">
        <View style={styles.sides}>
          <View style={styles.side}>{preview}</View>
          <ScrollView style={styles.side} contentContainerStyle={styles.beside}>
            {facts}
            {buttons}
          </ScrollView>
        </View>
      </Page>
    );
  return (
    <Page title={title} scroll={false} footer={buttons}>
      {facts}
      {preview}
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

const styles = StyleSheet.create({
  sides: { flex: 1, flexDirection: 'row', gap: space.l },
  side: { flex: 1 },
  beside: { gap: space.m, paddingBottom: space.m },
});
