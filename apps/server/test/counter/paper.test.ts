import { expect, test } from 'vitest';
import { readPdf } from '../support/read-pdf';
import { useDebtor } from '../support/use-portal';
import { record } from './support';

const widthInMm = (pdf: Buffer) =>
  Math.round((Number(/MediaBox \[0 0 ([\d.]+)/.exec(pdf.toString('latin1'))?.[1]) * 25.4) / 72);

test('a receipt names its method and fits A4 and an 80 mm roll, however much it paid', async () => {
  const { portal, owner, branch } = await useDebtor();
  const name = 'María de los Ángeles Fernández-Villaverde y Santamaría de la Concepción';
  const customer = await portal.addNewCustomer(branch, { name });
  const paid = { amount: 123_456_789, monthsAhead: 12, paidOn: '2027-01-04' };
  const { receipt } = await record(owner, customer, paid);
  for (const [paper, width] of Object.entries({ a4: 210, roll: 80 })) {
    const bytes = await owner.read(`/receipts/${receipt.id}/pdf?paper=${paper}`);
    const { text, pages, overflowing } = await readPdf(bytes);
    expect(widthInMm(bytes)).toBe(width);
    expect(overflowing).toEqual([]);
    for (const words of ['Method Cash', 'Paid on January 4, 2027', '$1,234,567.89', 'TEST'])
      expect(text).toContain(words);
    expect(text.match(/Internet service/g)).toHaveLength(12);
    if (paper === 'roll') expect(pages).toHaveLength(1);
  }
});
