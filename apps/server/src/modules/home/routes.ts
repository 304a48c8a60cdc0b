import { branchPhonesSchema, homeSchema } from '@portal/contract';
import { type Route, route } from '../route';
import { readHome } from './read-home';

export const homeRoutes: Route[] = [
  route({
    method: 'GET',
    url: '/home',
    summary: "Read the caller's service status, balance and next due date",
    access: 'customer',
    returns: homeSchema,
    handle: ({ ctx, caller }) => readHome(ctx, caller.id),
  }),
  route({
    method: 'GET',
    url: '/branch-phones',
    summary: 'List the phone numbers of active branches, for help with signing in',
    access: 'public',
    returns: branchPhonesSchema,
    handle: async ({ ctx }) => ({
      items: await ctx.db
        .selectFrom('branches')
        .select(['name', 'phone'])
        .where('active', '=', 1)
        .where('phone', '<>', '')
        .orderBy('name')
        .$narrowType<{ phone: string }>()
        .execute(),
    }),
  }),
];
