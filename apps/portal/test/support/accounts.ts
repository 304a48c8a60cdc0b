import { addDays, dayAt, type Page, type PaymentDetail, type SignIn } from '@portal/contract';
import { randomUUID } from 'node:crypto';
import { brand } from '../../src/config/brand';
import { NodeFormData } from '../phone/network';
import { sidewaysPhoto } from './pictures';
import { fetchFromPortal, testServer } from './server';

export const PIN = '0042';

export const today = () => dayAt(Date.now(), 0);

/** Calls the API as someone other than the app: the owner, unless a token is given. */
export async function request(path: string, body?: object, token = testServer().token) {
  const json = body !== undefined && !(body instanceof NodeFormData);
  const reply = await fetchFromPortal(`${brand.serverUrl}/api${path}`, {
    method: body ? 'POST' : 'GET',
    headers: {
      authorization: `Bearer ${token}`,
      ...(json && { 'content-type': 'application/json' }),
    },
    body: json ? JSON.stringify(body) : (body as FormData),
  });
  if (!reply.ok) throw new Error(`${path}: ${await reply.text()}`);
  return reply;
}

export async function call<Reply = any>(...args: Parameters<typeof request>): Promise<Reply> {
  return (await request(...args)).json();
}

/** A customer of a new branch, who owes 25.00 in two days and still has the one-time PIN. */
export async function newCustomer(currency = 'USD') {
  const { id: branchId } = await call('/branches', {
    name: `Branch ${randomUUID()}`,
    currency,
    timezone: 'UTC',
    cardEnabled: true,
  });
  const plan = await call('/plans', {
    branchId,
    name: 'Fibre 100',
    speedMbps: 100,
    monthlyPrice: 2500,
  });
  const dueDay = Math.min(28, Number(addDays(today(), 20).slice(8)));
  const customer = await call<{ id: string; code: string; oneTimePin: string }>('/customers', {
    name: 'Sample Customer',
    branchId,
    planId: plan.id,
    dueDay,
  });
  const dueDate = addDays(today(), 2);
  const invoice = await call('/invoices', { customerId: customer.id, amount: 2500, dueDate });
  return { ...customer, branchId: branchId as string, invoiceId: invoice.id as string, dueDate };
}

/** The same customer, after choosing a PIN on another device. */
export async function returningCustomer(currency?: string) {
  const customer = await newCustomer(currency);
  const { code, oneTimePin, invoiceId } = customer;
  const { token } = await call<SignIn>('/auth/customer', { code, pin: oneTimePin });
  await call('/auth/pin', { currentPin: oneTimePin, newPin: PIN }, token);
  return {
    ...customer,
    payments: async () => (await call<Page<PaymentDetail>>('/payments', undefined, token)).items,
    unreadCount: async () => (await call('/home', undefined, token)).unreadCount as number,
    async sendTransfer() {
      const form = new NodeFormData();
      const fields = {
        amount: '2500',
        transferDate: today(),
        bankReference: 'TRX-1',
        invoiceIds: invoiceId,
      };
      for (const [name, value] of Object.entries(fields)) form.append(name, value);
      const photo = new Blob([Uint8Array.from(await sidewaysPhoto())], { type: 'image/jpeg' });
      form.append('photo', photo, 'receipt.jpg');
      return call<PaymentDetail>('/payments/transfer', form, token);
    },
  };
}
