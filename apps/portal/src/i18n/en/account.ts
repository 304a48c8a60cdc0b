export default {
  inbox: {
    title: 'Inbox',
    count: '{{count}} unread',
    unread: 'Unread',
    markAll: 'Mark all as read',
    empty: 'No notices yet',
    emptyHint: 'New invoices, reminders and news of your payments will arrive here.',
  },
  settings: {
    title: 'Settings',
    code: 'Customer code',
    branch: 'Branch',
    reminders: 'Payment reminders',
    remindersHint: '3 days before, the day before and on the due date',
    changePin: 'Change PIN',
    call: 'Call your branch',
  },
};
