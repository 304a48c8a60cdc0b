import admin from './staff/admin';
import billing from './staff/billing';
import customers from './staff/customers';
import dashboard from './staff/dashboard';
import general from './staff/general';
import review from './staff/review';

export default { ...general, ...dashboard, ...review, ...customers, ...billing, ...admin };
