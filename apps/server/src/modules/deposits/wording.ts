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

/** A text's words, without case or accents. One that holds a digit is no word. */
export function wordsOf(text: string): string[] {
  const words =
    fold(text)
      .replaceAll("'", '')
      .match(/[\p{L}\p{N}]+/gu) ?? [];
  return words.filter(word => word.length > 1 && !/\d/.test(word) && !PARTICLES.has(word));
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

const NUMBER = /(?:([a-z]+)[\s.:#°-]*(?:(?:no|nro|num|n)[\s.:#°]+)?)?(\d+(?:[.,/:-]\d+)*)/g;

export function numberKeyOf(text: string): string {
  return text.replace(/\D/g, '').replace(/^0+/, '');
}

export function numbersOf(text: string): WrittenNumber[] {
  return [...fold(text).matchAll(NUMBER)]
    .map(([, label = '', written = '']) => ({ key: numberKeyOf(written), written, label }))
    .filter(({ key, written }) => key && !/[/:,]/.test(written));
}

const ACCOUNT_DIGITS = 7;

/** What would be the same on a payer's next line: their name, and any long number. */
export function payerKeysOf(text: string): string[] {
  const name = wordsOf(text).filter(word => !isBankWord(word));
  const numbers = numbersOf(text).filter(({ key }) => key.length >= ACCOUNT_DIGITS);
  return [...(name.length > 0 ? [name.join(' ')] : []), ...numbers.map(({ key }) => key)];
}
