import type { Currency, Day, ProofReading, ProofVerdict } from '@portal/contract';
import { readAmount } from './amount';
import { readDate } from './date';
import { Page, type Word } from './page';
import { readAccount, readReference } from './reference';

export interface Setting extends Currency {
  today: Day;
  bankAccount: string | null;
}

export interface Fields extends ProofReading {
  account: ProofVerdict;
}

/** All that is taken from a picture's words. A field that is in any doubt is null. */
export function readFields(lines: Word[][], setting: Setting): Fields {
  const page = new Page(lines);
  return {
    amount: readAmount(page, setting),
    transferDate: readDate(page, setting.today),
    bankReference: readReference(page, setting.bankAccount),
    account: readAccount(page, setting.bankAccount),
  };
}
