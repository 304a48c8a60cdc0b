import { onDemand } from '../components/on-demand';
import type { PaymentScreens } from '../screens/customer/payment-routes';
import type { CustomerTab } from '../screens/customer/routes';
import type { ScreenTable } from './tabbed-area';

export const paymentScreens: ScreenTable<PaymentScreens, CustomerTab> = {
  Transfer: {
    path: 'transfer',
    tab: 'HomeTab',
    component: onDemand(() => import('../screens/customer/transfer/transfer-screen')),
  },
  History: {
    path: 'history',
    tab: 'HistoryTab',
    component: onDemand(() => import('../screens/customer/history/history-screen')),
  },
  Payment: {
    path: 'payments/:id',
    tab: 'HistoryTab',
    component: onDemand(() => import('../screens/customer/payment/payment-screen')),
  },
  Invoice: {
    path: 'invoices/:id',
    tab: 'HistoryTab',
    component: onDemand(() => import('../screens/customer/invoice/invoice-screen')),
  },
  Receipt: {
    path: 'receipts/:id',
    tab: 'HistoryTab',
    component: onDemand(() => import('../screens/customer/receipt/receipt-screen')),
  },
};
