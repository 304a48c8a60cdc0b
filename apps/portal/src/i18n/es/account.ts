import type en from '../en/account';

/** Model-translated. */
export default {
  inbox: {
    title: 'Avisos',
    count: '{{count}} sin leer',
    unread: 'Sin leer',
    markAll: 'Marcar todo como leído',
    empty: 'Aún no hay avisos',
    emptyHint: 'Aquí llegarán las facturas nuevas, los recordatorios y las novedades de tus pagos.',
  },
  settings: {
    title: 'Ajustes',
    code: 'Código de cliente',
    branch: 'Sucursal',
    reminders: 'Recordatorios de pago',
    remindersHint: '3 días antes, el día anterior y el día del vencimiento',
    changePin: 'Cambiar PIN',
    call: 'Llama a tu sucursal',
  },
} satisfies typeof en;
