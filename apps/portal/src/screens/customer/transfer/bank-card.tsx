import type { Home } from '@portal/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../../components/banner';
import { Card } from '../../../components/card';
import { CopyButton } from '../../../components/copy-button';
import { DetailRow } from '../../../components/detail-row';
import { callBranch } from '../call-branch';

interface BankRowProps {
  label: string;
  value: string | null;
  /** What its copy button copies. */
  copy?: string | null;
}

function BankRow({ label, value, copy }: BankRowProps): ReactNode {
  if (!value) return null;
  return (
    <View style={styles.row}>
      <DetailRow label={label} value={value}>
        {copy ? <CopyButton label={label} value={copy} /> : null}
      </DetailRow>
    </View>
  );
}

interface BankCardProps {
  branch: Home['branch'];
  invoiceNumbers: string[];
}

/** Where to send the money, ready to paste into a banking app. */
export function BankCard({ branch, invoiceNumbers }: BankCardProps): ReactNode {
  const { t } = useTranslation('pay');
  const { bankName, bankAccount, bankHolder, phone } = branch;
  if (!bankAccount) {
    return phone ? (
      <Banner icon="phone" message={t('bank.call', { phone })} onPress={() => callBranch(phone)} />
    ) : (
      <Banner message={t('bank.ask')} />
    );
  }
  return (
    <Card spacing="tight" gap={2}>
      <BankRow label={t('bank.name')} value={bankName} />
      <BankRow label={t('bank.holder')} value={bankHolder} copy={bankHolder} />
      <BankRow label={t('bank.account')} value={bankAccount} copy={bankAccount} />
      <BankRow
        label={t('bank.quote', { count: invoiceNumbers.length })}
        value={invoiceNumbers.join('\n')}
        copy={invoiceNumbers.join(', ')}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'center', minHeight: 36, paddingVertical: 2 },
});
