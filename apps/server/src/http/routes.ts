import { sandboxRoutes } from '../jobs/routes';
import { auditRoutes } from '../modules/audit/routes';
import { authRoutes } from '../modules/auth/routes';
import { branchRoutes } from '../modules/branches/routes';
import { cardRoutes } from '../modules/cards/routes';
import { customerRoutes } from '../modules/customers/routes';
import { dashboardRoutes } from '../modules/dashboard/routes';
import { documentRoutes } from '../modules/documents/routes';
import { homeRoutes } from '../modules/home/routes';
import { installationRoutes } from '../modules/installation/routes';
import { invoiceRoutes } from '../modules/invoices/routes';
import { notificationRoutes } from '../modules/notifications/routes';
import { paymentRoutes } from '../modules/payments/routes';
import { planRoutes } from '../modules/plans/routes';
import { receiptRoutes } from '../modules/receipts/routes';
import type { Route } from '../modules/route';
import { staffRoutes } from '../modules/staff/routes';
import { tableRoutes } from '../modules/statements/routes';

/** Every route, under the heading that it has in the API reference. */
export const ROUTES: Record<string, Route[]> = {
  Installation: installationRoutes,
  'Signing in': authRoutes,
  Home: homeRoutes,
  Payments: paymentRoutes,
  Cards: cardRoutes,
  Invoices: invoiceRoutes,
  Receipts: receiptRoutes,
  Documents: documentRoutes,
  Notices: notificationRoutes,
  Dashboard: dashboardRoutes,
  Customers: customerRoutes,
  Plans: planRoutes,
  Branches: branchRoutes,
  Staff: staffRoutes,
  Audit: auditRoutes,
  'Statements, import and export': tableRoutes,
  Sandbox: sandboxRoutes,
};
