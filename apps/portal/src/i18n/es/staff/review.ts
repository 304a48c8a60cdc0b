import type en from '../../en/staff/review';

/** Model-translated. */
export default {
  review: {
    title: 'Revisión',
    none: 'Nada por revisar',
    noneHint: 'Las transferencias aparecen aquí cuando los clientes las registran.',
    justIn: 'Recién llegada',
    waiting: {
      minutes: 'Espera {{time}} min',
      hours: 'Espera {{time}} h',
      days: 'Espera {{time}} días',
    },
    possibleDuplicate: 'posible duplicado',
    match: {
      exact_one: 'Coincide con la factura',
      exact_other: 'Coincide con las facturas',
      under_one: '{{amount}} menos que la factura',
      under_other: '{{amount}} menos que las facturas',
      over_one: '{{amount}} más que la factura',
      over_other: '{{amount}} más que las facturas',
      none: 'No indica ninguna factura por pagar',
    },

    balanceAfter: 'Saldo tras aprobar',
    activate: 'Activar también el servicio',
    reconnectionBill:
      'Reconectar factura {{amount}} más, por los días hasta el próximo vencimiento.',
    approve: 'Aprobar',
    reject: 'Rechazar',
    approved: 'Aprobado: {{amount}} de {{name}}',
    rejected: 'Rechazado: {{amount}} de {{name}}',
    typing: 'Parecía texto escrito, así que no se aprobó la transferencia de {{name}}.',
    failed: 'No se confirmó la aprobación de {{amount}} de {{name}}. {{why}} Abrirla',
    noReply: 'El servidor no respondió.',
    failedBriefly: 'Falló una aprobación: {{name}}. Está en Revisión.',
    already: {
      approved: '{{name}} ya aprobó este pago.',
      rejected: '{{name}} ya rechazó este pago.',
    },
    notWaiting: 'Este pago no está pendiente de revisión.',
    next: 'Pasar al siguiente',
    openCustomer: 'Abrir cliente',
    statements: 'Cotejar con el banco',
    keys: 'Atajos de teclado',
    keysHint: 'J siguiente, K anterior, S servicio',
  },
  reject: {
    title: 'Rechazar esta transferencia',
    hint: 'El cliente verá el motivo. Al elegir uno se rechaza de inmediato.',
    own: 'Otro motivo',
    byNumber: 'O escribe el número de un motivo de arriba y pulsa Intro.',
    common: {
      notReceived: 'El dinero no ha llegado a nuestra cuenta.',
      unreadable: 'La foto del comprobante no se puede leer.',
      duplicate: 'Esta transferencia ya estaba registrada.',
      mismatch: 'El comprobante no coincide con los datos indicados.',
    },
  },
  adjust: {
    open: 'Otro importe',
    title: 'Aprobar otro importe',
    received: 'Importe recibido',
    reasonHint: 'El cliente verá ambos importes y este motivo.',
    same: 'Es el mismo importe declarado. Cancela y aprueba como siempre.',
    approve: 'Aprobar {{amount}}',
    above:
      '{{amount}} es más que los {{claimed}} que declaró el cliente. ¿El banco muestra {{amount}}?',
    confirm: 'Sí, aprobar {{amount}}',
  },
  photo: {
    label: 'Foto del comprobante',
    seeFirst: 'Ver la foto para aprobar',
    enlarge: 'Ver la foto en pantalla completa',
    failed: 'No se pudo cargar la foto',
  },
} satisfies typeof en;
