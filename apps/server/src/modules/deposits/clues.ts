import type { ClueKind } from '@portal/contract';
import type { CustomerRow } from '../../db/tables/customers';
import type { InvoiceRow } from '../../db/tables/invoices';
import { NameIndex } from './name-index';
import { textKeyOf } from './references';
import { numberKeyOf, payerKeysOf, readWording, type Wording } from './wording';

export type Person = Pick<
  CustomerRow,
  'id' | 'branchId' | 'name' | 'code' | 'legacyNumber' | 'idNumber' | 'balance'
>;
export type NumberedInvoice = Pick<InvoiceRow, 'customerId' | 'number' | 'sequence' | 'status'>;

export interface Clue {
  person: Person;
  kind: ClueKind;
  value: string;
  /** It names them beyond chance: a number with its prefix or label, or a payer seen twice. */
  firm: boolean;
}

const INVOICE_LABEL = /^(invoice|inv|bill|factura|fact|fac|fra|boleta)$/;
const ID_LABEL = /^(id|cc|ci|dni|rut|nit|cedula|cuit|cuil|ruc|dui|dpi|cpf|doc|documento|v)$/;
const CUSTOMER_LABEL =
  /^(customer|client|cust|contract|subscriber|cliente|contrato|abonado|suscriptor|usuario|codigo|code)$/;
const PREFIXED_INVOICE = /(?<![A-Z\d])([A-Z]\d{0,2}?)[-\s./]?(\d{6,9})(?!\d)/g;

const ID_DIGITS = 6;
const BARE_OLD_NUMBER = 3;
/** A payer or a bare number in more of the unclaimed lines than this is the bank's own wording. */
const COMMON_ABOVE = 4;

function file<Key, Value>(index: Map<Key, Value[]>, key: Key, value: Value): void {
  const values = index.get(key);
  if (values) values.push(value);
  else index.set(key, [value]);
}

function invoicesQuoted({
  folded,
  numbers,
}: Wording): { prefix: string | null; sequence: number }[] {
  const prefixed = [...folded.toUpperCase().matchAll(PREFIXED_INVOICE)].flatMap(
    ([all, prefix = '', digits = '']) => {
      // N2000123 is branch N's invoice 2000123, or branch N2's invoice 123.
      const glued = all === prefix + digits && digits.length > 6;
      const split = { prefix: prefix + digits.slice(0, -6), sequence: Number(digits.slice(-6)) };
      return [{ prefix, sequence: Number(digits) }, ...(glued ? [split] : [])];
    },
  );
  const labelled = numbers
    .filter(({ label, key }) => INVOICE_LABEL.test(label) && key.length < 10)
    .map(({ key }) => ({ prefix: null, sequence: Number(key) }));
  return [...prefixed, ...labelled];
}

/** Whole words, and two in a row, since people write a code with a space or a hyphen in it. */
function codesQuoted(folded: string): string[] {
  const words = folded.toUpperCase().match(/[\p{L}\p{N}]+/gu) ?? [];
  return words.flatMap((word, at) => [word, word + (words[at + 1] ?? '')]);
}

/** Everything by which a line can point at a customer. It does no I/O. */
export class Directory {
  private readonly people = new Map<string, Person>();
  private readonly names = new NameIndex<Person>();
  private readonly codes = new Map<string, Person>();
  private readonly idNumbers = new Map<string, Person[]>();
  private readonly oldNumbers = new Map<string, Person[]>();
  private readonly oldCodes = new Map<string, Person[]>();
  private readonly invoices = new Map<number, NumberedInvoice[]>();
  private readonly payers = new Map<string, string[]>();
  private readonly mentions = new Map<string, number>();
  /** The invoice numbers that the lines may quote, to be looked up and added. */
  readonly sequences = new Set<number>();

  addLine(line: Wording): void {
    this.names.addLine(line.words);
    for (const { sequence } of invoicesQuoted(line)) this.sequences.add(sequence);
  }

  /** Add the unclaimed lines first. */
  addPerson(person: Person): void {
    this.people.set(person.id, person);
    this.names.add(person);
    this.codes.set(person.code, person);
    const idKey = numberKeyOf(person.idNumber ?? '');
    if (idKey.length >= ID_DIGITS) file(this.idNumbers, idKey, person);
    const old = textKeyOf(person.legacyNumber ?? '');
    if (/^\d+$/.test(old)) file(this.oldNumbers, numberKeyOf(old), person);
    else if (/\d/.test(old)) file(this.oldCodes, old, person);
  }

  addInvoice(invoice: NumberedInvoice): void {
    file(this.invoices, invoice.sequence, invoice);
  }

  /** Counts an unclaimed line's payer and numbers. Add the people first. */
  countMentions(line: Wording): void {
    const keys = new Set([...this.payerKeysIn(line), ...line.numbers.map(({ key }) => key)]);
    for (const key of keys) this.mentions.set(key, (this.mentions.get(key) ?? 0) + 1);
  }

  /** A line that backs one of the customer's payments. Count the mentions first. */
  addPaid(text: string, customerId: string): void {
    for (const key of this.payerKeysIn(readWording(text)))
      if (this.mentions.has(key)) file(this.payers, key, customerId);
  }

  cluesIn(line: Wording): Clue[] {
    const named = this.names.find(line.words).map(({ person, whole }): Clue => ({
      person,
      kind: whole ? 'name' : 'part_of_name',
      value: person.name,
      firm: false,
    }));
    return [...this.byInvoice(line), ...this.byNumber(line), ...this.byPayer(line), ...named];
  }

  private payerKeysIn(line: Wording): string[] {
    const codes = codesQuoted(line.folded).filter(code => this.codes.has(code));
    return payerKeysOf(line, codes);
  }

  private isCommon(key: string): boolean {
    return (this.mentions.get(key) ?? 0) > COMMON_ABOVE;
  }

  private byInvoice(line: Wording): Clue[] {
    return invoicesQuoted(line).flatMap(({ prefix, sequence }) =>
      (this.invoices.get(sequence) ?? []).flatMap(({ customerId, number, status }): Clue[] => {
        const person = this.people.get(customerId);
        if (!person || (prefix && !number.startsWith(`${prefix}-`))) return [];
        const firm = prefix !== null && status === 'open';
        return [{ person, kind: 'invoice', value: number, firm }];
      }),
    );
  }

  private byNumber({ folded, numbers }: Wording): Clue[] {
    const clues: Clue[] = [];
    const add = (people: Person[] = [], kind: ClueKind, value: string, firm: boolean): void =>
      void clues.push(...people.map(person => ({ person, kind, value, firm })));
    for (const code of codesQuoted(folded)) {
      const person = this.codes.get(code);
      if (person) add([person], 'code', code, true);
      add(this.oldCodes.get(code), 'old_number', code, false);
    }
    for (const { key, label, written } of numbers) {
      const labelled = CUSTOMER_LABEL.test(label);
      const bare = written.length >= BARE_OLD_NUMBER && !/\D/.test(written) && !this.isCommon(key);
      if (labelled || (bare && label.length !== 1 && !INVOICE_LABEL.test(label)))
        add(this.oldNumbers.get(key), 'old_number', written, labelled);
      if (!this.isCommon(key))
        add(this.idNumbers.get(key), 'id_number', written, ID_LABEL.test(label));
    }
    return clues;
  }

  private byPayer(line: Wording): Clue[] {
    return this.payerKeysIn(line).flatMap(key => {
      const paidFor = this.payers.get(key) ?? [];
      const customers = [...new Set(paidFor)];
      if (this.isCommon(key) || customers.length > COMMON_ABOVE) return [];
      return customers.flatMap((id): Clue[] => {
        const person = this.people.get(id);
        const firm = paidFor.indexOf(id) !== paidFor.lastIndexOf(id);
        return person ? [{ person, kind: 'payer', value: key.toUpperCase(), firm }] : [];
      });
    });
  }
}
