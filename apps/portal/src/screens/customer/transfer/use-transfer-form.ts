import type { ProofField, TransferField } from '@portal/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '../../../components/confirm';
import { priceAhead } from '../../../components/months-picker';
import { showToast } from '../../../components/toast';
import { type FieldBinding, useForm } from '../../../hooks/use-form';
import { type ProofHandle, useProof } from '../../../hooks/use-proof';
import { newDraft, useTransferDraft } from '../../../hooks/use-transfer-draft';
import { useFormat } from '../../../i18n/format';
import type { ApiError } from '../../../services/http';
import { payApi } from '../../../store/pay-api';
import {
  PROOF_FIELDS,
  type TransferDraft,
  type TransferEntries,
} from '../../../store/transfer-draft';
import { usePayingTwice } from '../paying-twice';
import { useCustomerNavigation } from '../routes';
import { shownEntries } from './draft-rules';
import { formOf, type Payable, problemsOf, typedAmount, usualEntries, withChoice } from './entries';

type Name = keyof TransferEntries;

export interface TransferForm {
  entries: TransferEntries;
  field: <Field extends Name>(name: Field) => FieldBinding<TransferEntries[Field]>;
  choose: (change: Partial<Pick<TransferEntries, 'invoiceIds' | 'monthsAhead'>>) => void;
  /** What a submission would say about a field, for showing it sooner. */
  problem: (name: TransferField) => string | undefined;
  proof: ProofHandle;
  /** Set when earlier payments, still undecided, cover the same debt. */
  payingTwice: string | undefined;
  submit: () => void;
  submitting: boolean;
  /** The share of the upload that has been sent, while it runs. */
  progress: number | undefined;
  error: string | undefined;
}

/** `onSentBefore`: the server holds an earlier version of this draft, whose reply never came. */
export function useTransferForm(home: Payable, onSentBefore: () => void): TransferForm {
  const navigation = useCustomerNavigation();
  const { t } = useTranslation(['pay', 'problems']);
  const format = useFormat();
  const confirm = useConfirm();
  const drafts = useTransferDraft();
  const [record] = payApi.useRecordTransferMutation();
  const [findSent] = payApi.useLazyPaymentWithKeyQuery();
  const [progress, setProgress] = useState<number>();

  // Until the first edit nothing is saved, so the form follows a fresher Home.
  const { saved } = drafts;
  const entries = saved ? shownEntries(saved, home) : usualEntries(home);
  const current = (): TransferDraft => saved ?? newDraft(home, entries, []);
  const problems = problemsOf(entries, home, amount => format.money(amount, home));
  const aheadPrice = priceAhead(home.ahead, entries.monthsAhead ?? 0);
  const payingTwice = usePayingTwice(home, typedAmount(entries, home) ?? 0, aheadPrice);

  /** On a retry, the payment on its way may be this very transfer. */
  async function meansToPayAgain({ sent, idempotencyKey }: TransferDraft): Promise<boolean> {
    if (!payingTwice || (sent && (await findSent(idempotencyKey).unwrap()))) return true;
    return confirm({
      title: t('twice.title'),
      confirmLabel: t('twice.confirm'),
      message: payingTwice,
    });
  }

  async function send(): Promise<void> {
    const draft = current();
    const { idempotencyKey, corrects } = draft;
    if (!(await meansToPayAgain(draft))) return;
    const { data, error } = await proof
      .sendWith(
        () => formOf(entries, home, corrects),
        upload => {
          drafts.note({ sent: true });
          setProgress(0);
          return record({ form: upload, idempotencyKey, onProgress: setProgress });
        },
      )
      .catch((gone: ApiError) => {
        drafts.edit(draft, { photo: null });
        throw gone;
      })
      .finally(() => setProgress(undefined));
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

  function clearMessages(values: Partial<TransferEntries>): void {
    for (const name of Object.keys(values) as Name[]) form.set(name, values[name] ?? null);
  }

  function edit(changes: Partial<TransferEntries>, typed?: ProofField): void {
    drafts.edit(current(), changes, typed);
    clearMessages(changes);
  }

  const proof = useProof({
    photo: entries.photo,
    known: { proofId: saved?.proofId, read: saved?.reading !== undefined },
    onHeld: proofId => drafts.note({ proofId }),
    onRead(reading) {
      // What is being sent stays as the customer saw it.
      if (!saved || form.submitting) return;
      drafts.note({ reading });
      const filled = shownEntries({ ...saved, reading }, home);
      for (const name of PROOF_FIELDS)
        if (filled[name] !== entries[name]) clearMessages({ [name]: filled[name] });
    },
  });

  return {
    entries,
    field: name => ({
      ...form.field(name),
      value: entries[name],
      onChange: value =>
        edit(
          { [name]: value },
          PROOF_FIELDS.find(field => field === name),
        ),
    }),
    choose: change => edit(withChoice(saved?.entries ?? entries, change, home)),
    problem(name) {
      const problem = problems[name];
      return problem && t(`problems:${problem.key}`, { ...problem.params });
    },
    proof,
    payingTwice,
    submit: form.submit,
    submitting: form.submitting,
    progress: progress ?? (form.submitting ? proof.progress : undefined),
    error: form.error,
  };
}
