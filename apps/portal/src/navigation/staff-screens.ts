import { onDemand } from '../components/on-demand';
import type { StaffScreens, StaffTab } from '../screens/staff/routes';
import type { ScreenTable } from './tabbed-area';

export const staffScreens: ScreenTable<StaffScreens, StaffTab> = {
  Dashboard: {
    path: 'staff',
    tab: 'DashboardTab',
    component: onDemand(() => import('../screens/staff/dashboard/dashboard-screen')),
  },
  Collections: {
    path: 'staff/collections/:id?',
    tab: 'DashboardTab',
    component: onDemand(() => import('../screens/staff/dashboard/collections-screen')),
  },
  CardAlerts: {
    path: 'staff/card-alerts',
    tab: 'DashboardTab',
    component: onDemand(() => import('../screens/staff/dashboard/card-alerts-screen')),
  },
  Counter: {
    path: 'staff/counter',
    tab: 'DashboardTab',
    component: onDemand(() => import('../screens/staff/counter/counter-screen')),
  },
  RecordPayment: {
    path: 'staff/customers/:id/payment',
    tab: 'CustomersTab',
    component: onDemand(() => import('../screens/staff/counter/record-payment-screen')),
  },
  Report: {
    path: 'staff/report',
    tab: 'DashboardTab',
    component: onDemand(() => import('../screens/staff/report/report-screen')),
  },
  ReportRows: {
    path: 'staff/report/rows',
    tab: 'DashboardTab',
    component: onDemand(() => import('../screens/staff/report/report-rows-screen')),
  },
  Review: {
    path: 'staff/review',
    tab: 'ReviewTab',
    component: onDemand(() => import('../screens/staff/review/review-screen')),
  },
  ReviewItem: {
    path: 'staff/review/:id',
    tab: 'ReviewTab',
    component: onDemand(() => import('../screens/staff/review/review-item-screen')),
  },
  Service: {
    path: 'staff/service',
    tab: 'ServiceTab',
    component: onDemand(() => import('../screens/staff/service/worklist-screen')),
  },
  Outages: {
    path: 'staff/outages',
    tab: 'ServiceTab',
    component: onDemand(() => import('../screens/staff/service/outages-screen')),
  },
  Outage: {
    path: 'staff/outages/:id',
    tab: 'ServiceTab',
    component: onDemand(() => import('../screens/staff/service/outage-screen')),
  },
  Routers: {
    path: 'staff/routers',
    tab: 'MoreTab',
    component: onDemand(() => import('../screens/staff/service/routers-screen')),
  },
  Customers: {
    path: 'staff/customers',
    tab: 'CustomersTab',
    component: onDemand(() => import('../screens/staff/customers/customers-screen')),
  },
  Customer: {
    path: 'staff/customers/:id',
    tab: 'CustomersTab',
    component: onDemand(() => import('../screens/staff/customers/customers-screen')),
  },
  NewCustomer: {
    path: 'staff/customers/new',
    tab: 'CustomersTab',
    component: onDemand(() => import('../screens/staff/customers/new-customer-screen')),
  },
  EditCustomer: {
    path: 'staff/customers/:id/edit',
    tab: 'CustomersTab',
    component: onDemand(() => import('../screens/staff/customers/edit-customer-screen')),
  },
  IssueInvoice: {
    path: 'staff/customers/:id/invoice',
    tab: 'CustomersTab',
    component: onDemand(() => import('../screens/staff/billing/issue-invoice-screen')),
  },
  Invoice: {
    path: 'staff/invoices/:id',
    tab: 'CustomersTab',
    component: onDemand(() => import('../screens/staff/billing/invoice-screen')),
  },
  Payment: {
    path: 'staff/payments/:id',
    tab: 'CustomersTab',
    component: onDemand(() => import('../screens/staff/billing/payment-screen')),
  },
  More: {
    path: 'staff/more',
    tab: 'MoreTab',
    component: onDemand(() => import('../screens/staff/more/more-screen')),
  },
  CreditMany: {
    path: 'staff/credits',
    tab: 'MoreTab',
    component: onDemand(() => import('../screens/staff/credits/credit-many-screen')),
  },
  Plans: {
    path: 'staff/plans/:id?',
    tab: 'MoreTab',
    component: onDemand(() => import('../screens/staff/admin/plans-screen')),
  },
  Branches: {
    path: 'staff/branches/:id?',
    tab: 'MoreTab',
    component: onDemand(() => import('../screens/staff/admin/branches-screen')),
  },
  Staff: {
    path: 'staff/accounts/:id?',
    tab: 'MoreTab',
    component: onDemand(() => import('../screens/staff/admin/staff-screen')),
  },
  Audit: {
    path: 'staff/audit',
    tab: 'MoreTab',
    component: onDemand(() => import('../screens/staff/audit/audit-screen')),
  },
  Provider: {
    path: 'staff/provider',
    tab: 'MoreTab',
    component: onDemand(() => import('../screens/staff/more/provider-screen')),
  },
  Operations: {
    path: 'staff/backups',
    tab: 'MoreTab',
    component: onDemand(() => import('../screens/staff/operations/operations-screen')),
  },
  Password: {
    path: 'staff/password',
    tab: 'MoreTab',
    component: onDemand(() => import('../screens/staff/more/password-screen')),
  },
  Statements: {
    path: 'staff/statements',
    tab: 'MoreTab',
    component: onDemand(() => import('../screens/staff/statements/statements-screen')),
  },
  BankAlerts: {
    path: 'staff/statements/alerts',
    tab: 'MoreTab',
    component: onDemand(() => import('../screens/staff/statements/bank-alerts-screen')),
  },
  StatementUpload: {
    path: 'staff/statements/upload',
    tab: 'MoreTab',
    component: onDemand(() => import('../screens/staff/statements/upload-screen')),
  },
  Import: {
    path: 'staff/import',
    tab: 'MoreTab',
    component: onDemand(() => import('../screens/staff/import/import-screen')),
  },
};
