export default {
  action: {
    card_refund_send: 'Sent a refund to a card',
    card_refund_record: 'Recorded a card refund made at the processor',
    card_refund_confirm: 'Confirmed that a card refund was made',
    card_refund_cancel: 'Said that a card refund was not made',
  },
};
