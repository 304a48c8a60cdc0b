import { z } from 'zod';
import { currencyFields, id } from './fields';

export const dashboardSchema = z.object({
  pendingPayments: z.int(),
  overdueCustomers: z.int(),
  /** Customers who have paid up and are still suspended or cut off. */
  awaitingReconnection: z.int(),
  /** One row for each currency: today's approvals less today's reversals and refunds. */
  todayCollections: z.array(
    z.object({
      ...currencyFields,
      amount: z.int(),
      /** Today's payments that still stand. */
      count: z.int(),
      /** Earlier days' payments that were reversed today. */
      reversals: z.int(),
      /** Refunds made today, and earlier ones cancelled today. */
      refunds: z.int(),
    }),
  ),
  /** Unresolved card payments that could not be reconciled with the processor. */
  cardAlerts: z.int(),
});
export type Dashboard = z.output<typeof dashboardSchema>;

export const dashboardQuery = z.object({ branchId: id.optional() });
