import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { samplePhoto } from '../../../apps/server/test/support/seeding';
import { setUpProvider, START } from '../provider';
import { type BadRequest, bodySchema, type Operation, type Schema } from './requests';

const HANG_MS = 20_000;

/** Pages outside the OpenAPI document. */
const PAGES: Operation[] = [
  { method: 'GET', path: '/verify', parameters: [{ name: 'code', in: 'query' }] },
  { method: 'GET', path: '/verify/{code}' },
  { method: 'GET', path: '/sandbox/checkout/{reference}' },
  { method: 'POST', path: '/sandbox/checkout/{reference}' },
  { method: 'GET', path: '/{page}' },
].map(page => ({ ...page, 'x-access': 'public' }));

export interface Target {
  operations: Operation[];
  /** Gives the status. */
  send(request: BadRequest): Promise<number>;
}

async function listOperations(url: string): Promise<Operation[]> {
  const { paths } = (await (await fetch(`${url}/api/openapi.json`)).json()) as {
    paths: Record<string, Record<string, Operation>>;
  };
  const described = Object.entries(paths).flatMap(([path, methods]) =>
    Object.entries(methods).map(([method, operation]) => ({
      ...operation,
      method: method.toUpperCase(),
      path: `/api${path}`,
    })),
  );
  return [...described, ...PAGES];
}

function asForm(fields: Record<string, unknown>, schema: Schema): FormData {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) {
    const isFile = schema.properties?.[name]?.format === 'binary';
    const values: unknown[] = Array.isArray(value) ? value : [value];
    for (const each of values) {
      const content = Buffer.isBuffer(each) ? new Uint8Array(each) : String(each);
      if (isFile) form.append(name, new Blob([content]), 'upload');
      else if (typeof each !== 'object' && each !== undefined) form.append(name, String(each));
    }
  }
  return form;
}

/** Fills a sandbox with one record of each kind, so that a request is good but for its one fault. */
export async function prepareTarget(url: string): Promise<Target> {
  const provider = await setUpProvider(url, 2);
  const { owner, branch, customers } = provider;
  const [caller, subject] = customers;
  assert(caller && subject);
  const invoice = await provider.addInvoice(caller);
  const { receipt } = await provider.addApprovedTransfer(caller, { amount: 100 });
  const payment = await provider.addTransfer(caller);
  const ids: Record<string, string> = {
    branches: branch.id,
    plans: branch.plan.id,
    staff: (await provider.addAdmin([branch])).id,
    customers: subject.id,
    invoices: (await provider.addInvoice(subject)).id,
    payments: payment.id,
    receipts: receipt.id,
    verify: receipt.verificationCode,
  };
  const today = START.slice(0, 10);
  const good: Record<string, unknown> = {
    ...{ branchId: branch.id, branchIds: [branch.id], planId: branch.plan.id },
    ...{ customerId: subject.id, invoiceIds: [invoice.id], amount: 100 },
    ...{ dueDate: today, transferDate: today, currency: 'USD', timezone: 'UTC' },
    ...{ code: subject.code, pin: '1234', currentPin: '1234', newPin: '4321' },
    photo: await samplePhoto(),
    file: Buffer.from(
      'name,plan,due day,date,amount,reference\nSample,Fibre 100,5,2027-01-05,1.00,A\n',
    ),
  };

  function goodValue(name: string, { type, enum: choices, minimum }: Schema = {}): unknown {
    const byType = { integer: Math.max(minimum ?? 1, 1), boolean: true, array: [] }[type as string];
    return good[name] ?? choices?.[0] ?? byType ?? `sample-${randomUUID().slice(0, 8)}`;
  }

  function bodyOf({ operation, raw, fields }: BadRequest): [RequestInit['body']?, string?] {
    if (operation.method === 'GET') return [];
    if (raw)
      return [typeof raw.bytes === 'string' ? raw.bytes : new Uint8Array(raw.bytes), raw.type];
    const [type, schema] = bodySchema(operation) ?? [];
    if (!schema) return [];
    const base = (schema.required ?? []).map(name => [
      name,
      goodValue(name, schema.properties?.[name]),
    ]);
    const body = { ...Object.fromEntries(base), ...fields };
    return type === 'application/json' ? [JSON.stringify(body), type] : [asForm(body, schema)];
  }

  return {
    operations: await listOperations(url),
    async send(request) {
      const { operation, id, query = '', headers } = request;
      const path = operation.path.replace(
        /([\w-]*)\/\{\w+\}/,
        (_, kind: string) => `${kind}/${id ?? ids[kind] ?? randomUUID()}`,
      );
      const { token } = /customer|signedIn/i.test(operation['x-access']) ? caller.api : owner;
      const [body, type] = bodyOf(request);
      const response = await fetch(`${url}${path}?${query}`, {
        method: operation.method,
        headers: {
          authorization: `Bearer ${token}`,
          ...(type && { 'content-type': type }),
          ...headers,
        },
        body,
        redirect: 'manual',
        signal: AbortSignal.timeout(HANG_MS),
      });
      await response.arrayBuffer();
      return response.status;
    },
  };
}
