import { groupCode } from '@portal/contract';
import type { ReceiptRow } from '../../db/tables/payments';
import type { Reader } from '../../i18n/reader';
import type { Context } from '../../runtime/context';
import type { Issuer } from '../invoices/issuer';
import { documentBrand } from './document-brand';
import { drawQr, type Pdf, renderPdf } from './pdf';
import { receiptContent } from './receipt-content';
import { type Phrase, Sheet } from './sheet';

const MM = 72 / 25.4;
/** An 80 mm printer reaches the middle 72 mm. */
const ROLL = { width: 80 * MM, margin: 5 * MM };
const WIDTH = ROLL.width - 2 * ROLL.margin;
const QR_SIDE = 32 * MM;
const LOGO_SIDE = 14 * MM;
const AMOUNT_WIDTH = WIDTH * 0.42;

/** A thermal printer has no grey. */
const black = (style: Phrase['style'], text?: string | null): Phrase => ({
  style,
  text: text ?? '',
  colour: '#000000',
});

interface Block {
  height: number;
  draw: (top: number) => void;
}

function blocksOn(pdf: Pdf): {
  text: (...stack: Phrase[]) => Block;
  pair: (left: Phrase, right: Phrase, rightWidth: number) => Block;
  picture: (png: string) => Block;
  rule: Block;
} {
  const sheet = new Sheet(pdf);
  const { margin } = ROLL;
  return {
    text: (...stack) => ({
      height: sheet.heightOf(stack, WIDTH),
      draw: top => sheet.write(stack, margin, top, WIDTH),
    }),
    pair(left, right, rightWidth) {
      const leftWidth = WIDTH - rightWidth - 4;
      return {
        height:
          Math.max(sheet.heightOf([left], leftWidth), sheet.heightOf([right], rightWidth)) + 1,
        draw(top) {
          sheet.write([left], margin, top, leftWidth);
          sheet.write([right], margin + WIDTH - rightWidth, top, rightWidth, 'right');
        },
      };
    },
    picture: png => ({
      height: LOGO_SIDE + 6,
      draw: top => void pdf.image(png, margin, top, { width: LOGO_SIDE }),
    }),
    rule: {
      height: 12,
      draw: top => void pdf.rect(margin, top + 4, WIDTH, 0.75).fill('#000000'),
    },
  };
}

/** The receipt for an 80 mm roll: one page, as long as its content. */
export async function receiptRollPdf(
  ctx: Context,
  reader: Reader,
  receipt: ReceiptRow,
): Promise<Buffer> {
  const words = reader.words.documents;
  const { details, lines, total, totalLabel, verifyPage } = await receiptContent(
    ctx,
    reader,
    receipt,
  );
  const { logo } = await documentBrand(ctx.db);
  const issuer = JSON.parse(receipt.issuer) as Issuer;
  const title = `${words.receipt} ${receipt.number}`;
  const code = receipt.verificationCode;
  const options = {
    autoFirstPage: false,
    lang: reader.language,
    info: { Title: title, Author: issuer.provider, CreationDate: new Date(receipt.issuedAt) },
  };
  return renderPdf(options, pdf => {
    // Text is measured before the page, whose length depends on it, exists.
    const { text, pair, picture, rule } = blocksOn(pdf);
    const blocks: Block[] = [
      ...(logo ? [picture(logo)] : []),
      text(
        black('title', issuer.provider),
        black('body', issuer.branch),
        black('note', issuer.legalName),
        black('note', issuer.taxId && `${words.taxId} ${issuer.taxId}`),
      ),
      rule,
      text(
        black('heading', title),
        black('strong', ctx.sandbox ? words.test : null),
        black('title', receipt.voidedAt && words.voidMark),
        black('strong', receipt.voidedAt && words.receiptVoided),
        black('note', receipt.voidReason),
      ),
      rule,
      ...details.flatMap(([label, value]) =>
        value ? pair(black('note', label), black('strong', value), WIDTH * 0.6) : [],
      ),
      rule,
      ...lines.flatMap(({ title: name, note, amount }) => [
        pair(black('body', name), black('body', amount), AMOUNT_WIDTH),
        text(black('note', note.replace(' · ', '\n'))),
      ]),
      rule,
      pair(black('heading', totalLabel), black('heading', total), WIDTH * 0.58),
      {
        height: QR_SIDE + 24,
        draw: top =>
          drawQr(pdf, `${verifyPage}/${code}`, (ROLL.width - QR_SIDE) / 2, top + 12, QR_SIDE),
      },
      text(
        black('note', words.code),
        black('heading', groupCode(code)),
        black('note', words.scan),
        black('note', verifyPage),
      ),
    ];
    const length = blocks.reduce((sum, { height }) => sum + height, 2 * ROLL.margin);
    pdf.addPage({ size: [ROLL.width, length], margin: 0 });
    let top = ROLL.margin;
    for (const { height, draw } of blocks) {
      draw(top);
      top += height;
    }
  });
}
