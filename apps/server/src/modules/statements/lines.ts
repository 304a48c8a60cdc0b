import type { Day, LeftOutLine, StatementPreview } from '@portal/contract';
import type { DepositRow, WithdrawalRow } from '../../db/tables/statements';

export interface Line extends Pick<
  DepositRow,
  'day' | 'amount' | 'text' | 'reference' | 'textKey' | 'bankId' | 'time' | 'balance'
> {
  row: number;
}

/** What a statement file says. */
export interface Lines {
  /** Completed money in, in the account's currency. The bank may have taken some back since. */
  deposits: Line[];
  withdrawals: Omit<WithdrawalRow, 'id' | 'statementId'>[];
  leftOut: LeftOutLine[];
  /** How many lines bring no money in. */
  otherLines: number;
  /** The running balance around each movement that has one. */
  balances: { day: Day; before: number; after: number }[];
  proof: StatementPreview['proof'];
  firstDay: Day | null;
  lastDay: Day | null;
}

export function noLines(): Lines {
  return {
    ...{ deposits: [], withdrawals: [], leftOut: [], balances: [] },
    ...{ otherLines: 0, proof: 'none', firstDay: null, lastDay: null },
  };
}
