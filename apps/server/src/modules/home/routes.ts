import { homeSchema } from '@portal/contract';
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
];
