import type { Home, Payment } from '@portal/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/button';
import { Page } from '../../../components/page';
import { Empty } from '../../../components/states';
import { newDraft, useTransferDraft } from '../../../hooks/use-transfer-draft';
import { useFormat } from '../../../i18n/format';
import { PROOF_FIELDS, type TransferDraft } from '../../../store/transfer-draft';
import { useCustomerNavigation } from '../routes';
import { sameReference, shownEntries } from './draft-rules';

interface AlreadyReceivedProps {
  home: Home;
  payment: Payment;
  draft: TransferDraft;
  onStartAgain: () => void;
}

/** Takes the form's place when its draft turns out to have arrived, though no reply said so. */
export function AlreadyReceived(props: AlreadyReceivedProps): ReactNode {
  const { home, payment, draft, onStartAgain } = props;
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
    const second = newDraft(home, shownEntries(draft, home), PROOF_FIELDS);
    replace(sameReference(draft, payment) ? null : second);
    onStartAgain();
  }

  const { label } = payment;
  const outcome = label === 'rejected' || label === 'reversed' ? label : 'arrived';
  const arrived = outcome === 'arrived';
  const footer = (
    <>
      <Button label={t('received.open')} onPress={open} />
      <Button variant="plain" label={t('received.another')} onPress={recordAnother} />
    </>
  );
  return (
    <Page title={t('transfer.title')} footer={footer}>
      <Empty
        icon={arrived ? 'check' : 'x'}
        tone={arrived ? 'good' : 'bad'}
        title={t(`received.${outcome}.title`)}
        message={t(`received.${outcome}.message`, {
          reason: payment.rejectionReason,
          amount: format.money(payment.claimedAmount, payment),
          reference: payment.bankReference,
          when: format.dateTime(payment.createdAt),
        })}
      />
    </Page>
  );
}
