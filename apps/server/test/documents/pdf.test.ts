import { groupCode } from '@portal/contract';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { type Client, ok } from '../support/client';
import { readPdf } from '../support/read-pdf';
import { useDebtor, usePortal } from '../support/use-portal';

async function download(api: Client, path: string, language = 'en-GB') {
  return readPdf(ok(await api.get(`${path}/pdf`, { 'accept-language': language })));
}

describe('a receipt', () => {
  test('names the provider, the payment, what it paid and its code', async () => {
    const portal = await usePortal();
    const branch = await portal.addBranch({ legalName: 'Sample Fibre Ltd', taxId: '900-1' });
    const customer = await portal.addCustomer(branch);
    const invoice = await portal.addInvoice(customer, { description: 'Router' });
    const { receipt } = await portal.addApprovedTransfer(customer, {
      amount: 3000,
      bankReference: 'TRX-2X4',
    });

    const reply = await customer.api.get(`/receipts/${receipt.id}/pdf`);
    expect(reply.headers.get('content-type')).toBe('application/pdf');
    expect(reply.headers.get('content-disposition')).toContain(`${receipt.number}.pdf`);
    const { text, pages } = await readPdf(reply.body);
    expect(pages).toHaveLength(1);
    for (const fact of [
      `Sample Fibre North Sample Fibre Ltd · Tax ID 900-1 Receipt ${receipt.number}`,
      'Amount received $30.00 Customer Sample Customer Date January 6, 2027',
      'TRX-2X4',
      `Router Invoice ${invoice.number} $25.00 Kept as credit $5.00`,
      groupCode(receipt.verificationCode),
      'TEST',
    ])
      expect(text).toContain(fact);
    expect(text).not.toContain(customer.code);
    expect(text).not.toMatch(/void/i);
  });

  test('links to the public address, whichever host was called', async () => {
    const { portal, owner, customer } = await useDebtor();
    const { receipt } = await portal.addApprovedTransfer(customer);
    ok(await owner.patch('/portal', { publicUrl: 'https://pay.example.com' }));
    const { links } = await download(customer.api, `/receipts/${receipt.id}`);
    expect(links).toEqual([`https://pay.example.com/verify/${receipt.verificationCode}`]);
  });

  test('says that it was voided, and its replacement does not', async () => {
    const { portal, owner, customer } = await useDebtor();
    const { id, receipt } = await portal.addApprovedTransfer(customer);
    const request = { reason: 'Wrong name', reversePayment: false };
    ok(await owner.post(`/receipts/${receipt.id}/void`, request));

    const { text } = await download(customer.api, `/receipts/${receipt.id}`);
    expect(text).toContain('This receipt was voided. It is not proof of payment. Wrong name');
    expect(text).toContain('VOID');
    const replacement = (await owner.read(`/payments/${id}`)).receipt;
    expect((await download(owner, `/receipts/${replacement.id}`)).text).not.toMatch(/void/i);
  });

  test('fits the longest names and many invoices, with its code on the first page', async () => {
    const long = 'W'.repeat(100);
    const portal = await usePortal();
    ok(await portal.owner.patch('/portal', { providerName: long }));
    const branch = await portal.addBranch({ name: long, legalName: long, taxId: long });
    const customer = await portal.addCustomer(branch, { name: long });
    const numbers = [];
    for (let count = 0; count < 30; count++)
      numbers.push((await portal.addInvoice(customer, { description: long })).number);
    const { receipt } = await portal.addApprovedTransfer(customer);

    const { text, pages, overflowing } = await download(customer.api, `/receipts/${receipt.id}`);
    expect(overflowing).toEqual([]);
    expect(pages[0]).toContain(groupCode(receipt.verificationCode));
    expect(pages[1]).toContain(`Page 2 of ${pages.length}`);
    for (const number of numbers) expect(text).toContain(number);
  });
});

describe('an invoice', () => {
  test('shows what is left and how to pay it, until it is paid', async () => {
    const { portal, customer, invoice } = await useDebtor();
    await portal.addApprovedTransfer(customer, { amount: 1000 });
    const partPaid = await download(customer.api, `/invoices/${invoice.id}`, 'en');
    expect(partPaid.text).toContain('Total (USD) $25.00 Paid $10.00 Left to pay $15.00');
    expect(partPaid.text).toContain(`0012 3456 78 Reference to quote ${invoice.number}`);

    await portal.addApprovedTransfer(customer);
    const paid = await download(customer.api, `/invoices/${invoice.id}`, 'en');
    expect(paid.text).toContain('Paid $25.00 Left to pay $0.00');
    expect(paid.text).not.toContain('How to pay');
  });

  test('says that it was voided, in the reader’s language', async () => {
    const { owner, invoice } = await useDebtor();
    ok(await owner.post(`/invoices/${invoice.id}/void`, { reason: 'Duplicada' }));
    const { text } = await download(owner, `/invoices/${invoice.id}`, 'es-CO');
    expect(text).toContain('Esta factura fue anulada. No se debe nada por ella. Duplicada');
    expect(text).toContain('8 de enero de 2027');
    expect(text).not.toMatch(/Pagado|Cómo pagar/);
  });

  test('does not say TEST in a live installation', async () => {
    const { owner, invoice } = await useDebtor({ env: { PORTAL_MODE: 'live' } });
    const { text } = await download(owner, `/invoices/${invoice.id}`);
    expect(text).toContain(invoice.number);
    expect(text).not.toContain('TEST');
  });
});

describe('both documents', () => {
  test('keep the names that they were issued with', async () => {
    const { portal, owner, branch, customer, invoice } = await useDebtor();
    const { receipt } = await portal.addApprovedTransfer(customer);
    ok(await owner.patch('/portal', { providerName: 'Renamed Provider' }));
    ok(await owner.patch(`/branches/${branch.id}`, { name: 'Renamed Branch' }));
    ok(await owner.patch(`/customers/${customer.id}`, { name: 'Renamed Customer' }));
    for (const path of [`/receipts/${receipt.id}`, `/invoices/${invoice.id}`]) {
      const { text } = await download(owner, path);
      expect(text).toMatch(/Sample Fibre North .* Sample Customer/);
      expect(text).not.toContain('Renamed');
    }
  });

  // The plain letters come last: they were parts of earlier glyphs in the font that PDFs share.
  test.each([
    ['Nguyễn Ọlá', 'NGN', '₦5,000.00'],
    ['Ελένη Жукова-Łęcka', 'UAH', '₴5,000.00'],
    ['(Bakery) \\ <b>{{x}}</b> Ozq', 'BDT', 'BDT 5,000.00'],
  ])('print %s and %s intact', async (name, currency, amount) => {
    const portal = await usePortal();
    const customer = await portal.addCustomer(await portal.addBranch({ currency }), { name });
    const invoice = await portal.addInvoice(customer, { amount: 500_000 });
    const { receipt } = await portal.addApprovedTransfer(customer);
    for (const path of [`/receipts/${receipt.id}`, `/invoices/${invoice.id}`]) {
      const { text } = await download(customer.api, path);
      expect(text).toContain(name);
      expect(text).toContain(amount);
    }
  });

  test('are still made for a name that the font cannot print', async () => {
    const portal = await usePortal();
    const name = 'Cafe مقهى 咖啡 कैफ़े กาแฟ 카페 ☕👩‍🍳 Ọ̀ṣun';
    const customer = await portal.addCustomer(await portal.addBranch(), { name });
    const invoice = await portal.addInvoice(customer);
    const { receipt } = await portal.addApprovedTransfer(customer);
    for (const path of [`/receipts/${receipt.id}`, `/invoices/${invoice.id}`])
      expect((await download(customer.api, path, 'en')).text).toMatch(/Cafe .*ṣun .*\$25\.00/);
  });

  test('show the branch’s days, whatever the zone of the machine', async () => {
    vi.stubEnv('TZ', 'Asia/Tokyo');
    onTestFinished(() => void vi.unstubAllEnvs());
    // 22:00 on 15 March in Bogotá, and already 16 March in UTC and in Tokyo.
    const portal = await usePortal({ now: '2027-03-16T03:00:00Z' });
    const customer = await portal.addCustomer(await portal.addBranch());
    const invoice = await portal.addInvoice(customer, { dueDate: '2027-03-15' });
    const { receipt } = await portal.addApprovedTransfer(customer);
    for (const path of [`/receipts/${receipt.id}`, `/invoices/${invoice.id}`]) {
      const { text } = await download(customer.api, path);
      expect(text.match(/\d+ March 2027/g)).toEqual(['15 March 2027', '15 March 2027']);
    }
  });
});
