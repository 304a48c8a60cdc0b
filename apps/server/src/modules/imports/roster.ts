import type { ImportedCustomerRow } from '../../db/tables/statements';
import type { Db } from '../../db/types';
import { fold } from '../../fold';
import { scan } from '../scan';

export type Identity = Pick<ImportedCustomerRow, 'numberKey' | 'nameKey' | 'phoneKey'>;

interface Person {
  name: string;
  phone?: string | null;
  legacyNumber?: string | null;
}

/** Leading zeros don't count, since a spreadsheet drops them when it saves the file again. */
export function identityOf({ name, phone, legacyNumber }: Person): Identity {
  return {
    numberKey: legacyNumber ? fold(legacyNumber).replace(/^0+(?=\d)/, '') : null,
    nameKey: fold(name),
    phoneKey: (phone ?? '').replace(/\D/g, '').replace(/^0+/, ''),
  };
}

/** People who are the same by their old number or, where one of them has none, by name and phone. */
export class Roster<Entry extends Identity = Identity> {
  private readonly byNumber = new Map<string | null, Entry>();
  private readonly byPerson = new Map<string, Entry>();
  private readonly unnumbered = new Map<string, Entry>();

  add(entry: Entry): void {
    const person = `${entry.phoneKey} ${entry.nameKey}`;
    this.byPerson.set(person, entry);
    if (entry.numberKey === null) this.unnumbered.set(person, entry);
    else this.byNumber.set(entry.numberKey, entry);
  }

  find({ numberKey, nameKey, phoneKey }: Identity): Entry | undefined {
    const person = `${phoneKey} ${nameKey}`;
    if (numberKey === null) return this.byPerson.get(person);
    return this.byNumber.get(numberKey) ?? this.unnumbered.get(person);
  }
}

/** A branch's customers as they are now, and as they were when imported. */
export async function rosterOf(db: Db, branchId: string): Promise<Roster> {
  const roster = new Roster();
  const customers = db
    .selectFrom('customers')
    .select(['id', 'name', 'phone', 'legacyNumber', 'searchText'])
    .where('branchId', '=', branchId);
  for await (const page of scan(customers, { table: 'customers', by: 'searchText' }))
    for (const customer of page) roster.add(identityOf(customer));
  const imported = db.selectFrom('imported_customers').selectAll().where('branchId', '=', branchId);
  for await (const page of scan(imported, { table: 'imported_customers', by: 'nameKey' }))
    for (const identity of page) roster.add(identity);
  return roster;
}
