import type { FeedItem } from '@portal/contract';
import { stringify } from 'csv-stringify/sync';
import { sha256 } from '../../adapters/secrets';
import type { Db } from '../../db/types';
import { inScope, type Scope } from '../caller';
import { scan } from '../scan';

async function* feedPages(db: Db, scope: Scope): AsyncGenerator<FeedItem[]> {
  const customers = db
    .selectFrom('customers')
    .innerJoin('plans', 'plans.id', 'customers.planId')
    .select(['customers.id', 'routerUser', 'serviceStatus', 'speedMbps'])
    .where('routerUser', 'is not', null)
    .where(inScope(scope, 'customers.branchId'))
    .$narrowType<{ routerUser: string }>();
  for await (const rows of scan(customers, { table: 'customers', by: 'routerUser' })) {
    if (rows.length > 0)
      yield rows.map(({ routerUser, serviceStatus, speedMbps }) => ({
        routerUser,
        serviceStatus,
        speedMbps,
      }));
  }
}

const COLUMNS = ['routerUser', 'serviceStatus', 'speedMbps'];

const FORMATS = {
  json: {
    type: 'application/json; charset=utf-8',
    open: '{"items":[',
    page: (items: FeedItem[]) => JSON.stringify(items).slice(1, -1),
    between: ',',
    close: '],"nextCursor":null}',
  },
  // For programs, so a username is never altered to suit a spreadsheet.
  csv: {
    type: 'text/csv; charset=utf-8',
    open: stringify([COLUMNS]),
    page: (items: FeedItem[]) => stringify(items, { columns: COLUMNS }),
    between: '',
    close: '',
  },
};

/** The whole feed. It is finished before any of it is sent, so a failure never looks like a short list. */
export async function readFeed(
  db: Db,
  scope: Scope,
  format: keyof typeof FORMATS,
): Promise<{ type: string; text: string; etag: string }> {
  const { type, open, page, between, close } = FORMATS[format];
  const pages: string[] = [];
  for await (const items of feedPages(db, scope)) pages.push(page(items));
  const text = open + pages.join(between) + close;
  return { type, text, etag: `"${sha256(text)}"` };
}
