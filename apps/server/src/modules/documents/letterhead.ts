import type { Instant } from '@portal/contract';
import type { Reader } from '../../i18n/reader';
import type { Issuer } from '../invoices/issuer';
import type { DocumentBrand } from './document-brand';
import { INK, type Pdf, renderPdf } from './pdf';
import { PAGE, phrase, Sheet, WIDTH } from './sheet';
import { joinFacts } from './word-charge';

const A4_WIDTH = 595.28;
/** As high as the provider's name and the branch's. */
const LOGO_SIDE = 34;

interface Letterhead {
  title: string;
  number: string;
  /** An `Issuer` as JSON. */
  issuer: string;
  issuedAt: Instant;
  sandbox: boolean;
  brand: DocumentBrand;
  /** A4 is the same page, enlarged. */
  paper?: 'a5' | 'a4';
  voided: { notice: string; reason: string | null } | null;
}

/** Faint and across the page, so that no crop of it passes for a valid document. */
function watermark(pdf: Pdf, text: string, colour: string): void {
  const origin: [number, number] = [PAGE.width / 2, PAGE.height / 2];
  pdf.save().rotate(-30, { origin }).font('bold').fontSize(84).fillColor(colour, 0.08);
  pdf.text(text, origin[0] - pdf.widthOfString(text) / 2, origin[1] - 80, { lineBreak: false });
  pdf.restore();
}

function markPages(sheet: Sheet, reader: Reader, head: Letterhead): void {
  const words = reader.words.documents;
  const { count } = sheet.pdf.bufferedPageRange();
  const y = PAGE.height - PAGE.margin;
  for (let page = 1; page <= count; page++) {
    sheet.pdf.switchToPage(page - 1);
    if (head.voided) watermark(sheet.pdf, words.voidMark, INK.bad);
    else if (head.sandbox) watermark(sheet.pdf, 'TEST', INK.warning);
    if (count === 1) return;
    sheet.write([phrase('note', `${head.title} ${head.number}`)], PAGE.margin, y, WIDTH);
    sheet.write([phrase('note', words.page(page, count))], PAGE.margin, y, WIDTH, 'right');
  }
}

/** A receipt or an invoice: the issuer, the TEST and void marks and page numbers around `body`. */
export function onLetterhead(
  reader: Reader,
  head: Letterhead,
  body: (sheet: Sheet) => void,
): Promise<Buffer> {
  const words = reader.words.documents;
  const issuer = JSON.parse(head.issuer) as Issuer;
  const scale = head.paper === 'a4' ? A4_WIDTH / PAGE.width : 1;
  const options = {
    size: head.paper === 'a4' ? 'A4' : [PAGE.width, PAGE.height],
    // The sheet breaks pages itself.
    margin: 0,
    bufferPages: true,
    lang: reader.language,
    info: {
      Title: `${head.title} ${head.number}`,
      Author: issuer.provider,
      CreationDate: new Date(head.issuedAt),
    },
  };
  return renderPdf(options, pdf => {
    pdf.scale(scale).on('pageAdded', () => pdf.scale(scale));
    const sheet = new Sheet(pdf);
    const legal = [issuer.legalName, issuer.taxId && `${words.taxId} ${issuer.taxId}`];
    const { logo } = head.brand;
    if (logo) pdf.image(logo, PAGE.margin, PAGE.margin, { width: LOGO_SIDE });
    sheet.row(
      [
        phrase('title', issuer.provider, head.brand.ink),
        phrase('body', issuer.branch),
        phrase('note', joinFacts(legal)),
      ],
      [phrase('title', head.title), phrase('body', head.number)],
      logo ? LOGO_SIDE + 10 : 0,
    );
    sheet.rule();
    if (head.sandbox) sheet.banner('warning', words.test);
    if (head.voided) sheet.banner('bad', head.voided.notice, head.voided.reason);
    sheet.y += 4;
    body(sheet);
    markPages(sheet, reader, head);
  });
}
