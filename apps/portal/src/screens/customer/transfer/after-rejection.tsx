import type { PaymentDetail } from '@portal/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/button';
import { useConfirm } from '../../../components/confirm';
import { Text } from '../../../components/text';
import { useHome } from '../../../hooks/use-home';
import { newDraft, useTransferDraft } from '../../../hooks/use-transfer-draft';
import { PROOF_FIELDS } from '../../../store/transfer-draft';
import { useCustomerNavigation } from '../routes';
import { outlivedItsDebt } from './draft-rules';
import { entriesOf } from './entries';

interface AfterRejectionProps {
  payment: PaymentDetail;
  /** Drawn when there is nothing left to correct. */
  otherwise: ReactNode;
}

/** Leads to a rejected transfer's correction, or offers to make one while its debt stands. */
export function AfterRejection({ payment, otherwise }: AfterRejectionProps): ReactNode {
  const { t } = useTranslation('pay');
  const navigation = useCustomerNavigation();
  const confirm = useConfirm();
  const home = useHome().data;
  const { saved, replace } = useTransferDraft();
  const { id, correctionId, rejectionReason } = payment;

  if (correctionId) {
    return (
      <>
        <Text variant="detail" tone="quiet" align="center">
          {t('correction.sent')}
        </Text>
        <Button
          label={t('correction.open')}
          onPress={() => navigation.push('Payment', { id: correctionId })}
        />
      </>
    );
  }
  const entries = home && entriesOf(payment, home);
  if (!home || !entries || !(entries.invoiceIds.length || entries.monthsAhead)) return otherwise;

  const mayReplace = async (): Promise<boolean> =>
    !saved ||
    (!saved.sent && outlivedItsDebt(saved, home)) ||
    (saved.corrects !== id &&
      confirm({
        title: t('draft.replaceTitle'),
        message: t('draft.replaceMessage'),
        confirmLabel: t('draft.replace'),
        cancelLabel: t('draft.keep'),
        danger: true,
      }));

  const correct = async (): Promise<void> => {
    if (await mayReplace())
      replace({
        ...newDraft(home, entries, PROOF_FIELDS),
        rejection: rejectionReason,
        corrects: id,
      });
    navigation.navigate('Transfer');
  };
  return <Button icon="edit-3" label={t('payment.correct')} onPress={() => void correct()} />;
}
