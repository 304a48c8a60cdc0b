import type { Home } from '@portal/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog } from '../../../components/dialog';
import { BankCard } from '../transfer/bank-card';

export default function BankDialog({
  home,
  onClose,
}: {
  home: Home;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation(['home', 'pay']);
  return (
    <Dialog open title={t('help.bank')} onClose={onClose}>
      <BankCard
        branch={home.branch}
        invoiceNumbers={home.openInvoices.map(({ number }) => number)}
      />
    </Dialog>
  );
}
