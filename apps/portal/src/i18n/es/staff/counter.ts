import type en from '../../en/staff/counter';

/** Model-translated. */
export default {
  counter: {
    title: 'Registrar pago',
    who: '¿Quién paga?',
    next: 'Siguiente cliente',
    enterRecords: 'Pulsa Enter para registrar un pago.',
    enterChooses: 'Las flechas eligen y Enter abre.',
    enterPrints: {
      a4: 'Pulsa Enter para imprimir este recibo en A4, o escribe el siguiente nombre.',
      roll: 'Pulsa Enter para imprimir este recibo en el rollo, o escribe el siguiente nombre.',
    },
    reconnect: 'Reconectar también',
    reconnectFree: 'No se factura nada',
    reconnectBills: 'Se facturan {{amount}}, por el servicio hasta el {{day}}',
    purpose: 'Qué paga',
    nothingOwed: 'No debe nada.',
    due: 'A pagar',
    over: 'Paga de más',
    short: 'Quedará por pagar',
    method: { cash: 'Efectivo', transfer: 'Transferencia', terminal: 'Terminal' },
    handed: 'Efectivo entregado',
    exact: 'Exacto',
    change: 'Cambio',
    paidOn: 'Fecha de pago',
    reference: {
      cash: 'Referencia',
      transfer: 'Referencia bancaria',
      terminal: 'N.º de comprobante',
    },
    referenceHint: 'Une la transferencia con la línea del banco.',
    removePicture: 'Quitar la imagen',
    submit: {
      cash: 'Registrar {{amount}} en efectivo',
      transfer: 'Registrar transferencia de {{amount}}',
      terminal: 'Registrar {{amount}} por terminal',
    },
    warning: {
      pending: 'Ya hay una transferencia de {{amount}} en revisión. Puede ser este mismo dinero.',
      processing:
        'Hay un pago con tarjeta de {{amount}} en curso. El cliente podría pagar dos veces.',
      approved: 'Ya pagó hoy: {{amount}} ({{method}}, {{time}}).',
    },
    unusual: '{{amount}} es mucho más de lo que debe. Lo que sobre queda como saldo a favor.',
    askTitle: '¿Registrarlo de todos modos?',
    askConfirm: 'Registrar {{amount}}',
    recorded: 'Registrado para {{name}}',
    giveChange: 'Cambio: {{amount}}',
    openPayment: 'Abrir el pago',
  },
  print: {
    a4: 'Imprimir A4',
    roll: 'Imprimir 80 mm',
    failed: 'No se pudo imprimir el recibo. Descárgalo e imprime el archivo.',
    message:
      'Hola, {{name}}. {{provider}} recibió tu pago de {{amount}}. Gracias. Tu recibo es el {{number}} y puedes comprobarlo aquí: {{link}}',
  },
  split: {
    title: 'Repartir entre clientes',
    effect: 'Cada cliente recibe su propio recibo por su parte de los {{amount}}.',
    approve: 'Aprobar {{amount}} en partes',
    add: 'Pagar también por otro cliente',
    other: 'Otro cliente',
    partOf: 'Parte de {{name}}',
    standing: '{{code}} · saldo {{balance}}',
    remove: 'Quitar a {{name}}',
    reconnect: 'Reconectar también a {{name}}',
    left: 'Parte de {{name}}',
    nothingLeft: 'Las otras partes no dejan nada para {{name}}.',
  },
  related: {
    part: '{{amount}} del mismo pago',
    moved_from: 'Se movió aquí desde este cliente',
    moved_to: 'Se movió a este cliente',
  },
  move: {
    title: 'Mover a otro cliente',
    effect:
      'Se le retiran {{amount}} a {{name}} y su recibo queda anulado. El cliente correcto recibe uno nuevo.',
    right: 'El cliente correcto',
    choose: 'Elige al cliente correcto.',
    other: 'Elegir a otra persona',
    usualReason: 'Registrado para el cliente equivocado',
    reasonHint: 'Lo ve el cliente que pierde el pago.',
    submit: 'Mover {{amount}}',
    done: 'Movido a {{name}}',
  },
  reverse: {
    card: '¿Algo está mal?',
    open: 'Revertir pago',
    title: '¿Revertir este pago?',
    effect:
      'Se le retiran {{amount}} a {{name}}: las facturas que pagó se reabren y su recibo queda anulado. El cliente verá el motivo. No se puede deshacer.',
    onlyThisPart:
      'Los otros clientes conservan su parte de este pago hasta que también se revierta.',
    notARefund: 'No se devuelve dinero a la tarjeta.',
    submit: 'Revertir {{amount}}',
    done: 'Pago revertido',
    ask: 'Solo un propietario puede revertir o mover un pago. Pídeselo a {{names}}.',
    askAnOwner: 'Solo un propietario puede revertir o mover un pago.',
  },
} satisfies typeof en;
