import type { ImportedCustomer } from '@portal/contract';
import { sha256 } from '../../adapters/secrets';
import type { ImportedCustomerRow } from '../../db/tables/statements';
import { fold } from '../../fold';
import { wordsOf } from '../../search-terms';

/** What `imported_customers` keeps, to know a row when it comes again. */
export type Marks = Pick<ImportedCustomerRow, 'numberKey' | 'nameKey' | 'phoneKey' | 'rowKey'>;

type Person = Pick<ImportedCustomer, 'name' | 'phone' | 'legacyNumber' | 'idNumber' | 'routerUser'>;

/** Everything by which two people are compared. What is not known is empty. */
export interface Identity extends Omit<Marks, 'rowKey'> {
  idKey: string;
  routerKey: string;
  soundKey: string;
}

/** A phone's last digits, which stay the same with or without its country code. */
const PHONE_ENDING = 7;

/** Alike for Jhon and John, Gonzales and González, and the same names in another order. */
function soundOf(name: string): string {
  const words = wordsOf(name).map(word =>
    word
      .replace(/z/g, 's')
      .replace(/v/g, 'b')
      .replace(/(?!^)[aeiouy]|h/g, '')
      .replace(/(\p{L})\1+/gu, '$1'),
  );
  return words.sort().join(' ');
}

/** As the unique index of router usernames compares them: only ASCII has a case. */
export function routerKeyOf(routerUser: string): string {
  return routerUser.replace(/[A-Z]/g, letter => letter.toLowerCase());
}

/** Saving a file again, a spreadsheet may drop a number's leading zeros, or write 1042 as 1,042 or 1042.0. */
function figuresOf(text: string): string {
  return text
    .replace(/^(\d+)[.,]0$/, '$1')
    .replace(/^[1-9]\d{0,2}([., ]\d{3})+$/, grouped => grouped.replace(/\D/g, ''))
    .replace(/^0+(?=\d)/, '');
}

export function identityOf({ name, phone, legacyNumber, idNumber, routerUser }: Person): Identity {
  return {
    numberKey: legacyNumber ? figuresOf(fold(legacyNumber)) : null,
    nameKey: fold(name),
    phoneKey: (phone ?? '').replace(/\D/g, '').replace(/^0+/, ''),
    idKey: wordsOf(figuresOf(idNumber ?? '')).join(''),
    routerKey: routerKeyOf(routerUser ?? ''),
    soundKey: soundOf(name),
  };
}

export function marksOf(row: ImportedCustomer): Marks & { rowKey: string } {
  const { numberKey, nameKey, phoneKey, idKey, routerKey } = identityOf(row);
  const { planId, dueDay, openingBalance, address, distinct = 0 } = row;
  const person = [numberKey, nameKey, phoneKey, idKey, routerKey, fold(address ?? '')];
  const rowKey = sha256(JSON.stringify([person, planId, dueDay, openingBalance, distinct]));
  return { numberKey, nameKey, phoneKey, rowKey };
}

export function phoneEnding({ phoneKey }: Identity): string {
  return phoneKey.slice(-PHONE_ENDING);
}

export function samePhone(one: Identity, other: Identity): boolean {
  if (!one.phoneKey || phoneEnding(one) !== phoneEnding(other)) return false;
  return one.phoneKey.endsWith(other.phoneKey) || other.phoneKey.endsWith(one.phoneKey);
}

export function otherPhone(one: Identity, other: Identity): boolean {
  return Boolean(one.phoneKey && other.phoneKey) && !samePhone(one, other);
}

/** Both are known, and they differ. */
export function clash(
  one: Identity,
  other: Identity,
  key: 'numberKey' | 'idKey' | 'routerKey',
): boolean {
  return Boolean(one[key] && other[key]) && one[key] !== other[key];
}
