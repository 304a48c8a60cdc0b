import { type Counter, type Customer, dateProblem, type PaymentDetail } from '@portal/contract';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '../../../components/confirm';
import { type Form, type FormOptions, useForm } from '../../../hooks/use-form';
import { type ProofHandle, useProof } from '../../../hooks/use-proof';
import { useFormat } from '../../../i18n/format';
import { photoStore } from '../../../platform/photo/store';
import { isApiError } from '../../../services/http';
import { counterApi } from '../../../store/counter-api';
import { typedAmount } from '../parts/typed-values';
import {
  type Draft,
  draftOf,
  type Entries,
  formOf,
  NO_ENTRIES,
  type PictureFields,
} from './entries';
import { useSplitProblem } from './split-parts';
import { useWarnings } from './standing-words';

export interface Recording {
  form: Form<Entries>;
  draft: Draft;
  /** The account as the form shows it. */
  counter: Counter;
  picture: PictureFields | undefined;
  proof: ProofHandle;
  /** What to hand back, once enough cash has been entered. */
  change: number | undefined;
}

export function useRecordPayment(
  customer: Customer,
  latest: Counter,
  onRecorded: (payment: PaymentDetail, change: number | undefined) => void,
): Recording {
  const { t } = useTranslation('staff');
  const format = useFormat();
  const confirm = useConfirm();
  const splitProblem = useSplitProblem();
  const [record] = counterApi.useRecordPaymentMutation();
  // The form holds still until the server objects, so that a retry after a lost reply is the same request.
  const [held, setHeld] = useState(latest);
  const [outdated, setOutdated] = useState(false);
  if (outdated && latest.version !== held.version) {
    setHeld(latest);
    setOutdated(false);
  }
  const [read, setRead] = useState<PictureFields & { photoId?: string }>();
  const agreed = useRef<{ request?: string; duplicate?: boolean }>({});
  const waiting = useWarnings({ ...latest, approvedToday: [] });
  const money = (amount: number): string => format.money(amount, customer);
  const cashIn = (text: string): ReturnType<typeof typedAmount> =>
    typedAmount(text, customer.currencyDigits);

  const pictureOf = ({ photo }: Entries): PictureFields | undefined =>
    photo && photo.id === read?.photoId ? read : undefined;
  const draftFrom = (entries: Entries): Draft =>
    draftOf(entries, pictureOf(entries), customer, held);

  function changeOf(entries: Entries): number | undefined {
    const { method, total } = draftFrom(entries);
    const { amount } = cashIn(entries.handed);
    return method === 'cash' && amount !== null && total !== null ? amount - total : undefined;
  }

  const problems: FormOptions<Entries, Entries>['problems'] = entries => {
    const { method, amountText, total, paidOn, split } = draftFrom(entries);
    const short = (changeOf(entries) ?? 0) < 0 ? ({ key: 'cashShort' } as const) : undefined;
    const handed = method === 'cash' && entries.handed.trim();
    return {
      amount: cashIn(amountText).problem ?? (total ? undefined : { key: 'amountPositive' }),
      handed: handed ? (cashIn(handed).problem ?? short) : undefined,
      paidOn: dateProblem(paidOn, latest.today) ?? undefined,
      parts: splitProblem(split, total ?? Infinity, customer.name),
    };
  };

  const ask = (messages: string[], amount: number): Promise<boolean> =>
    confirm({
      title: t('counter.askTitle'),
      message: messages.join('\n\n'),
      confirmLabel: t('counter.askConfirm', { amount: money(amount) }),
    });

  async function send(entries: Entries): Promise<void> {
    const draft = draftFrom(entries);
    const total = draft.total ?? 0;
    const request = JSON.stringify([draft, entries.photo?.id]);
    if (agreed.current.request !== request) {
      const doubts = waiting.map(({ message }) => message);
      if (draft.unusual) doubts.push(t('counter.unusual', { amount: money(total) }));
      if (doubts.length > 0 && !(await ask(doubts, total))) return;
      agreed.current = { request };
    }
    const checks = {
      expectedVersion: held.version,
      refuseDuplicate: `${!agreed.current.duplicate}`,
    };
    const { data, error } = await proof.sendWith(() => formOf(draft, customer.id, checks), record);
    if (data) return onRecorded(data, changeOf(entries));
    const refusal = isApiError(error) ? error : undefined;
    if (refusal?.code === 'account_changed') setOutdated(true);
    if (refusal?.code !== 'possible_duplicate') throw error;
    agreed.current.duplicate = await ask([refusal.message], total);
    if (agreed.current.duplicate) await send(entries);
  }

  const form = useForm<Entries>({ defaults: NO_ENTRIES, problems, onSubmit: send });
  const { photo } = form.values;
  const photoId = photo?.id;
  const proof = useProof({
    photo,
    customerId: customer.id,
    onRead: fields => setRead({ ...fields, photoId }),
  });
  useEffect(() => (photoId ? () => void photoStore.discard(photoId) : undefined), [photoId]);

  const change = changeOf(form.values);
  return {
    form,
    proof,
    counter: held,
    draft: draftFrom(form.values),
    picture: pictureOf(form.values),
    change: change !== undefined && change >= 0 ? change : undefined,
  };
}
