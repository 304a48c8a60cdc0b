import { setImmediate } from 'node:timers/promises';
import { groupCode, type Slip } from '@portal/contract';
import type { Reader, Text } from '../../i18n/reader';
import { found } from '../../refusal';
import type { Context } from '../../runtime/context';
import { slicesOf } from '../../runtime/pace';
import type { Scope } from '../caller';
import { type SlipHolder, slipHolders } from '../imports/issue-pins';
import { readInstallation } from '../installation/queries';
import { INK, type Pdf, renderPdf } from './pdf';

/** Points. The grid fits both A4 and US Letter paper. */
const GRID = { left: 28, top: 28, width: 269, height: 147, across: 2, down: 5, padding: 14 };
const SLIPS_PER_PAGE = GRID.across * GRID.down;
const PAGES_PER_QUERY = 25;

const en = {
  title: 'Sign-in slips',
  code: 'Customer code',
  pin: 'One-time PIN',
  number: 'No.',
  steps: (address: string) => `Sign in at ${address} or in the app, then choose a PIN of your own.`,
};
const WORDS: Text<typeof en> = {
  en,
  es: {
    title: 'Fichas de acceso',
    code: 'Código de cliente',
    pin: 'PIN de un solo uso',
    number: 'N.º',
    steps: address => `Entra en ${address} o en la app y elige tu propio PIN.`,
  },
};

interface Wording extends Omit<typeof en, 'steps'> {
  provider: string;
  steps: string;
}

function drawSlip(pdf: Pdf, place: number, words: Wording, holder: SlipHolder, pin: string): void {
  const left = GRID.left + (place % GRID.across) * GRID.width;
  const top = GRID.top + Math.floor(place / GRID.across) * GRID.height;
  pdf
    .rect(left, top, GRID.width, GRID.height)
    .dash(3, { space: 3 })
    .lineWidth(0.5)
    .stroke(INK.quiet);

  const full = GRID.width - 2 * GRID.padding;
  const write = (text: string, x: number, y: number, width: number, height: number): void => {
    pdf.text(text, left + GRID.padding + x, top + y, { width, height, ellipsis: true });
  };
  pdf.font('bold').fontSize(9).fillColor(INK.brand);
  write(words.provider, 0, 12, full * 0.6, 12);
  pdf.fontSize(11).fillColor(INK.text);
  write(holder.name, 0, 28, full, 30);
  pdf.fontSize(16);
  write(groupCode(holder.code), 0, 74, full * 0.6, 22);
  write(pin, full * 0.6, 74, full * 0.4, 22);
  pdf.font('regular').fontSize(8).fillColor(INK.quiet);
  if (holder.legacyNumber)
    write(`${words.number} ${holder.legacyNumber}`, full * 0.6, 13, full * 0.4, 11);
  write(words.code, 0, 62, full * 0.6, 11);
  write(words.pin, full * 0.6, 62, full * 0.4, 11);
  write(words.steps, 0, 106, full, 32);
}

/** Ten slips to a page, with lines to cut along. */
export function slipsPdf(
  { db, sandbox }: Context,
  scope: Scope,
  slips: Slip[],
  reader: Reader,
): Promise<Buffer> {
  const { steps, ...labels } = reader.say(WORDS);
  const options = { size: 'A4', margin: 0, autoFirstPage: false, lang: reader.language };
  return renderPdf({ ...options, info: { Title: labels.title } }, async pdf => {
    const { providerName, publicUrl } = await readInstallation(db);
    const provider = `${sandbox ? 'TEST · ' : ''}${providerName}`;
    const words = { ...labels, provider, steps: steps(publicUrl ?? '') };
    for await (const some of slicesOf(slips, SLIPS_PER_PAGE * PAGES_PER_QUERY)) {
      const holders = await slipHolders(
        db,
        scope,
        some.map(slip => slip.customerId),
      );
      for (const [index, { customerId, oneTimePin }] of some.entries()) {
        const place = index % SLIPS_PER_PAGE;
        if (place === 0) pdf.addPage();
        drawSlip(pdf, place, words, found(holders.get(customerId)), oneTimePin);
        await setImmediate();
      }
    }
  });
}
