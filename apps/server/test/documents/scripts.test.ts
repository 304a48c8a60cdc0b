import { expect, test } from 'vitest';
import { ok } from '../support/client';
import { readPdf } from '../support/read-pdf';
import { usePortal } from '../support/use-portal';
import { drawnIn, everyDocument } from './every-document';

async function useDocuments() {
  const portal = await usePortal();
  const branch = await portal.addBranch();
  return async (name: string) => {
    const customer = await portal.addCustomer(branch, { name });
    const invoice = await portal.addInvoice(customer);
    const { receipt } = await portal.addApprovedTransfer(customer);
    return everyDocument(portal.owner, customer, invoice, receipt);
  };
}

const fontsIn = (pdf: Buffer) => new Set(pdf.toString('latin1').match(/NotoSans[A-Za-z]+/g));
const turned = (text: string) => [...text].reverse().join('');

test('a name prints in its own script on every document, with only the font that it needs', async () => {
  const documentsOf = await useDocuments();
  for (const [name, font, glyphs] of [
    ['Ana Díaz', null, 'Ana Díaz'],
    ['陈晓龘 鄭', 'NotoSansSC', '陈晓龘 鄭'],
    ['สมชาย ใจดี', 'NotoSansThai', 'สมชาย ใจดี'],
    // The vowel sign is typed after its consonant and printed before it.
    ['अनिल', 'NotoSansDevanagari', 'अिनल'],
    // Words run from the right, and the digits of a number from the left.
    ['محمد (حسام) ١٢٣ AB', 'NotoSansArabic', `AB ١٢٣ (${turned('حسام')}) ${turned('محمد')}`],
  ] as const)
    for (const pdf of await documentsOf(name)) {
      expect([...fontsIn(pdf)], name).toEqual(font ? [font] : []);
      const drawn = await drawnIn(pdf);
      expect(drawn.boxes, name).toBe(0);
      expect(drawn.glyphs).toContain(glyphs);
    }
});

test('the longest names wrap or are cut short, and stay on the page', async () => {
  const documentsOf = await useDocuments();
  for (const word of ['龘', 'สมชาย', 'عبد الرحمن ', 'श्री'])
    for (const pdf of await documentsOf(word.repeat(100).slice(0, 100)))
      expect((await readPdf(pdf)).overflowing).toEqual([]);
});

test("a plan's Arabic name leaves the days beside it in order", async () => {
  const portal = await usePortal();
  const branch = await portal.addBranch();
  ok(await portal.owner.patch(`/plans/${branch.plan.id}`, { name: 'محمد' }));
  const period = { periodStart: '2027-01-08', periodEnd: '2027-02-07' };
  const { id } = await portal.addInvoice(await portal.addCustomer(branch), period);
  const pdf = ok(await portal.owner.get(`/invoices/${id}/pdf`, { 'accept-language': 'en-GB' }));
  expect((await drawnIn(pdf)).glyphs).toContain(`${turned('محمد')} · 8 Jan 2027 – 7 Feb 2027`);
});
