import type { Home } from '@portal/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/banner';
import { Card } from '../../../components/card';
import { CopyButton } from '../../../components/copy-button';
import { DetailRow } from '../../../components/detail-row';
import { callBranch } from '../call-branch';

function CopyRow({ label, value }: { label: string; value: string | null }): ReactNode {
  if (!value) return null;
  return (
    <DetailRow label={label} value={value}>
      <CopyButton label={label} value={value} />
    </DetailRow>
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
    <Card spacing="tight">
      <DetailRow label={t('bank.name')} value={bankName} />
      <CopyRow label={t('bank.holder')} value={bankHolder} />
      <CopyRow label={t('bank.account')} value={bankAccount} />
      <CopyRow
        label={t('bank.quote', { count: invoiceNumbers.length })}
        value={invoiceNumbers.join(', ')}
      />
    </Card>
  );
}
