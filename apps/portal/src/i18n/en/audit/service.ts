export default {
  action: {
    outage_post: 'Posted an outage',
    outage_edit: 'Updated an outage',
    outage_resolve: 'Resolved an outage',
    feed_key_create: 'Made a feed key',
    feed_key_revoke: 'Revoked a feed key',
  },
  field: {
    statusCause: 'Why it is off',
    promisedDate: 'Promised to pay by',
    message: 'Message',
    startsAt: 'Start',
    expectedEnd: 'Expected end',
  },
  value: {
    statusCause: {
      unpaid: 'Unpaid',
      on_request: 'On request',
      not_installed: 'Not yet installed',
      left: 'Left',
    },
  },
};
