import { dashboardQuery, dashboardSchema } from '@portal/contract';
import { narrow } from '../caller';
import { type Route, route } from '../route';
import { readDashboard } from './read-dashboard';

export const dashboardRoutes: Route[] = [
  route({
    method: 'GET',
    url: '/dashboard',
    summary: "Count pending payments, overdue customers and today's collections",
    access: 'staff',
    query: dashboardQuery,
    returns: dashboardSchema,
    handle: ({ ctx, caller, query }) => readDashboard(ctx, narrow(caller.scope, query.branchId)),
  }),
];
