import { fold } from './fold';

/** A shorter word matches too many customers for an index to help. */
export const SHORTEST_TERM = 3;
const LONGEST_TERM = 20;

/** The words stand in an index, and PostgreSQL limits the size of its entries. */
const MOST_CHARACTERS = 500;

type Optional = 'legacyNumber' | 'phone' | 'idNumber' | 'routerUser' | 'sector' | 'address';

export type Searchable = { name: string; code: string } & Partial<Record<Optional, string | null>>;

/** Folded and without punctuation, so that `7X87-NR` and `1.234.567` match however they are typed. */
export function wordsOf(text: string): string[] {
  return fold(text)
    .replace(/[^\p{L}\p{N} ]/gu, '')
    .split(' ')
    .filter(Boolean);
}

/** A phone number's digits, without the zeros that are dialled from some places only. */
export function phoneDigits(phone: string): string {
  return phone.replace('(0)', '').replace(/\D/g, '').replace(/^0+/, '');
}

/** Marks a whole phone number, which a search with a country code before it must also find. */
export function wholePhone(digits: string): string {
  return `=${digits}`;
}

/** Everything that finds a customer, with spaces between. A number is one word, however it is spaced. */
export function searchWordsOf(customer: Searchable): string {
  const { name, code, legacyNumber, phone, idNumber, routerUser, sector, address } = customer;
  const words = [
    ...wordsOf(name),
    ...[code, legacyNumber, phone, idNumber, routerUser].map(text => wordsOf(text ?? '').join('')),
    phone && wholePhone(phoneDigits(phone)),
    ...wordsOf(`${sector ?? ''} ${address ?? ''}`),
  ];
  return [...words.filter(Boolean).join(' ')].slice(0, MOST_CHARACTERS).join('');
}

/** As much of a word as the index keeps. */
export function termOf(word: string): string {
  return [...word].slice(0, LONGEST_TERM).join('');
}

/** Every ending of every word. Any part of a word is then the start of a term, which an index finds. */
export function termsOf(searchWords: string): Set<string> {
  const terms = new Set<string>();
  for (const word of searchWords.split(' ')) {
    const letters = [...word];
    for (let from = 0; from + SHORTEST_TERM <= letters.length; from++)
      terms.add(letters.slice(from, from + LONGEST_TERM).join(''));
  }
  return terms;
}
