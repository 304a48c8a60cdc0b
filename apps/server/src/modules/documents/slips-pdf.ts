import { setImmediate } from 'node:timers/promises';
import { groupCode, type Slip } from '@portal/contract';
import type { Catalogue } from '../../i18n/catalogue';
import type { Reader } from '../../i18n/reader';
import { found } from '../../refusal';
import type { Context } from '../../runtime/context';
import { slicesOf } from '../../runtime/pace';
import type { Scope } from '../caller';
import { type NamedCustomer, namedCustomers } from '../imports/issue-pins';
import { readInstallation } from '../installation/queries';
import { type DocumentBrand, documentBrand } from './document-brand';
import type { Face } from './mixed-text';
import { drawQr, INK, type Pdf, renderPdf } from './pdf';
import { typeset } from './typeset';

/** Points. The grid fits both A4 and US Letter paper. */
const GRID = { left: 28, top: 28, width: 269, height: 147, across: 2, down: 5, padding: 14 };
const SLIPS_PER_PAGE = GRID.across * GRID.down;
const PAGES_PER_QUERY = 25;

const QR_SIDE = 64;
const LOGO_SIDE = 16;
/** Room for the widest code, WWWW-WWWW. */
const CODE_WIDTH = 107;

interface Wording {
  words: Catalogue['records']['slips'];
  provider: string;
  publicUrl: string;
  brand: DocumentBrand;
}

function drawSlip(
  pdf: Pdf,
  place: number,
  wording: Wording,
  holder: NamedCustomer,
  pin: string,
): void {
  const { words, provider, publicUrl, brand } = wording;
  const left = GRID.left + (place % GRID.across) * GRID.width;
  const top = GRID.top + Math.floor(place / GRID.across) * GRID.height;
  pdf
    .rect(left, top, GRID.width, GRID.height)
    .dash(3, { space: 3 })
    .lineWidth(0.5)
    .stroke(INK.quiet);

  const full = GRID.width - 2 * GRID.padding;
  const pen =
    (font: Face['font'], size: number, colour: string) =>
    (text: string, x: number, y: number, width: number, height: number): void => {
      const set = typeset(pdf.fillColor(colour), { font, size }, text);
      set.write(left + GRID.padding + x, top + y, { width, height });
    };
  const beside = full - QR_SIDE - GRID.padding;
  const indent = brand.logo ? LOGO_SIDE + 4 : 0;
  if (brand.logo) pdf.image(brand.logo, left + GRID.padding, top + 9, { width: LOGO_SIDE });
  pen('bold', 9, brand.ink)(provider, indent, 12, beside - indent, 12);
  pen('bold', 11, INK.text)(holder.name, 0, 26, full, 30);
  const secret = pen('bold', 12, INK.text);
  secret(groupCode(holder.code), 0, 71, CODE_WIDTH, 18);
  secret(pin, CODE_WIDTH, 71, beside - CODE_WIDTH, 18);
  const write = pen('regular', 7, INK.quiet);
  if (holder.legacyNumber)
    write(`${words.number} ${holder.legacyNumber}`, beside, 13, full - beside, 10);
  write(words.code, 0, 60, CODE_WIDTH, 10);
  write(words.pin, CODE_WIDTH, 60, beside - CODE_WIDTH + GRID.padding, 10);
  write(words.steps(publicUrl), 0, 94, beside, 30);
  if (holder.branchPhone)
    pen('bold', 8, INK.text)(words.help(holder.branchPhone), 0, 126, beside, 11);
  // Only the code: an address ends up in histories and logs, where the PIN must not.
  const link = `${publicUrl}/sign-in?code=${holder.code}`;
  drawQr(
    pdf,
    link,
    left + GRID.padding + full - QR_SIDE,
    top + GRID.height - GRID.padding - QR_SIDE,
    QR_SIDE,
  );
}

/** Ten slips to a page, with lines to cut along. */
export function slipsPdf(
  { db, sandbox }: Context,
  scope: Scope,
  slips: Slip[],
  reader: Reader,
): Promise<Buffer> {
  const words = reader.words.records.slips;
  const options = { size: 'A4', margin: 0, autoFirstPage: false, lang: reader.language };
  return renderPdf({ ...options, info: { Title: words.title } }, async pdf => {
    const { providerName, publicUrl } = await readInstallation(db);
    const provider = `${sandbox ? 'TEST · ' : ''}${providerName}`;
    const wording = { words, provider, publicUrl: publicUrl ?? '', brand: await documentBrand(db) };
    for await (const some of slicesOf(slips, SLIPS_PER_PAGE * PAGES_PER_QUERY)) {
      const holders = await namedCustomers(
        db,
        scope,
        some.map(slip => slip.customerId),
      );
      for (const [index, { customerId, oneTimePin }] of some.entries()) {
        const place = index % SLIPS_PER_PAGE;
        if (place === 0) pdf.addPage();
        drawSlip(pdf, place, wording, found(holders.get(customerId)), oneTimePin);
        await setImmediate();
      }
    }
  });
}
