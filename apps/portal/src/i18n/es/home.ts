import type en from '../en/home';

/** Model-translated. */
export default {
  welcome: 'Hola,',
  updated: 'Datos: {{when}}',
  payNow: 'Pagar ahora',
  recordTransfer: 'Registrar transferencia',
  recordTransferBeside: 'Transferencia',
  service: {
    title: 'Tu servicio',
    plan: 'Plan',
    planValue: '{{name}} · {{speed}} Mbps',
    price: 'Precio mensual',
    phone: 'Tu sucursal',
    call: 'Llamar al {{phone}}',
    since: { suspended: 'Suspendido desde el {{day}}.', cut_off: 'Cortado desde el {{day}}.' },
    step: {
      pay: 'Paga {{amount}} para reconectarte.',
      confirm: 'Te reconectaremos al aprobar tu pago.',
      staff: 'Estás al día, así que nuestro personal te reconectará.',
    },
  },
  balance: {
    owed: 'Saldo por pagar',
    credit: 'Saldo a favor',
    due: 'Vencimiento',
    oldestDue: 'Primer vencimiento',
    nextDue: 'Próximo vencimiento',
    invoices: 'en {{count}} facturas',
    leftOf: 'de {{amount}}',
    nothingOwed: 'No debes nada por ahora.',
    creditNote: 'No debes nada. Tu saldo se aplicará a tu próxima factura.',
  },
  countdown: {
    dueIn_one: 'Vence mañana',
    dueIn_other: 'Vence en {{count}} días',
    nextIn_one: 'Próximo: mañana',
    nextIn_other: 'Próximo en {{count}} días',
    dueToday: 'Vence hoy',
    late_one: '1 día de atraso',
    late_other: '{{count}} días de atraso',
  },
  news: {
    pending_one: 'Tu transferencia de {{amount}} está en revisión.',
    pending_other: 'Tus {{count}} transferencias están en revisión.',
    processing_one: 'Tu pago con tarjeta de {{amount}} está en proceso.',
    processing_other: 'Tus {{count}} pagos con tarjeta están en proceso.',
    rejected: 'Rechazamos tu transferencia de {{amount}}. Ver motivo',
    failed: 'Tu pago con tarjeta de {{amount}} falló. Ver motivo',
    reversed: 'Tu pago de {{amount}} se revirtió. Ver motivo',
  },
  openInvoices: 'Facturas por pagar',
  moreInvoices: '{{count}} más en Historial',
  payments: {
    title: 'Últimos pagos',
    seeAll: 'Ver todos',
    none: 'Aún no hay pagos',
    noneHint: 'Aquí aparecerá cada pago que hagas.',
  },
  notices: {
    offer: 'Activa las notificaciones de pagos y vencimientos',
    denied:
      'Las notificaciones están desactivadas. Los avisos siguen llegando a tu bandeja. Activarlas',
    deniedInBrowser:
      'Las notificaciones están desactivadas. Los avisos siguen llegando a tu bandeja. Permítelas en los ajustes del navegador.',
  },
} satisfies typeof en;
