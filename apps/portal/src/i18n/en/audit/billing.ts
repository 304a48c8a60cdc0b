export default {
  action: {
    credit_give: 'Gave credit',
    credit_cancel: 'Took back credit',
    refund_record: 'Recorded a refund',
    refund_cancel: 'Cancelled a refund',
  },
  field: { billAgain: 'Days billed again', prorate: 'Applied from today' },
};
