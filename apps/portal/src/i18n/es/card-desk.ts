import type en from '../en/card-desk';

export default {
  alerts: {
    none: 'No hay alertas de tarjeta',
    noneHint:
      'Aquí aparecerán los pagos con tarjeta que no coincidan con los registros del procesador.',
    expected: 'Solicitado',
    payment: 'Pago',
    raised: 'Fecha de la alerta',
    openPayment: 'Abrir pago',
    resolve: 'Resolver',
    resolveTitle: 'Resolver esta alerta',
    resolveEffect:
      'Revisa primero el panel del procesador. Resolver no mueve dinero: un pago que siga en proceso queda fallido y sus facturas pueden pagarse de nuevo.',
    ownerOnly: 'Solo un propietario puede hacerlo. Pídele que abra Alertas de tarjeta.',
    noReversal:
      'Revertir el pago no recuperaría este importe. Emite una factura por él y luego resuelve esta alerta.',
    reverse: 'Revertir {{amount}}',
    reported: {
      took: 'Cobrado por el procesador',
      chargeback: 'Retirado',
      outside_refund: 'Reembolsado',
      refund_unknown: 'Reembolso',
    },
    kind: {
      amount_mismatch: 'El procesador cobró otro importe',
      unknown_reference: 'Un cobro que este portal no inició',
      unconfirmed: 'Sin respuesta final del procesador',
      late_capture: 'Un cobro tardío o repetido',
      capture_reused: 'Un cobro con el identificador de otro pago',
      chargeback: 'Contracargo',
      outside_refund: 'Reembolsado en el procesador',
      refund_unknown: 'Un reembolso sin resultado',
    },
    advice: {
      amount_mismatch: 'El pago no se aprobó. Busca el cobro en el procesador y reembólsalo allí.',
      unknown_reference: 'No se abonó a ningún cliente. Busca la referencia en el procesador.',
      unconfirmed: 'El pago sigue en proceso. Comprueba en el procesador si se cobró a la tarjeta.',
      late_capture:
        'Se registró como un nuevo pago aprobado. Lo que no pagó queda como saldo a favor y se puede reembolsar.',
      capture_reused:
        'No se abonó al cliente. Si el procesador muestra este cobro, resuelve esta alerta y registra el dinero como pago por terminal. Avisa a quien administra el servidor: el adaptador debe dar a cada cobro su propio identificador.',
      chargeback: 'El banco de la tarjeta retiró este dinero, pero aquí sigue contando.',
      outside_refund: 'Este dinero volvió a la tarjeta, pero aquí sigue contando.',
      refund_unknown: 'No se enviará de nuevo. Búscalo en el procesador e indica si se hizo.',
    },
  },
  refunds: {
    title: 'Reembolsos',
    send: 'Reembolsar a la tarjeta',
    sendAmount: 'Reembolsar {{amount}}',
    sendEffect:
      'El procesador lo devuelve a la tarjeta del cliente y se descuenta de su saldo a favor. No se puede deshacer.',
    record: 'Registrar un reembolso',
    recordAmount: 'Registrar reembolso de {{amount}}',
    recordEffect:
      'Para un reembolso que ya se hizo en el procesador. No envía dinero: solo descuenta el importe del saldo a favor del cliente.',
    most: 'Como máximo {{amount}}',
    noCredit:
      'Un reembolso sale del saldo a favor, y este cliente no tiene. Anula la factura o da un abono primero.',
    askOwner: 'Solo un propietario puede enviar un reembolso a la tarjeta.',
    byHand: 'El portal no puede pedir reembolsos a este procesador. Hazlo allí y regístralo aquí.',
    lateReason: 'Cobro repetido',
    settle: 'Indicar qué pasó',
    settleTitle: '¿Se hizo este reembolso de {{amount}}?',
    settleEffect: 'Responde según los registros del procesador.',
    made: 'Sí, llegó a la tarjeta',
    notMade: 'No, devolver el saldo a favor',
    takeBack: 'Anular',
    takeBackTitle: 'Anular este reembolso de {{amount}}',
    takeBackEffect:
      'Para un reembolso registrado por error. El importe vuelve a ser saldo a favor del cliente.',
    status: {
      unknown: 'Desconocido',
      pending: 'Pendiente',
      refunded: 'Reembolsado',
      recorded: 'Registrado',
      not_made: 'No se hizo',
    },
    outcome: {
      unknown:
        'El procesador no respondió. Puede que el reembolso se haya hecho, así que no se enviará de nuevo.',
      pending: 'El procesador aceptó el reembolso y lo hará más tarde.',
      refunded: 'Se hizo el reembolso.',
      recorded: 'Se registró el reembolso.',
    },
    refused: 'No se movió dinero. El procesador rechazó el reembolso: {{reason}}',
  },
  standIn: {
    title: 'Pruébalo en el entorno de prueba',
    hint: 'Haz que el procesador de prueba haga lo que a veces hace uno real. Un reembolso de 402 unidades menores se rechaza, y uno de 408 no obtiene respuesta.',
    late_charge: 'Cobrar de nuevo',
    reused_capture: 'Pagar con un identificador repetido',
    chargeback: 'Contracargo',
    refund: 'Reembolsar en el procesador',
    done: 'Listo. Mira las alertas de tarjeta en el panel.',
  },
  readiness: {
    checking: 'Probando el procesador de tarjetas…',
    retry: 'No se pudo probar el procesador de tarjetas. Reintentar',
    works: 'Aquí las tarjetas funcionan: {{name}} responde.',
    off: '{{name}} responde. Activa esto para ofrecer tarjetas en esta sucursal.',
    untested:
      '{{name}} está conectado, pero su adaptador no puede probar las claves. Haz un pago pequeño para asegurarte.',
    standIn: 'Las tarjetas van al procesador de prueba de este entorno. No se mueve dinero real.',
    byHand: 'Los reembolsos se hacen en el procesador y se registran aquí.',
    problem: {
      no_adapter:
        'Los clientes aún no pueden pagar con tarjeta, elijas lo que elijas aquí: el servidor no tiene procesador de tarjetas. Quien lo administra conecta uno con el ajuste CARD_PROCESSOR.',
      no_answer:
        'Los pagos con tarjeta fallarán: {{name}} rechazó una llamada de prueba o no respondió. Quien administra el servidor debe revisar sus claves ({{detail}}).',
      currency: 'Aquí no se ofrecen tarjetas: {{name}} solo acepta {{detail}}.',
      address:
        '{{name}} necesita una dirección https pública a la que enviar a los pagadores y las confirmaciones, y el portal tiene {{detail}}. Cámbiala en Más, en los datos del proveedor.',
    },
  },
} satisfies typeof en;
