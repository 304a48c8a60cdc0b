import type { Home, TransferField } from '@portal/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '../../../components/confirm';
import { showToast } from '../../../components/toast';
import { type FieldBinding, useForm } from '../../../hooks/use-form';
import { newDraft, useTransferDraft } from '../../../hooks/use-transfer-draft';
import { useFormat } from '../../../i18n/format';
import { appendPhoto } from '../../../platform/photo';
import type { ApiError } from '../../../services/http';
import { payApi } from '../../../store/pay-api';
import type { TransferDraft, TransferEntries } from '../../../store/transfer-draft';
import { usePayingTwice } from '../paying-twice';
import { useCustomerNavigation } from '../routes';
import { formOf, problemsOf, typedAmount, usualEntries } from './entries';

export interface TransferForm {
  entries: TransferEntries;
  field: <Name extends keyof TransferEntries>(name: Name) => FieldBinding<TransferEntries[Name]>;
  edit: (changes: Partial<TransferEntries>) => void;
  /** What a submission would say about a field, for showing it sooner. */
  problem: (name: TransferField) => string | undefined;
  /** Set when earlier payments, still undecided, cover the same debt. */
  payingTwice: string | undefined;
  submit: () => void;
  submitting: boolean;
  /** The share of the upload that has been sent, while it runs. */
  progress: number | undefined;
  error: string | undefined;
}

/** `onSentBefore`: the server holds an earlier version of this draft, whose reply never came. */
export function useTransferForm(home: Home, onSentBefore: () => void): TransferForm {
  const navigation = useCustomerNavigation();
  const { t } = useTranslation(['pay', 'problems']);
  const format = useFormat();
  const confirm = useConfirm();
  const drafts = useTransferDraft();
  const [record] = payApi.useRecordTransferMutation();
  const [progress, setProgress] = useState<number>();

  // Until the first edit nothing is saved, so the form follows a fresher Home.
  const entries = drafts.saved?.entries ?? usualEntries(home);
  const current = (): TransferDraft => drafts.saved ?? newDraft(home.customer.id, entries);
  const problems = problemsOf(entries, home, amount => format.money(amount, home));
  const payingTwice = usePayingTwice(home, typedAmount(entries, home) ?? 0);

  async function send(): Promise<void> {
    const draft = current();
    // On a retry, the payment on its way may be this very transfer.
    if (payingTwice && !draft.sent) {
      const question = { title: t('twice.title'), confirmLabel: t('twice.confirm') };
      if (!(await confirm({ ...question, message: payingTwice }))) return;
    }
    const upload = formOf(entries, home);
    if (!entries.photo || !(await appendPhoto(upload, entries.photo))) {
      drafts.edit(draft, { photo: null });
      const message = t('photo.gone');
      throw { status: 422, code: 'invalid', message, fields: { photo: message } } as ApiError;
    }
    drafts.replace({ ...draft, sent: true });
    setProgress(0);
    const { idempotencyKey } = draft;
    const { data, error } = await record({ form: upload, idempotencyKey, onProgress: setProgress });
    setProgress(undefined);
    // The customer may have gone to another screen during a slow upload, which is then left alone.
    const watching = navigation.isFocused();
    if (error) {
      if (error.code === 'idempotency_conflict') onSentBefore();
      if (!watching) showToast(t('transfer.unsentAway'), 'bad');
      throw error;
    }
    if (watching) navigation.replace('Payment', { id: data.id });
    else showToast(t('transfer.sentAway'));
    drafts.replace(null);
  }

  // The draft holds the values, since two tabs may show it at once. The form holds the messages.
  const form = useForm({ defaults: entries, problems: () => problems, onSubmit: send });

  function edit(changes: Partial<TransferEntries>): void {
    drafts.edit(current(), changes);
    for (const name of Object.keys(changes) as (keyof TransferEntries)[])
      form.set(name, changes[name] ?? null);
  }

  return {
    entries,
    edit,
    field: name => ({
      ...form.field(name),
      value: entries[name],
      onChange: value => edit({ [name]: value }),
    }),
    problem(name) {
      const problem = problems[name];
      return problem && t(`problems:${problem.key}`, { ...problem.params });
    },
    payingTwice,
    submit: form.submit,
    submitting: form.submitting,
    progress,
    error: form.error,
  };
}
