import type { Home, PaymentDetail } from '@portal/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '../../../components/confirm';
import { useLoadBytes } from '../../../hooks/use-load-bytes';
import { newDraft, useTransferDraft } from '../../../hooks/use-transfer-draft';
import { copyPhoto } from '../../../platform/photo';
import { recordPath } from '../../../store/pay-api';
import { useCustomerNavigation } from '../routes';
import { entriesOf } from '../transfer/entries';

/** Opens Record transfer on a copy of a rejected transfer, its photo included. */
export function useCorrection(
  payment: PaymentDetail,
  home: Home,
): { correct: () => void; busy: boolean } {
  const { t } = useTranslation('pay');
  const navigation = useCustomerNavigation();
  const confirm = useConfirm();
  const loadBytes = useLoadBytes();
  const { saved, replace } = useTransferDraft();
  const [busy, setBusy] = useState(false);

  const mayReplace = async (): Promise<boolean> =>
    !saved ||
    confirm({
      title: t('draft.replaceTitle'),
      message: t('draft.replaceMessage'),
      confirmLabel: t('draft.replace'),
      cancelLabel: t('draft.keep'),
      danger: true,
    });

  async function correct(): Promise<void> {
    if (await mayReplace()) {
      setBusy(true);
      // If the photo cannot be fetched, the form asks for one as usual.
      const path = recordPath('payments', payment.id, 'photo');
      const copy = await copyPhoto(() => loadBytes(path)).catch(() => null);
      const photo = copy?.status === 'ready' ? copy.photo : null;
      const draft = newDraft(home.customer.id, { ...entriesOf(payment, home), photo });
      replace({ ...draft, rejection: payment.rejectionReason });
      setBusy(false);
    }
    navigation.navigate('Transfer');
  }

  return { correct: () => void correct(), busy };
}
