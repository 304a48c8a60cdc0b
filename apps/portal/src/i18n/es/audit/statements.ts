import type en from '../../en/audit/statements';

export default {
  action: {
    account_create: 'Añadió una cuenta bancaria',
    account_edit: 'Editó una cuenta bancaria',
    deposit_return: 'Indicó si el banco devolvió un depósito',
    deposit_dismiss_alert: 'Descartó una alerta bancaria',
  },
  field: { returned: 'Devuelto', shared: 'Compartida entre sucursales' },
} satisfies typeof en;
