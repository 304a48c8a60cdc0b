export default { title: 'Home', payNow: 'Pay now', recordTransfer: 'Record transfer' };
