import { addDays, formatMoney } from '@portal/contract';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import type { Word } from '../../src/modules/proofs/reader/page';
import { readFields } from '../../src/modules/proofs/reader/read-fields';

const TODAY = '2027-01-06';
const DIGITS = { USD: 2, EUR: 2, COP: 2, PEN: 2, CLP: 0, KWD: 3 };

/**
 * Lays text out as the reader would give it. `|` separates lines and `>` columns. A line that starts
 * with `!` is large, and `25?26` is a word that a second look read otherwise.
 */
function picture(text: string): Word[][] {
  return text.split('|').map((line, row) =>
    line
      .replace(/^!/, '')
      .split('>')
      .flatMap((cell, column) => {
        let x = column * 500;
        return cell
          .trim()
          .split(' ')
          .map(both => {
            const [word = '', again] = both.split('?');
            const [x0, x1] = [x, (x += word.length * 12 + 8) - 8];
            const y1 = row * 50 + (line.startsWith('!') ? 40 : 20);
            return { text: word, again, confidence: again ? 60 : 95, x0, x1, y0: row * 50, y1 };
          });
      }),
  );
}

const read = (text: string, currency: keyof typeof DIGITS = 'USD') =>
  readFields(picture(text), {
    currency,
    currencyDigits: DIGITS[currency],
    today: TODAY,
    bankAccount: '0012 3456 78',
  });

test.each<[string, number | null, (keyof typeof DIGITS)?]>([
  ['Amount > $25.00|Fee > $1.00|Total > $26.00|Available balance > $940.12', 2500],
  ['Transfer sent|!$25.00|Transaction fee > $1.00|New balance > $940.12', 2500],
  ['You sent $25.00 to Sample Fibre. Your balance is $940.12.', 2500],
  ['Monto > Comisión|1.250,50 € > 0,50 €', 125_050, 'EUR'],
  ['Valor enviado|$ 85.000|Saldo disponible|$ 1.200.000', 8_500_000, 'COP'],
  ['Monto: $19.990', 19_990, 'CLP'],
  ['Importe S/ 80.00', 8000, 'PEN'],
  ['Amount KWD 12.345', 12_345, 'KWD'],
  ['Total > $25.00|Fee > $0.00', 2500],
  ['Total > $26.00|Fee > $1.00', null],
  ['Sent to Sample Fibre|!$26.00|Fee > $1.00|Total > $26.00', null],
  ['Your account|Available balance|!$940.12', null],
  ['Amount > $25.00|Amount sent > $52.00', null],
  ['Amount > €25.00', null],
  ['Amount > $25.00 MXN', null],
  ['Amount > $2500', null],
  ['Amount > 525.00|Fee > $1.00', null],
  ['Amount > $25.00?$26.00', null],
])('the amount of "%s" is %s', (text, amount, currency) => {
  expect(read(text, currency).amount).toBe(amount);
});

test('any amount, as its currency is written in either language, is read exactly or not at all', () => {
  const units = fc.constantFrom('USD', 'EUR', 'CLP' as const);
  const locales = fc.constantFrom('en-US', 'es-CO', 'es-ES');
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 1e9 }), units, locales, (amount, currency, locale) => {
      const money = (minor: number) =>
        formatMoney(minor, { currency, currencyDigits: DIGITS[currency] }, locale).replace(
          /\s/g,
          ' ',
        );
      const text = `Saldo > ${money(amount * 7)}|Monto > ${money(amount)}|Comisión > ${money(50)}`;
      expect(read(text, currency).amount).toBe(amount);
    }),
    { seed: 19 },
  );
});

test.each([
  ['Date > Jan 5, 2027 3:41 PM', '2027-01-05'],
  ['Fecha > 5 de enero de 2027', '2027-01-05'],
  ['28/dic/2026 18:02', '2026-12-28'],
  ['Sent on 28 Dec', '2026-12-28'],
  ['Due date > 8 Jan 2027|Date > 4 Jan 2027|Printed on > 6 Jan 2027', '2027-01-04'],
  ['Date > 3 Oct 2026', '2026-10-03'],
  ['Date > 12/11/2026', null],
  ['Date > 7 Jan 2027', null],
  ['4 Jan 2027|5 Jan 2027', null],
  ['Date > 2027-01-04?2027-01-01', null],
])('the date of "%s" is %s', (text, day) => {
  expect(read(text).transferDate).toBe(day);
});

test('a day of the window is never read as another, whichever way round it is written', () => {
  for (let age = 0; age <= 60; age++) {
    const day = addDays(TODAY, -age);
    const [year, month, date] = day.split('-');
    for (const text of [`${date}/${month}/${year}`, `${month}/${date}/${year}`])
      expect(read(`Date ${text}`).transferDate).toBe(
        ['2026-11-12', '2026-12-11'].includes(day) ? null : day,
      );
  }
});

test.each([
  ['Account number > 99887766|Reference > TRX-804211', 'TRX-804211'],
  ['Número de cuenta|99887766|Número de operación|0045 1187', '0045 1187'],
  ['Authorization > 771204|Confirmation number > 55120098', '55120098'],
  ['Ref: FT2701 on 5 Jan 2027', 'FT2701'],
  ['Your reference > N-000148|Phone > 3001234567', null],
  ['Reference > 0012 3456 78', null],
  ['Transaction date > 2027-01-05', null],
  ['Reference > AB1O2345', null],
  ['Reference > 804211?804217|Authorization > 771204', null],
  ['Clave de rastreo|MBAN01002701050098|123456', null],
])('the reference of "%s" is %s', (text, reference) => {
  expect(read(text).bankReference).toBe(reference);
});

test.each([
  ['To account > 0012345678', 'agrees'],
  ['Cuenta destino > ****5678', 'agrees'],
  ['To account > 9988 7766 55', 'differs'],
  ['From > ****5678|To > Sample Fibre', 'unread'],
  ['Reference > 99885678', 'unread'],
])('whether "%s" names the account: %s', (text, verdict) => {
  expect(read(text).account).toBe(verdict);
});
