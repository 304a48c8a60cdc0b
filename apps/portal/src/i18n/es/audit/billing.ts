import type en from '../../en/audit/billing';

export default {
  action: {
    credit_give: 'Dio un abono',
    credit_cancel: 'Retiró un abono',
    refund_record: 'Registró un reembolso',
    refund_cancel: 'Canceló un reembolso',
  },
  field: { billAgain: 'Días facturados de nuevo', prorate: 'Aplicado desde hoy' },
} satisfies typeof en;
