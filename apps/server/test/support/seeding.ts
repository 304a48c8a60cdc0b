import { randomUUID } from 'node:crypto';
import { addDays } from '@portal/contract';
import sharp from 'sharp';
import { type Client, client, ok } from './client';

export const PIN = '0042';
export const STAFF_PASSWORD = 'staff-password';

let photos = 0;

/** A small JPEG that differs from every other one. */
export function samplePhoto() {
  const create = {
    width: 240 + photos++,
    height: 320,
    channels: 3 as const,
    background: '#dde5f0',
  };
  return sharp({ create }).jpeg().toBuffer();
}

/** The multipart form of a transfer. A null field is left out. */
export function transferForm({ invoiceIds = [], photo, ...fields }: Record<string, any>) {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields))
    if (value !== null) form.set(name, String(value));
  for (const id of invoiceIds) form.append('invoiceIds', id);
  if (photo) form.set('photo', new Blob([photo], { type: 'image/jpeg' }), 'receipt.jpg');
  return form;
}

/** Makes records through the API. Each helper takes the fields that should differ from its defaults. */
export function seeding(url: string, owner: Client) {
  let branches = 0;

  /** A USD branch in Bogotá's zone, with a 25.00 plan as `plan`. */
  async function addBranch({ monthlyPrice = 2500, ...fields }: Record<string, any> = {}) {
    const bank = { bankName: 'Sample Bank', bankAccount: '0012 3456 78', phone: '+1 555 0100' };
    const defaults = {
      name: ++branches === 1 ? 'North' : `North ${branches}`,
      currency: 'USD',
      timezone: 'America/Bogota',
      cardEnabled: true,
      ...bank,
    };
    const branch = ok(await owner.post('/branches', { ...defaults, ...fields }));
    const plan = ok(
      await owner.post('/plans', {
        branchId: branch.id,
        name: 'Fibre 100',
        speedMbps: 100,
        monthlyPrice,
      }),
    );
    return { ...branch, plan };
  }

  /** A customer who has not signed in yet. */
  async function addNewCustomer(branch: any, fields: object = {}) {
    const defaults = {
      name: 'Sample Customer',
      branchId: branch.id,
      planId: branch.plan.id,
      dueDay: 28,
    };
    return ok(await owner.post('/customers', { ...defaults, ...fields }));
  }

  async function signIn(code: string, pin = PIN) {
    return client(url, ok(await client(url).post('/auth/customer', { code, pin })).token);
  }

  /** A customer whose PIN is `PIN`, with a signed-in client as `api`. */
  async function addCustomer(branch: any, fields: object = {}) {
    const customer = await addNewCustomer(branch, fields);
    const api = await signIn(customer.code, customer.oneTimePin);
    ok(await api.post('/auth/pin', { currentPin: customer.oneTimePin, newPin: PIN }));
    return { ...customer, api };
  }

  /** A branch administrator, with a signed-in client as `api`. */
  async function addAdmin(branches: any[], fields: object = {}) {
    const details = {
      username: `admin-${randomUUID().slice(0, 8)}`,
      password: STAFF_PASSWORD,
      displayName: 'Sample Admin',
      role: 'branch_admin',
      ...fields,
    };
    const staff = ok(
      await owner.post('/staff', { ...details, branchIds: branches.map(branch => branch.id) }),
    );
    return { ...staff, api: client(url, ok(await client(url).post('/auth/staff', details)).token) };
  }

  /** An extra charge of 25.00, due two days after the customer was created. */
  async function addInvoice(customer: any, fields: object = {}) {
    const defaults = {
      customerId: customer.id,
      amount: 2500,
      dueDate: addDays(customer.statusSince, 2),
    };
    return ok(await owner.post('/invoices', { ...defaults, ...fields }));
  }

  /** Sends a transfer of the whole balance, made today, and gives the reply. */
  async function sendTransfer(
    customer: any,
    fields: object = {},
    headers?: Record<string, string>,
  ) {
    const home = await customer.api.read('/home');
    const defaults = {
      amount: home.balance,
      transferDate: home.today,
      bankReference: `TRX-${randomUUID().slice(0, 8).toUpperCase()}`,
      invoiceIds: home.openInvoices.map((invoice: any) => invoice.id),
      photo: await samplePhoto(),
    };
    return customer.api.post(
      '/payments/transfer',
      transferForm({ ...defaults, ...fields }),
      headers,
    );
  }

  /** A pending transfer. */
  async function addTransfer(customer: any, fields: object = {}) {
    return ok(await sendTransfer(customer, fields));
  }

  /** An approved transfer, with its `receipt`. */
  async function addApprovedTransfer(customer: any, fields: object = {}) {
    return ok(await owner.post(`/payments/${(await addTransfer(customer, fields)).id}/approve`));
  }

  return {
    addBranch,
    addNewCustomer,
    signIn,
    addCustomer,
    addAdmin,
    addInvoice,
    sendTransfer,
    addTransfer,
    addApprovedTransfer,
  };
}
