export default {
  action: {
    payment_record: 'Recorded a payment',
    payment_reverse: 'Reversed a payment',
    export_report: "Exported a report's rows",
  },
  field: { method: 'Method', from: 'From', to: 'To' },
  value: {
    method: { cash: 'Cash', transfer: 'Transfer', terminal: 'Card terminal', card: 'Card' },
  },
};
