export default {
  action: { customer_note: 'Added a note', customer_remove_note: 'Removed a note' },
  field: {
    note: 'Note',
    address: 'Address',
    sector: 'Sector',
    idNumber: 'ID number',
    routerUser: 'Router username',
    debtSince: 'Debt since',
  },
};
