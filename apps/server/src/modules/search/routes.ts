import { customerListQuery, customerSchema, pageOf } from '@portal/contract';
import { listCustomers } from '../customers/list-customers';
import { type Route, route } from '../route';
import { matching } from './matching';

export const searchRoutes: Route[] = [
  route({
    method: 'GET',
    url: '/customers',
    summary:
      'List customers by name. `q` finds their details, an invoice or receipt number, or a bank reference',
    access: 'staff',
    query: customerListQuery,
    returns: pageOf(customerSchema),
    async handle({ ctx: { db, clock }, caller: { scope }, query }) {
      const search = query.q ? await matching(db, scope, query.q) : undefined;
      return listCustomers(db, clock.now(), scope, query, search);
    },
  }),
];
