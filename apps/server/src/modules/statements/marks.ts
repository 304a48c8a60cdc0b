import type { Currency } from '@portal/contract';
import { currencyDigits } from '../../billing/currencies';
import { fold } from '../../fold';
import { wordKey } from '../../spreadsheets/cells';

/** What a value says of its line. Undefined when we cannot tell, and staff must be asked. */
export type Meaning = 'in' | 'out' | undefined;

const listOf = (words: string): Set<string> => new Set(words.trim().split(/\s+/));
const wordsIn = (text: string): string[] => fold(text).match(/[a-z]+/g) ?? [];

const IN = listOf(`credit credits credito creditos abono abonos deposit deposits deposito depositos
  haber ingreso ingresos entrada cr crdt in incoming inflow received recibida recibido haben kredit
  gutschrift bij dslip`);
const OUT = listOf(`debit debits debito debitos cargo cargos withdrawal withdrawals retiro retiros
  debe egreso egresos salida saida dr db dbit out outgoing outflow sent enviada enviado purchase
  compra fee comision charge soll debet lastschrift af`);
/** These leave "credit" meaning money in. "Card" and "reversal" do not. */
const HARMLESS = listOf(`ach nota note de por en transfer transferencia wire direct bank cash money
  paid efectivo cheque check payment interest giro counter mobile`);

/** Letters that mean one thing once both are seen. C alone may be a credit or a cargo. */
const PAIRS = ['dc', 'dk', 'dh', 'sh', 'wd'];

function meaningOfWords(words: string[]): Meaning {
  const [says, denies] = [IN, OUT].map(list => words.some(word => list.has(word)));
  if (denies) return says ? undefined : 'out';
  return says && words.every(word => IN.has(word) || HARMLESS.has(word)) ? 'in' : undefined;
}

/** Reads a column of debit and credit marks, by its heading and by the marks that it holds. */
export function markReader(heading: string, marks: Iterable<string>): (mark: string) => Meaning {
  const titles = wordsIn(heading);
  const named = titles.filter(word => word.length > 1 && meaningOfWords([word]));
  const letters = new Set([...marks].map(wordKey).filter(Boolean));
  const spelt = [wordKey(heading), letters.size === 2 ? [...letters].join('') : ''];
  const pair = PAIRS.find(each => spelt.includes(each) || spelt.includes(`${each[1]}${each[0]}`));
  return mark => {
    if (mark === '+') return 'in';
    if (/^[-−–]$/.test(mark)) return 'out';
    const key = wordKey(mark);
    if (key.length !== 1) return meaningOfWords(wordsIn(mark));
    if (named.length === 2) {
      const [word, second] = named.filter(title => title.startsWith(key));
      return word && !second ? meaningOfWords([word]) : undefined;
    }
    return pair?.includes(key) ? (key === pair[0] ? 'out' : 'in') : undefined;
  };
}

const SPENDING =
  /\b(withdrawal|purchase|debit|pos|(bank|account|service|maintenance) (fee|charge)s?|retiro|compra|comision|debito|cargo)\b/;

/** The word in a description that suggests money going out, if there is one. */
export function spendingWord(text: string): string | undefined {
  return SPENDING.exec(fold(text))?.[0];
}

const DONE =
  /^(complete|posted|cleared|booked|settled|success|approved|processed|executed|confirmed|reconciled|ok$|done$|paid$|completad|aplicad|aprobad|exitos|procesad|realizad|liquidad|confirmad|contabilizad|acreditad|efectuad|abonad|concluid|gebucht|umsatzgebucht)/;
const UNDONE = /^(revert|revers|return|refund|devuel|devol|estorn|extorn)/;
const NOT_DONE =
  /^(pending|processing|authori[sz]|onhold|held|uncleared|scheduled|fail|declin|reject|denied|cancel|void|expired|pendiente|pendente|enproceso|entransito|encanje|retenid|programad|fallid|rechazad|anulad|vorgemerkt|umsatzvorgemerkt)/;

export function statusMeaning(status: string): Meaning {
  const words = [wordKey(status), ...wordsIn(status)];
  if (words.some(word => UNDONE.test(word) || NOT_DONE.test(word))) return 'out';
  return DONE.test(wordKey(status)) ? 'in' : undefined;
}

/** Money that had arrived, and was taken back. */
export function saysUndone(status: string): boolean {
  return wordsIn(status).some(word => UNDONE.test(word));
}

/** A status that a bank with no column for it puts before or after the description. */
export function statusInText(text: string): string {
  const found =
    /^(pending|pendiente|failed|declined)\b|[([](pending|pendiente|failed|declined)[)\]]$/i.exec(
      text,
    );
  return found?.[1] ?? found?.[2] ?? '';
}

export function isCurrencyCode(text: string): boolean {
  return /^[A-Z]{3}$/.test(text) && currencyDigits(text) !== undefined;
}

/** Reads a currency's code or sign. `$` is the account's own wherever that is how it is written. */
export function currencyReader({ currency }: Currency): (written: string) => Meaning {
  const format = { style: 'currency', currency, currencyDisplay: 'narrowSymbol' } as const;
  const own = (0).toLocaleString('en', format).replace(/[\d.\s]/g, '');
  return written => {
    const code = written.toUpperCase();
    if (isCurrencyCode(code)) return code === currency ? 'in' : 'out';
    if (['', own, currency.slice(0, 2) + own].includes(written)) return 'in';
    return /^[€£¥₹₦]$/.test(written) ? 'out' : undefined;
  };
}
