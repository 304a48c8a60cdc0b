import type { Home } from '@portal/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/banner';
import { IconButton } from '../../../components/button';
import { useConfirm } from '../../../components/confirm';
import { Page } from '../../../components/page';
import { useTransferDraft } from '../../../hooks/use-transfer-draft';
import { openAmong } from '../amounts';
import { BankCard } from './bank-card';
import { FiguresCard } from './figures-card';
import { PhotoCard } from './photo-card';
import { SubmitBar } from './submit-bar';
import { useReceiptPhoto } from './use-receipt-photo';
import { useTransferForm } from './use-transfer-form';

interface TransferFormPageProps {
  home: Home;
  /** True when the screen opened on a draft from earlier. */
  resumed: boolean;
  onSentBefore: () => void;
  onDiscarded: () => void;
}

export function TransferFormPage(props: TransferFormPageProps): ReactNode {
  const { home, resumed, onSentBefore, onDiscarded } = props;
  const { t } = useTranslation(['pay', 'common']);
  const confirm = useConfirm();
  const { saved, replace } = useTransferDraft();
  const form = useTransferForm(home, onSentBefore);
  const source = useReceiptPhoto(photo => form.edit({ photo }), !form.submitting);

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
      action={discardButton}
      footer={<SubmitBar home={home} form={form} disabled={source.preparing} />}
    >
      {saved?.rejection ? (
        <Banner tone="warning" message={t('draft.rejected', { reason: saved.rejection })} />
      ) : (
        resumed && saved && <Banner icon="edit-3" message={t('draft.resumed')} />
      )}
      <Banner tone="warning" message={saved?.sent ? undefined : form.payingTwice} />
      <BankCard
        branch={home.branch}
        invoiceNumbers={openAmong(home, form.entries.invoiceIds).map(invoice => invoice.number)}
      />
      <FiguresCard home={home} form={form} />
      <PhotoCard field={form.field('photo')} source={source} disabled={form.submitting} />
    </Page>
  );
}
