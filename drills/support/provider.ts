import type { Branch, Customer, Page, Plan } from '@portal/contract';
import { type Client, client, ok } from '../../apps/server/test/support/client';
import { seeding } from '../../apps/server/test/support/seeding';
import { SETUP_TOKEN } from './server';

export const OWNER = { username: 'owner', password: 'drill-password' };
export const START = '2027-01-06T15:00:00.000Z';

export interface Provider extends ReturnType<typeof seeding> {
  owner: Client;
  branch: Branch & { plan: Plan };
  /** Signed in, and spread over the due days so that most days have billing to do. */
  customers: (Customer & { api: Client })[];
}

/** Sets up an empty sandbox through the API. */
export async function setUpProvider(url: string, customerCount: number): Promise<Provider> {
  const owner = client(url);
  const details = { token: SETUP_TOKEN, providerName: 'Sample Fibre', publicUrl: url };
  const setUp = await owner.post('/setup', { ...details, displayName: 'Sample Owner', ...OWNER });
  owner.token = ok(setUp).token;
  ok(await owner.post('/sandbox/clock', { now: START }));
  owner.token = ok(await client(url).post('/auth/staff', OWNER)).token;

  const seed = seeding(url, owner);
  const branch = await seed.addBranch();
  const customers = await Promise.all(
    Array.from({ length: customerCount }, (_, index) =>
      seed.addCustomer(branch, { dueDay: ((index * 5) % 28) + 1 }),
    ),
  );
  return { ...seed, owner, branch, customers };
}

export async function signInOwner(url: string): Promise<Client> {
  return client(url, ok(await client(url).post('/auth/staff', OWNER)).token);
}

export async function everyItem<Item>(api: Client, path: string): Promise<Item[]> {
  const items: Item[] = [];
  let cursor: string | null = '';
  while (cursor !== null) {
    const page: Page<Item> = await api.read(`${path}?limit=200&cursor=${cursor}`);
    items.push(...page.items);
    cursor = page.nextCursor;
  }
  return items;
}
