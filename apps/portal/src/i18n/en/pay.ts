export default {
  transfer: { title: 'Record transfer' },
  history: { title: 'History' },
  payment: { title: 'Payment' },
  invoice: { title: 'Invoice' },
  receipt: { title: 'Receipt' },
  card: { title: 'Pay by card', total: 'Total' },
};
