import type {
  ImportChange,
  ImportDoubt,
  ImportedCustomer,
  ImportPreview,
  ImportUpdate,
} from '@portal/contract';
import { useState } from 'react';

export type Answer = 'same' | 'different';

export interface ImportChoices {
  isTicked: (change: ImportChange) => boolean;
  tick: (changes: ImportChange[], ticked: boolean) => void;
  answerTo: (doubt: ImportDoubt) => Answer | undefined;
  answer: (doubts: ImportDoubt[], answer: Answer) => void;
  unanswered: number;
  /** What the file and the choices come to. */
  customers: ImportedCustomer[];
  updates: ImportUpdate[];
}

interface Chosen {
  preview: ImportPreview | undefined;
  ticks: Record<number, boolean>;
  answers: Record<number, Answer>;
}

/** A row that only fills in what the record lacks starts ticked. One that replaces something does not. */
const onlyFills = ({ differences }: ImportChange): boolean =>
  differences.every(({ here, updatable }) => !here || !updatable);

const byRow = <Value>(items: { row: number }[], value: Value): Record<number, Value> =>
  Object.fromEntries(items.map(({ row }) => [row, value]));

/** What staff decide about one preview. Another file, or other columns, start afresh. */
export function useImportChoices(preview: ImportPreview | undefined): ImportChoices {
  const [chosen, setChosen] = useState<Chosen>();
  const now: Chosen =
    chosen && chosen.preview === preview ? chosen : { preview, ticks: {}, answers: {} };
  const { customers = [], changed = [], doubts = [] } = preview ?? {};
  const isTicked: ImportChoices['isTicked'] = change => now.ticks[change.row] ?? onlyFills(change);
  const answered = (answer: Answer | undefined): ImportDoubt[] =>
    doubts.filter(({ row }) => now.answers[row] === answer);
  return {
    isTicked,
    tick: (changes, ticked) =>
      setChosen({ ...now, ticks: { ...now.ticks, ...byRow(changes, ticked) } }),
    answerTo: ({ row }) => now.answers[row],
    answer: (some, answer) =>
      setChosen({ ...now, answers: { ...now.answers, ...byRow(some, answer) } }),
    unanswered: answered(undefined).length,
    customers: [...customers, ...answered('different').flatMap(({ asNew }) => asNew ?? [])],
    updates: [...changed.filter(isTicked), ...answered('same')].flatMap(
      ({ update }) => update ?? [],
    ),
  };
}
