import type en from '../../en/staff/dashboard';

/** Model-translated. */
export default {
  dashboard: {
    title: 'Panel',
    pending: 'Pagos pendientes',
    pendingNote: 'Transferencias por revisar',
    approvals_one: '{{count}} pago aprobado',
    approvals_other: '{{count}} pagos aprobados',
    reversals_one: '{{count}} anterior revertido',
    reversals_other: '{{count}} anteriores revertidos',
    refunds_one: '{{count}} reembolso',
    refunds_other: '{{count}} reembolsos',
    overdue: 'Clientes en mora',
    overdueNote: 'Sin pagar {{days}} días después del vencimiento',
    reconnect: 'Por reconectar',
    reconnectNote: 'Al día, pero aún suspendidos o cortados',
    alerts_one: 'Hay {{count}} pago con tarjeta por verificar',
    alerts_other: 'Hay {{count}} pagos con tarjeta por verificar',
  },
  start: {
    title: 'Primeros pasos',
    done: 'Listo',
    branch: 'Crea una sucursal',
    branchHint: 'Su moneda, zona horaria y datos bancarios',
    plan: 'Crea un plan',
    planHint: 'Una velocidad y su precio mensual',
    customer: 'Añade tu primer cliente',
    customerHint: 'Recibirás su código y su PIN de un solo uso',
    import: 'O importa tus clientes',
    importHint: 'Desde un archivo CSV o Excel',
  },
  collections: {
    title: 'Cobros de hoy',
    none: 'Aún no hay cobros hoy',
    noneHint: 'Los pagos aparecen aquí cuando se aprueban.',
  },
  alerts: { title: 'Alertas de tarjeta' },
} satisfies typeof en;
