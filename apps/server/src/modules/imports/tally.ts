import type {
  CustomerField,
  Day,
  ImportComparison,
  ImportPreview,
  Problem,
} from '@portal/contract';
import type { Message } from '../../i18n/catalogue';
import { Refusal } from '../../refusal';
import { checkedFirstDueDate } from '../enrolment/details';
import { compare, type Wording } from './compare';
import { routerKeyOf } from './identity';
import type { OnFile } from './on-file';
import { type CustomerSheet, type Entry, says } from './read-customer';
import type { Verdict } from './recognise';

/** The spreadsheet reader cuts a cell at 1,000 characters. */
const CUT_SHORT = 990;

const NO_DIFFERENCES: ImportComparison = { differences: [], update: null };

type Fault = [CustomerField, Problem | Message];

interface Setting extends Wording {
  branchId: string;
  today: Day;
  /** The customer who has each router username. */
  routerUsers: Map<string, string>;
}

const repeats =
  (row: number): Message =>
  words =>
    words.records.import.repeats(row);

function firstDueProblem({ customer }: Entry, today: Day): Problem | undefined {
  try {
    checkedFirstDueDate(today, customer.dueDay, customer.firstDueDate);
    return undefined;
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    return error.details.fields?.firstDueDate;
  }
}

/** Sorts recognised rows into a preview's lists, or into the sheet's problems. */
export class Tally {
  readonly found: Pick<
    ImportPreview,
    'customers' | 'known' | 'changed' | 'doubts' | 'debt' | 'credit'
  > = { customers: [], known: 0, changed: [], doubts: [], debt: 0, credit: 0 };
  private readonly routerRows = new Map<string, number>();

  constructor(
    private readonly sheet: CustomerSheet,
    private readonly setting: Setting,
  ) {}

  add(entry: Entry, verdict: Verdict): void {
    if (verdict.is === 'new') this.addNew(entry);
    else if (verdict.is === 'known') this.addKnown(entry, verdict.here);
    else if (verdict.is === 'in_doubt') this.addDoubt(entry, verdict);
    else {
      const row = verdict.other.entry?.row.number;
      this.sheet.fault(entry.row, 'legacyNumber', row ? repeats(row) : says('numberTaken'));
    }
  }

  private addNew(entry: Entry): void {
    if (!this.passes(entry, this.faultsAsNew(entry))) return;
    const { openingBalance } = entry.customer;
    this.found.customers.push(entry.customer);
    this.found[openingBalance > 0 ? 'debt' : 'credit'] += Math.abs(openingBalance);
  }

  private addKnown(entry: Entry, here: OnFile): void {
    if (!this.passes(entry, this.faultsFor(entry, here))) return;
    this.found.known++;
    const comparison = this.compared(entry, here);
    const { name, code } = here.customer;
    if (comparison.differences.length > 0)
      this.found.changed.push({ row: entry.row.number, name, code, ...comparison });
  }

  private addDoubt(entry: Entry, { other, clue, distinct }: Verdict & { is: 'in_doubt' }): void {
    const { name, phone = null, openingBalance } = entry.customer;
    const free = other.entry ? undefined : other.here;
    const asNew = this.faultsAsNew(entry);
    if (!this.passes(entry, free ? this.faultsFor(entry, free) : asNew)) return;
    const here = other.here && this.isInBranch(other.here) ? other.here.customer : undefined;
    // Of a customer who has moved to another branch, staff are told only what the file says.
    const shown = other.entry?.customer ?? here ?? entry.customer;
    this.found.doubts.push({
      ...{ row: entry.row.number, name, phone, openingBalance, clue },
      other: {
        name: shown.name,
        phone: shown.phone ?? null,
        code: here?.code ?? null,
        row: other.entry?.row.number ?? null,
      },
      asNew: asNew.length === 0 ? { ...entry.customer, distinct } : null,
      ...(free ? this.compared(entry, free) : NO_DIFFERENCES),
    });
  }

  private isInBranch(here: OnFile): boolean {
    return here.customer.branchId === this.setting.branchId;
  }

  private compared(entry: Entry, here: OnFile): ImportComparison {
    return this.isInBranch(here) ? compare(entry, here, this.setting) : NO_DIFFERENCES;
  }

  /** Reports the faults. A row with none takes its router username, which no later row may have. */
  private passes({ row, customer }: Entry, faults: Fault[]): boolean {
    for (const [field, problem] of faults) this.sheet.fault(row, field, problem);
    if (faults.length === 0 && customer.routerUser)
      this.routerRows.set(routerKeyOf(customer.routerUser), row.number);
    return faults.length === 0;
  }

  /** What keeps a row from being the details of this customer, or of a new one. */
  private faultsFor({ plan, customer }: Entry, here?: OnFile): Fault[] {
    const faults: Fault[] = [];
    if (!plan.active && plan.id !== here?.customer.planId) faults.push(['plan', says('noPlan')]);
    const key = routerKeyOf(customer.routerUser ?? '');
    const [holder, row] = [this.setting.routerUsers.get(key), this.routerRows.get(key)];
    if (holder && holder !== here?.customer.id)
      faults.push(['routerUser', { key: 'routerUserTaken' }]);
    else if (row && !holder) faults.push(['routerUser', repeats(row)]);
    return faults;
  }

  private faultsAsNew(entry: Entry): Fault[] {
    const { today } = this.setting;
    const { debtSince = today } = entry.customer;
    const faults = this.faultsFor(entry);
    const firstDue = firstDueProblem(entry, today);
    if (firstDue) faults.push(['firstDueDate', firstDue]);
    if (debtSince > today) faults.push(['debtSince', { key: 'dayInFuture' }]);
    if (this.sheet.text(entry.row, 'notes').length > CUT_SHORT)
      faults.push(['notes', says('longNotes')]);
    return faults;
  }
}
