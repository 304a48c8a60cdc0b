import type en from '../../en/audit/operations';

export default {
  action: {
    branch_skip_invoices: 'Registró números de factura como perdidos',
    branch_skip_receipts: 'Registró números de recibo como perdidos',
    customer_lock: 'Pausó el acceso tras varios PIN incorrectos',
    customer_lock_out: 'Bloqueó el acceso hasta restablecer el PIN',
    customer_rebuild_balance: 'Corrigió un saldo guardado',
    portal_back_up: 'Pidió una copia de seguridad',
    portal_confirm_date: 'Confirmó la fecha del servidor',
    portal_resume_numbers: 'Confirmó la numeración tras restaurar una copia',
  },
  field: { date: 'Fecha', firstNumber: 'Primer número', lastNumber: 'Último número' },
} satisfies typeof en;
