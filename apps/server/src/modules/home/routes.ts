import { branchPhonesSchema, homeSchema } from '@portal/contract';
import { readInstallation } from '../installation/queries';
import { type Route, route } from '../route';
import { dueDatesCalendar } from './calendar';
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
    url: '/home/calendar',
    summary: "Download the caller's due dates as an iCalendar file",
    access: 'customer',
    returns: 'text/calendar',
    async handle({ ctx, caller, reader, reply }) {
      const home = await readHome(ctx, caller.id);
      const calendar = dueDatesCalendar(home, await readInstallation(ctx.db), reader);
      reply.header('content-disposition', 'attachment; filename="due-dates.ics"');
      return calendar;
    },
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
