import admin from './staff/admin';
import billing from './staff/billing';
import counter from './staff/counter';
import customers from './staff/customers';
import dashboard from './staff/dashboard';
import general from './staff/general';
import report from './staff/report';
import operations from './staff/operations';
import review from './staff/review';

export default {
  ...general,
  ...dashboard,
  ...review,
  ...customers,
  ...billing,
  ...counter,
  ...report,
  ...admin,
  ...operations,
};
