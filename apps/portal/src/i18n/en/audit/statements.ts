export default {
  action: {
    account_create: 'Added a bank account',
    account_edit: 'Edited a bank account',
    deposit_return: 'Said whether the bank took a deposit back',
    deposit_dismiss_alert: 'Dismissed a bank alert',
  },
  field: { returned: 'Taken back', shared: 'Shared by branches' },
};
