import { slipsPdfRequest } from '@portal/contract';
import { type Route, route } from '../route';

export const slipRoutes: Route[] = [
  route({
    method: 'POST',
    url: '/slips/pdf',
    summary: 'Lay out slips for printing. The server keeps no PIN, so the caller sends them back',
    retry: 'repeat',
    access: 'staff',
    body: slipsPdfRequest,
    options: { bodyLimit: 1024 * 1024 },
    returns: 'application/pdf',
    async handle({ ctx, caller, body, reader }) {
      const { slipsPdf } = await import('./slips-pdf');
      return slipsPdf(ctx, caller.scope, body.slips, reader);
    },
  }),
];
