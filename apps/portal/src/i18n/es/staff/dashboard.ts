import type en from '../../en/staff/dashboard';

/** Model-translated. */
export default {
  dashboard: {
    title: 'Panel',
    pending: 'Pagos pendientes',
    pendingNote: 'Transferencias por revisar',
    approvals_one: '{{count}} pago aprobado',
    approvals_other: '{{count}} pagos aprobados',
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
  alerts: {
    title: 'Alertas de tarjeta',
    none: 'No hay alertas de tarjeta',
    noneHint:
      'Aquí aparecerán los pagos con tarjeta que no coincidan con los registros del procesador.',
    expected: 'Solicitado',
    reported: 'Cobrado por el procesador',
    raised: 'Fecha de la alerta',
    openPayment: 'Abrir pago',
    resolve: 'Resolver',
    resolveTitle: 'Resolver esta alerta',
    resolveEffect:
      'Revisa primero el panel del procesador y reembolsa allí si hace falta. Resolver no aprueba ni reembolsa: un pago que siga en proceso queda fallido y sus facturas pueden pagarse de nuevo.',
    kind: {
      amount_mismatch: 'El procesador cobró otro importe',
      unknown_reference: 'Un cobro que este portal no inició',
      unconfirmed: 'Sin respuesta final del procesador',
      late_capture: 'El dinero llegó después de fallar el pago',
    },
    advice: {
      amount_mismatch: 'El pago no se aprobó. Busca el cobro en el procesador y reembólsalo allí.',
      unknown_reference: 'No se abonó a ningún cliente. Busca la referencia en el procesador.',
      unconfirmed: 'El pago sigue en proceso. Comprueba en el procesador si se cobró a la tarjeta.',
      late_capture:
        'Se registró como un nuevo pago aprobado. Comprueba si el cliente pagó dos veces.',
    },
  },
} satisfies typeof en;
