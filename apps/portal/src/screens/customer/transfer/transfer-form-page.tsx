import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/banner';
import { Button, IconButton } from '../../../components/button';
import { useConfirm } from '../../../components/confirm';
import { Page } from '../../../components/page';
import { useLoadBytes } from '../../../hooks/use-load-bytes';
import { useTransferDraft } from '../../../hooks/use-transfer-draft';
import { copyPhoto } from '../../../platform/photo';
import { recordPath } from '../../../store/pay-api';
import { openAmong } from '../amounts';
import { BankCard } from './bank-card';
import type { Payable } from './entries';
import { FiguresCard } from './figures-card';
import { PhotoCard } from './photo-card';
import { ReadingSummary } from './reading-note';
import { SubmitBar } from './submit-bar';
import { useReceiptPhoto, useSharedReceipt } from './use-receipt-photo';
import { useTransferForm } from './use-transfer-form';

/** On an empty form, on a draft from earlier, or in place of a draft whose debt is gone. */
export type Opening = 'fresh' | 'resumed' | 'outlived';

interface TransferFormPageProps {
  home: Payable;
  opening: Opening;
  onSentBefore: () => void;
  onDiscarded: () => void;
}

export function TransferFormPage(props: TransferFormPageProps): ReactNode {
  const { home, opening, onSentBefore, onDiscarded } = props;
  const { t } = useTranslation(['pay', 'common']);
  const confirm = useConfirm();
  const { saved, replace } = useTransferDraft();
  const form = useTransferForm(home, onSentBefore);
  const photo = form.field('photo');
  const source = useReceiptPhoto(photo.onChange, !form.submitting);
  useSharedReceipt(source, !form.submitting);
  const loadBytes = useLoadBytes();

  function reusePhoto(paymentId: string): void {
    source.attach(onPreparing => {
      onPreparing();
      const load = () => loadBytes(recordPath('payments', paymentId, 'photo'));
      return copyPhoto(load).catch(() => ({ status: 'failed' }));
    });
  }
  const rejectedId = photo.value ? undefined : saved?.corrects;

  async function discard(): Promise<void> {
    const agreed = await confirm({
      title: t('draft.discardTitle'),
      message: t(saved?.sent ? 'draft.discardSent' : 'draft.discardMessage'),
      confirmLabel: t('common:discard.confirm'),
      cancelLabel: t('common:discard.cancel'),
      danger: true,
    });
    if (!agreed) return;
    replace(null);
    onDiscarded();
  }

  const discardButton = saved && (
    <IconButton
      icon="trash-2"
      tone="quiet"
      label={t('draft.discard')}
      disabled={form.submitting}
      onPress={discard}
    />
  );
  return (
    <Page
      title={t('transfer.title')}
      subtitle={home.balance > 0 ? undefined : t('transfer.ahead')}
      action={discardButton}
      footer={<SubmitBar home={home} form={form} disabled={source.preparing} />}
    >
      {saved?.rejection ? (
        <Banner tone="warning" message={t('draft.rejected', { reason: saved.rejection })} />
      ) : (
        opening !== 'fresh' &&
        (opening === 'resumed') === Boolean(saved) && (
          <Banner icon="edit-3" message={t(`draft.${opening}`)} />
        )
      )}
      <Banner tone="warning" message={form.payingTwice} />
      <PhotoCard field={photo} source={source} proof={form.proof} disabled={form.submitting}>
        <ReadingSummary home={home} form={form} />
        {rejectedId && (
          <Button
            compact
            variant="plain"
            label={t('correction.samePhoto')}
            disabled={source.preparing}
            onPress={() => reusePhoto(rejectedId)}
          />
        )}
      </PhotoCard>
      <FiguresCard home={home} form={form} />
      <BankCard
        branch={home.branch}
        invoiceNumbers={openAmong(home, form.entries.invoiceIds).map(invoice => invoice.number)}
      />
    </Page>
  );
}
