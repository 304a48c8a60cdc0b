import type en from '../../en/audit/core';

/** Model-translated. */
export default {
  action: {
    branch_create: 'Creó una sucursal',
    branch_edit: 'Editó una sucursal',
    card_alert_resolve: 'Resolvió una alerta de tarjeta',
    customer_create: 'Creó un cliente',
    customer_edit: 'Editó un cliente',
    customer_reset_pin: 'Restableció un PIN',
    customer_status: 'Cambió el estado de un servicio',
    invoice_issue: 'Emitió una factura',
    invoice_void: 'Anuló una factura',
    payment_approve: 'Aprobó una transferencia',
    payment_reject: 'Rechazó una transferencia',
    plan_create: 'Creó un plan',
    plan_edit: 'Editó un plan',
    portal_edit: 'Editó los datos del proveedor',
    portal_set_logo: 'Cambió el logotipo',
    portal_remove_logo: 'Quitó el logotipo',
    portal_setup: 'Configuró el portal',
    receipt_void: 'Anuló un recibo',
    staff_change_password: 'Cambió su contraseña',
    staff_create: 'Creó una cuenta de personal',
    staff_edit: 'Editó una cuenta de personal',
    staff_reset_password: 'Restableció una contraseña',
    statement_upload: 'Subió un extracto bancario',
    statement_withdraw: 'Retiró un extracto bancario',
    payment_match_deposit: 'Asoció una transferencia a un depósito',
    deposit_set_aside: 'Apartó o recuperó un depósito',
    customer_import: 'Importó un cliente',
    export_customers: 'Exportó clientes',
    export_invoices: 'Exportó facturas',
    export_payments: 'Exportó pagos',
  },
  amount: {
    amount: 'Importe',
    monthlyPrice: 'Precio mensual',
    remaining: 'Falta por pagar',
    openingBalance: 'Saldo inicial',
  },
  value: {
    state: {
      open: 'Sin reclamar',
      aside: 'Apartado',
    },
  },
} satisfies typeof en;
