import { sandboxRoutes } from '../jobs/routes';
import { auditRoutes } from '../modules/audit/routes';
import { authRoutes } from '../modules/auth/routes';
import { branchRoutes } from '../modules/branches/routes';
import { cardRoutes } from '../modules/cards/routes';
import { counterRoutes } from '../modules/counter/routes';
import { creditRoutes } from '../modules/credits/routes';
import { customerRoutes } from '../modules/customers/routes';
import { dashboardRoutes } from '../modules/dashboard/routes';
import { logoRoutes } from '../modules/documents/logo-routes';
import { documentRoutes } from '../modules/documents/routes';
import { slipRoutes } from '../modules/documents/slip-routes';
import { enrolmentRoutes } from '../modules/enrolment/routes';
import { exportRoutes } from '../modules/exports/routes';
import { historyRoutes } from '../modules/history/routes';
import { homeRoutes } from '../modules/home/routes';
import { importRoutes } from '../modules/imports/routes';
import { installationRoutes } from '../modules/installation/routes';
import { invoiceRoutes } from '../modules/invoices/routes';
import { notificationRoutes } from '../modules/notifications/routes';
import { operationsRoutes } from '../modules/operations/routes';
import { receiptRoutes } from '../modules/payments/receipt-routes';
import { planRoutes } from '../modules/plans/routes';
import { proofRoutes } from '../modules/proofs/routes';
import { reportRoutes } from '../modules/reports/routes';
import type { Route } from '../modules/route';
import { searchRoutes } from '../modules/search/routes';
import { feedRoutes } from '../modules/feed/routes';
import { outageRoutes } from '../modules/outages/routes';
import { worklistRoutes } from '../modules/worklist/routes';
import { staffRoutes } from '../modules/staff/routes';
import { depositRoutes } from '../modules/statements/deposit-routes';
import { statementRoutes } from '../modules/statements/statement-routes';
import { transferRoutes } from '../modules/transfers/routes';

/** Every route, under the heading that it has in the API reference. */
export const ROUTES: Record<string, Route[]> = {
  Installation: [...installationRoutes, ...logoRoutes],
  'Signing in': authRoutes,
  Home: homeRoutes,
  Payments: historyRoutes,
  Transfers: [...transferRoutes, ...proofRoutes],
  'The counter': counterRoutes,
  Cards: cardRoutes,
  Invoices: invoiceRoutes,
  'Credit and refunds': creditRoutes,
  Receipts: receiptRoutes,
  Documents: [...documentRoutes, ...slipRoutes],
  Notices: notificationRoutes,
  Dashboard: dashboardRoutes,
  Reports: reportRoutes,
  Customers: [...searchRoutes, ...customerRoutes, ...enrolmentRoutes],
  'Cut-off day': worklistRoutes,
  Outages: outageRoutes,
  'The service feed': feedRoutes,
  Plans: planRoutes,
  Branches: branchRoutes,
  Staff: staffRoutes,
  Audit: auditRoutes,
  Statements: [...statementRoutes, ...depositRoutes],
  'Import and export': [...importRoutes, ...exportRoutes],
  Operations: operationsRoutes,
  Sandbox: sandboxRoutes,
};
