export default {
  action: {
    branch_skip_invoices: 'Recorded invoice numbers as lost',
    branch_skip_receipts: 'Recorded receipt numbers as lost',
    customer_lock: 'Paused signing in after wrong PINs',
    customer_lock_out: 'Locked signing in until the PIN is reset',
    customer_rebuild_balance: 'Mended a stored balance',
    portal_back_up: 'Asked for a backup',
    portal_confirm_date: "Confirmed the server's date",
    portal_resume_numbers: 'Confirmed the numbers after a restore',
  },
  field: { date: 'Date', firstNumber: 'First number', lastNumber: 'Last number' },
};
