import { fold } from '../../fold';

const listOf = (words: string): Set<string> => new Set(words.trim().split(/\s+/));

/** Words that join the parts of a name, and that banks often drop. */
const PARTICLES = listOf('de del la las los el y e da do dos das van von der di the and of');

/** What banks and payers write around a name. Such words tell one payer from no other. */
const BANK_WORDS = listOf(`
  transfer transfers transferencia transferencias transf trf tfr trx txn tx tef spei ach sepa neft
  imps upi pix wire zelle deposit deposito dep abono credit credito cr payment pago pagos pmt paid
  received recibida recibido incoming from to for by via en por para desde a al con ref reference
  referencia no nro num number numero cash efectivo counter ventanilla caja atm cajero branch
  sucursal oficina agencia bank banco banking online mobile movil app web electronica interbancaria
  terceros tercero account cuenta cta consignacion corresponsal nacional local nota internet wifi
  service servicio monthly mensualidad mes month bill invoice inv factura fact customer client
  cliente contract contrato code codigo id cc ci dni rut nit cedula mr mrs ms sr sra thanks gracias
  january february march april may june july august september october november december
  enero febrero marzo abril mayo junio julio agosto septiembre octubre noviembre diciembre`);

/** Most lines have no accent, and folding is the dearest step in reading thousands of them. */
const plain = (text: string): string => (/^[ -~·]*$/.test(text) ? text.toLowerCase() : fold(text));

function wordsIn(folded: string): string[] {
  const words = folded.replaceAll("'", '').match(/[\p{L}\p{N}]+/gu) ?? [];
  return words.filter(word => word.length > 1 && !/\d/.test(word) && !PARTICLES.has(word));
}

/** A text's words, without case or accents. One that holds a digit is no word. */
export function wordsOf(text: string): string[] {
  return wordsIn(plain(text));
}

export function isBankWord(word: string): boolean {
  return BANK_WORDS.has(word);
}

export interface WrittenNumber {
  /** Its digits, without separators or leading zeros. */
  key: string;
  written: string;
  /** The word before it, as in `cliente 4471` and `Invoice no. 12`. */
  label: string;
}

const NUMBER =
  /(?:(?<![a-z])([a-z]+)[\s.:#°-]*(?:(?:no|nro|num|n)[\s.:#°]+)?)?(\d+(?:[.,/:-]\d+)*)/g;

export function numberKeyOf(text: string): string {
  return text.replace(/\D/g, '').replace(/^0+/, '');
}

const ACCOUNT_DIGITS = 7;

/** A bank line, taken apart once. */
export interface Wording {
  /** Without case or accents. */
  folded: string;
  words: string[];
  numbers: WrittenNumber[];
}

export function readWording(text: string): Wording {
  const folded = plain(text);
  const words = wordsIn(folded);
  const numbers = [...folded.matchAll(NUMBER)]
    .map(([, label = '', written = '']) => ({ key: numberKeyOf(written), written, label }))
    .filter(({ key, written }) => key && !/[/:,]/.test(written));
  return { folded, words, numbers };
}

/**
 * What would be the same on the payer's next line: their name, and any long number.
 * `codes` are the customer codes that the line quotes. One with no digit, or half of one, reads as a word.
 */
export function payerKeysOf({ words, numbers }: Wording, codes: string[]): string[] {
  const isOfCode = (word: string): boolean =>
    codes.map(plain).some(code => code.startsWith(word) || code.endsWith(word));
  const name = words.filter(word => !isBankWord(word) && !isOfCode(word)).join(' ');
  const accounts = numbers.map(({ key }) => key).filter(key => key.length >= ACCOUNT_DIGITS);
  return name ? [name, ...accounts] : accounts;
}
