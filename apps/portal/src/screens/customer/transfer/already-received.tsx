import type { Payment } from '@portal/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/button';
import { Page } from '../../../components/page';
import { Empty } from '../../../components/states';
import { newDraft, useTransferDraft } from '../../../hooks/use-transfer-draft';
import { useFormat } from '../../../i18n/format';
import type { TransferDraft } from '../../../store/transfer-draft';
import { useCustomerNavigation } from '../routes';
import { sameReference } from './entries';

interface AlreadyReceivedProps {
  payment: Payment;
  draft: TransferDraft;
  onStartAgain: () => void;
}

/** Takes the form's place when its draft turns out to have arrived, though no reply said so. */
export function AlreadyReceived({ payment, draft, onStartAgain }: AlreadyReceivedProps): ReactNode {
  const { t } = useTranslation('pay');
  const format = useFormat();
  const navigation = useCustomerNavigation();
  const { replace } = useTransferDraft();

  function open(): void {
    navigation.replace('Payment', { id: payment.id });
    replace(null);
  }

  // Under another reference, what is in the form may well be a second transfer, so it is kept.
  function recordAnother(): void {
    const { customerId, entries } = draft;
    replace(sameReference(entries, payment) ? null : newDraft(customerId, entries));
    onStartAgain();
  }

  const footer = (
    <>
      <Button label={t('received.open')} onPress={open} />
      <Button variant="plain" label={t('received.another')} onPress={recordAnother} />
    </>
  );
  return (
    <Page title={t('transfer.title')} footer={footer}>
      <Empty
        icon="check"
        tone="good"
        title={t('received.title')}
        message={t('received.message', {
          amount: format.money(payment.claimedAmount, payment),
          reference: payment.bankReference,
          when: format.dateTime(payment.createdAt),
        })}
      />
    </Page>
  );
}
