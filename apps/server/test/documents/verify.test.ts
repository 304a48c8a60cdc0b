import { groupCode } from '@portal/contract';
import { expect, test } from 'vitest';
import { PUBLIC_CALLS_PER_MINUTE } from '../../src/http/rate-limit';
import { maskName } from '../../src/modules/documents/verify-receipt';
import { ok } from '../support/client';
import { useDebtor, usePortal } from '../support/use-portal';

async function useReceipt(options?: Parameters<typeof useDebtor>[0]) {
  const { portal, ...rest } = await useDebtor(options);
  const { receipt } = await portal.addApprovedTransfer(rest.customer);
  return { portal, ...rest, receipt, code: receipt.verificationCode as string };
}

async function visit(address: string, language = 'en') {
  const response = await fetch(address, { headers: { 'accept-language': language } });
  const page = await response.text();
  const { status, headers } = response;
  return { status, headers, page, heading: /<h1>(.*)<\/h1>/.exec(page)?.[1] };
}

test('the API gives a stranger the receipt’s facts and nothing more', async () => {
  const { portal, code } = await useReceipt();
  expect(await portal.stranger.read(`/verify/${groupCode(code).toLowerCase()}`)).toEqual({
    status: 'valid',
    amount: 2500,
    currency: 'USD',
    currencyDigits: 2,
    date: '2027-01-06',
    paidOn: null,
    replaces: null,
    maskedName: 'S••• C•••',
    branch: 'North',
    sandbox: true,
  });
});

test('the page says Valid, then Voided without the reason', async () => {
  const { portal, owner, receipt, code } = await useReceipt();
  const valid = await visit(`${portal.url}/verify/${code}`);
  expect(valid).toMatchObject({ status: 200, heading: 'Valid' });
  for (const fact of ['$25.00', 'January 6, 2027', 'S••• C•••', 'North', 'TEST'])
    expect(valid.page).toContain(fact);
  expect(valid.page).not.toContain('Sample Customer');

  ok(await owner.post(`/receipts/${receipt.id}/void`, { reason: 'Bounced', reversePayment: true }));
  const voided = await visit(`${portal.url}/verify/${code}`);
  expect(voided.heading).toBe('Voided');
  expect(voided.page).not.toContain('Bounced');
  expect((await portal.stranger.read(`/verify/${code}`)).status).toBe('voided');
});

test('a typed code is matched ignoring case, spaces and hyphens', async () => {
  const { portal, code } = await useReceipt();
  const typed = encodeURIComponent(` ${groupCode(code).toLowerCase().replace('-', ' ')} `);
  expect((await visit(`${portal.url}/verify?code=${typed}`, 'es')).heading).toBe('Válido');
  expect((await visit(`${portal.url}/verify/${typed}/`)).heading).toBe('Valid');
  for (const blank of ['/verify', '/verify/', '/verify?code='])
    expect((await visit(portal.url + blank)).heading).toBe('Verify a receipt');
});

test('a code is found in a pasted link, and before a full stop or a stray percent sign', async () => {
  const { portal, code } = await useReceipt();
  const link = `${portal.url}/verify/${code}`;
  const pasted = [
    link,
    `${link}?utm=chat`,
    `${portal.url}/verify?code=${code}`,
    `${groupCode(code)}.`,
  ];
  const typed = pasted.map(text => `${portal.url}/verify?code=${encodeURIComponent(text)}`);
  for (const address of [...typed, `${link}.`, `${link}%`])
    expect((await visit(address)).heading, address).toBe('Valid');
  expect((await visit(`${portal.url}/verify/%E0%A4%`)).heading).toBe('Not found');
  expect((await visit(`${portal.url}/verify`)).page).not.toContain('maxlength');
});

test.each(['ZZZZZZZZZZZZ', 'short', '%00', 'Z'.repeat(90)])('%s is not found', async code => {
  const portal = await usePortal();
  expect((await portal.stranger.get(`/verify/${code}`)).status).toBe(404);
  for (const path of [`/verify/${code}`, `/verify?code=${code}&code=${code}`])
    expect(await visit(portal.url + path)).toMatchObject({ status: 404, heading: 'Not found' });
});

test('names and typed codes stay text', async () => {
  const { portal, owner } = await useDebtor();
  ok(await owner.patch('/portal', { providerName: '<i>Fibre</i> & Co' }));
  const { page } = await visit(`${portal.url}/verify?code=${encodeURIComponent('"><i>x')}`);
  expect(page).toContain('&lt;i&gt;Fibre&lt;/i&gt; &amp; Co');
  expect(page).toContain('value="&quot;&gt;&lt;i&gt;x"');
  expect(page).not.toContain('<i>');
});

test('a live page is small, unindexed and has no script or TEST mark', async () => {
  const { portal, code } = await useReceipt({ env: { PORTAL_MODE: 'live' } });
  const { page, headers } = await visit(`${portal.url}/verify/${code}`);
  expect(page).not.toMatch(/<script|TEST ·|>TEST</);
  expect(Buffer.byteLength(page)).toBeLessThan(8000);
  expect(headers.get('x-robots-tag')).toContain('noindex');
  expect(headers.get('cache-control')).toBe('no-store');
  expect((await visit(`${portal.url}/robots.txt`)).page).toContain('Disallow: /verify');
});

test('the page and the API share one limit, which spares signed-in calls', async () => {
  const { portal, customer, receipt, code } = await useReceipt();
  for (let count = 0; count < PUBLIC_CALLS_PER_MINUTE; count++)
    await portal.stranger.read(`/verify/${code}`);

  const refused = await portal.stranger.get(`/verify/${code}`);
  expect(refused).toMatchObject({ status: 429, body: { code: 'too_many' } });
  const page = await visit(`${portal.url}/verify/${code}`);
  expect(page).toMatchObject({ status: 429, heading: 'Too many checks' });
  expect(page.page).toContain(`value="${code}"`);
  expect(Number(page.headers.get('retry-after'))).toBeGreaterThan(0);
  expect((await customer.api.get(`/receipts/${receipt.id}/pdf`)).status).toBe(200);
});

test.each([
  ['Nguyễn Ọlá', 'N••• Ọ•••'],
  ['Bakery', 'B•••'],
  ['李 明', '••• •••'],
  ['𠮷田', '𠮷•••'],
])('%s is masked as %s', (name, masked) => {
  expect(maskName(name)).toBe(masked);
});
