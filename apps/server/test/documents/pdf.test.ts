import { groupCode } from '@portal/contract';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { type Client, ok } from '../support/client';
import { payByCard } from '../support/stand-in';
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

  test('that replaces another names it and the day paid, as the verify page does', async () => {
    const { portal, owner, customer, invoice } = await useDebtor();
    const { id, receipt } = await payByCard(portal, customer, [invoice.id]);
    await portal.setClock('2027-12-06T15:00:00Z');
    const request = { reason: 'Wrong name', reversePayment: false };
    ok(await owner.post(`/receipts/${receipt.id}/void`, request));
    const replacement = (await owner.read(`/payments/${id}`)).receipt;

    for (const paper of ['a5', 'roll']) {
      const { text } = await readPdf(
        await owner.read(`/receipts/${replacement.id}/pdf?paper=${paper}`),
      );
      expect(text).toContain(
        `Date December 6, 2027 Method Card Paid on January 6, 2027 Replaces receipt ${receipt.number}`,
      );
    }
    expect((await download(owner, `/receipts/${receipt.id}`)).text).not.toMatch(/Paid on|Replaces/);
    const page = await fetch(`${portal.url}/verify/${replacement.verificationCode}`);
    expect(await page.text()).toMatch(new RegExp(`January 6, 2027[^]*${receipt.number}`));
  });

  test('holds three lines on one page, and never puts its total on a page alone', async () => {
    const portal = await usePortal();
    const branch = await portal.addBranch({ legalName: 'Sample Fibre Ltd', taxId: '900-1' });
    for (const count of [3, 4, 5]) {
      const customer = await portal.addCustomer(branch);
      for (let made = 0; made < count; made++) await portal.addInvoice(customer);
      const { receipt } = await portal.addApprovedTransfer(customer);
      const { pages } = await download(customer.api, `/receipts/${receipt.id}`);
      if (count === 3) expect(pages).toHaveLength(1);
      expect(pages.at(-1)).toMatch(/Invoice .* Total \(USD\)/);
    }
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
    expect(partPaid.text).toContain('Part paid Total $25.00');
    expect(partPaid.text).toContain('Total (USD) $25.00 Paid $10.00 Left to pay $15.00');
    expect(partPaid.text).toContain(`0012 3456 78 Reference to quote ${invoice.number}`);

    await portal.addApprovedTransfer(customer);
    const paid = await download(customer.api, `/invoices/${invoice.id}`, 'en');
    expect(paid.text).toContain('Paid $25.00 Left to pay $0.00');
    expect(paid.text).not.toContain('How to pay');
  });

  test('says what credit paid, and which days were credited', async () => {
    const portal = await usePortal();
    const { owner } = portal;
    const customer = await portal.addCustomer(await portal.addBranch());
    const period = { periodStart: '2027-01-01', periodEnd: '2027-01-10' };
    const invoice = await portal.addInvoice(customer, { ...period, amount: 2000 });
    await portal.addApprovedTransfer(customer, { amount: 300 });
    ok(await owner.post('/credits', { customerId: customer.id, amount: 200, reason: 'Outage' }));
    ok(await owner.patch(`/customers/${customer.id}`, { serviceStatus: 'cut_off' }));
    const { text } = await download(customer.api, `/invoices/${invoice.id}`, 'en');
    const days = 'Jan 6, 2027 – Jan 10, 2027';
    expect(text).toContain(`Days credited ${days}`);
    expect(text).toContain('Paid $3.00 Paid from credit');
    expect(text).toContain('Paid from credit Given by us $2.00');
    expect(text).toContain(`Paid from credit Unused days · ${days} $10.00`);
    expect(text).toContain('Left to pay $5.00');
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

  test('are still made for a name that no font can print whole', async () => {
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
