import { lazy } from 'react';
import type { PaymentScreens } from '../screens/customer/payment-routes';
import type { CustomerTab } from '../screens/customer/routes';
import type { ScreenTable } from './tabbed-area';

export const paymentScreens: ScreenTable<PaymentScreens, CustomerTab> = {
  Transfer: {
    path: 'transfer',
    tab: 'HomeTab',
    component: lazy(() => import('../screens/customer/transfer/transfer-screen')),
  },
  History: {
    path: 'history',
    tab: 'HistoryTab',
    component: lazy(() => import('../screens/customer/history/history-screen')),
  },
  Payment: {
    path: 'payments/:id',
    tab: 'HistoryTab',
    component: lazy(() => import('../screens/customer/payment/payment-screen')),
  },
  Invoice: {
    path: 'invoices/:id',
    tab: 'HistoryTab',
    component: lazy(() => import('../screens/customer/invoice/invoice-screen')),
  },
  Receipt: {
    path: 'receipts/:id',
    tab: 'HistoryTab',
    component: lazy(() => import('../screens/customer/receipt/receipt-screen')),
  },
};
