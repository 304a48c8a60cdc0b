import type { ImportDoubt } from '@portal/contract';
import type { Db } from '../../db/types';
import { eachPaced } from '../../runtime/pace';
import { wordsOf } from '../../search-terms';
import { contradicts } from './compare';
import {
  clash,
  type Identity,
  identityOf,
  marksOf,
  otherPhone,
  phoneEnding,
  samePhone,
} from './identity';
import { customersOnFile, type OnFile } from './on-file';
import type { Entry } from './read-customer';

/** How many people of one name or phone a row is compared with. */
const MOST_COMPARED = 200;

/** Someone whom a row may be: a customer who is here, a row that has been read, or both. */
export interface Other {
  identities: Identity[];
  here?: OnFile;
  entry?: Entry;
}

export type Verdict =
  | { is: 'new' }
  | { is: 'known'; here: OnFile }
  | { is: 'in_doubt'; other: Other; clue: ImportDoubt['clue']; distinct: number }
  /** Its old number is someone else's. */
  | { is: 'taken'; other: Other };

interface Row {
  entry: Entry;
  identity: Identity;
  /** How many identical rows stand above it. */
  distinct: number;
  rowKey: string;
}

const KEYS = {
  number: (identity: Identity) => identity.numberKey,
  routerUser: (identity: Identity) => identity.routerKey,
  idNumber: (identity: Identity) => identity.idKey,
  name: (identity: Identity) => identity.nameKey,
  phone: phoneEnding,
  sound: (identity: Identity) => identity.soundKey,
};
type Kind = keyof typeof KEYS;

function keysOf(identities: Identity[], code?: string, rowKey?: string | null): string[] {
  const pairs = identities.flatMap(identity =>
    Object.entries(KEYS).map(([kind, keyOf]) => [kind, keyOf(identity)]),
  );
  const known = [...pairs, ['code', code], ['row', rowKey]].filter(([, key]) => key);
  return [...new Set(known.map(pair => pair.join(' ')))];
}

class Others {
  private readonly byKey = new Map<string, Other[]>();

  add(other: Other): void {
    for (const key of keysOf(other.identities, other.here?.customer.code, other.here?.rowKey)) {
      const others = this.byKey.get(key) ?? [];
      if (others.length < MOST_COMPARED) this.byKey.set(key, [...others, other]);
    }
  }

  with(kind: Kind | 'code' | 'row', key: string | null): Other[] {
    return this.byKey.get(`${kind} ${key}`) ?? [];
  }

  /** Those who share this with a row. Two old numbers are two customers, whatever else is alike. */
  sharing(kind: Kind, identity: Identity): Other[] {
    return this.with(kind, KEYS[kind](identity)).filter(
      other => !other.identities.some(known => clash(known, identity, 'numberKey')),
    );
  }
}

const isFree = (other: Other): boolean => !other.entry;

/** Enough, beside one old number, to be one person. */
function resembles(row: Identity, known: Identity): boolean {
  const words = wordsOf(known.nameKey);
  if (row.nameKey === known.nameKey || row.soundKey === known.soundKey || samePhone(row, known))
    return true;
  return wordsOf(row.nameKey).some(word => word.length > 2 && words.includes(word));
}

/** By the portal's code, the very row that they were imported from, or their old number. */
function forCertain(others: Others, { entry, identity, rowKey }: Row): Other | undefined {
  const numbered = others
    .with('number', identity.numberKey)
    .filter(other => other.identities.some(known => resembles(identity, known)));
  return [...others.with('code', entry.code), ...others.with('row', rowKey), ...numbered].find(
    isFree,
  );
}

/** By name and phone or, with no phone to go by, by name and a record that the row does not contradict. */
function byName(others: Others, { entry, identity }: Row): Other | undefined {
  const namesakes = others.sharing('name', identity).filter(isFree);
  const sameLine = (known: Identity): boolean =>
    samePhone(identity, known) &&
    !clash(identity, known, 'routerKey') &&
    !clash(identity, known, 'idKey');
  return (
    namesakes.find(other => other.identities.some(sameLine)) ??
    namesakes.find(({ here }) => here && !contradicts(entry, here))
  );
}

/** A customer whom no row accounts for is suspected on one clue. Two rows of one file need more. */
function suspect(others: Others, { identity }: Row): [Other, ImportDoubt['clue']] | undefined {
  const some = (test: (row: Identity, known: Identity) => boolean) => (other: Other) =>
    other.identities.some(known => test(identity, known));
  const phoneAllows = some((row, known) => !otherPhone(row, known));
  const samePhones = others.sharing('phone', identity).filter(some(samePhone));
  const alike = others.sharing('sound', identity);
  const namesakes = others.sharing('name', identity);
  const clues: [Other[], ImportDoubt['clue']][] = [
    [others.with('routerUser', identity.routerKey).filter(isFree), 'routerUser'],
    [others.sharing('idNumber', identity).filter(isFree), 'idNumber'],
    [alike.filter(isFree).filter(some(samePhone)), 'phone'],
    [namesakes.filter(isFree), 'name'],
    [samePhones.filter(isFree), 'phone'],
    [alike.filter(isFree).filter(phoneAllows), 'name'],
    [alike.filter(some(samePhone)), 'phone'],
    [namesakes.filter(phoneAllows), 'name'],
  ];
  for (const [[other], clue] of clues) if (other) return [other, clue];
  return undefined;
}

async function rowsOf(entries: Entry[]): Promise<Row[]> {
  const rows: Row[] = [];
  const seen = new Map<string, number>();
  await eachPaced(entries, entry => {
    const content = marksOf(entry.customer).rowKey;
    const distinct = seen.get(content) ?? 0;
    seen.set(content, distinct + 1);
    const rowKey = distinct ? marksOf({ ...entry.customer, distinct }).rowKey : content;
    rows.push({ entry, identity: identityOf(entry.customer), distinct, rowKey });
  });
  return rows;
}

/** Decides who each row is. The surest matches go first, and a customer is matched with one row only. */
export async function recognise(
  db: Db,
  branchId: string,
  entries: Entry[],
): Promise<Map<Entry, Verdict>> {
  const rows = await rowsOf(entries);
  const inFile = new Set<string>();
  await eachPaced(rows, ({ identity, entry, rowKey }) => {
    for (const key of keysOf([identity], entry.code, rowKey)) inFile.add(key);
  });
  const onFile = await customersOnFile(db, branchId, ({ identities, customer, rowKey }) =>
    keysOf(identities, customer.code, rowKey).some(key => inFile.has(key)),
  );
  const others = new Others();
  await eachPaced(onFile, here => others.add({ identities: here.identities, here }));

  const verdicts = new Map<Entry, Verdict>();
  for (const find of [forCertain, byName]) {
    await eachPaced(rows, row => {
      const other = verdicts.has(row.entry) ? undefined : find(others, row);
      if (!other?.here) return;
      other.entry = row.entry;
      verdicts.set(row.entry, { is: 'known', here: other.here });
    });
  }
  await eachPaced(rows, row => {
    const { entry, identity, distinct } = row;
    if (verdicts.has(entry)) return;
    const [holder] = others.with('number', identity.numberKey);
    if (holder) return void verdicts.set(entry, { is: 'taken', other: holder });
    const [other, clue] = suspect(others, row) ?? [];
    verdicts.set(entry, other && clue ? { is: 'in_doubt', other, clue, distinct } : { is: 'new' });
    others.add({ identities: [identity], entry });
  });
  return verdicts;
}
