import type en from '../en/cards';

export default {
  unavailable: 'El pago con tarjeta no está disponible. Registra una transferencia.',
  inProgress:
    'Hay un pago con tarjeta en proceso para una de estas facturas. Termínalo o cancélalo primero.',
  processorDown:
    'El procesador de tarjetas no responde. Vuelve a intentarlo o registra una transferencia.',
  badSignature: 'El aviso no está firmado por el procesador de tarjetas.',
  onlyCardsCancel: 'Solo se puede cancelar un pago con tarjeta.',
  alertResolved: 'Esta alerta ya está resuelta.',
  notRefundable: 'Solo se puede reembolsar un pago con tarjeta aprobado y no revertido.',
  refundByHand:
    'El portal no puede pedir reembolsos a este procesador. Hazlo en el procesador y luego regístralo aquí.',
  settleRefundFirst:
    'Un reembolso de este pago aún no tiene resultado. Búscalo en el procesador y pide a un propietario que indique si se hizo.',
  refundedMeanwhile:
    'Los reembolsos de este pago cambiaron mientras tanto. Revísalos antes de hacer otro.',
  refundDecided: 'Ya se conoce el resultado de este reembolso.',
  refused: 'El procesador de tarjetas lo rechazó.',
  entry: { title: 'Abriendo la página de pago con tarjeta', go: 'Continuar' },
  sheet: {
    title: 'Pagar con tarjeta',
    warning: 'Este es un pago de prueba. No se pide una tarjeta real ni se mueve dinero.',
    choose: 'Elige una tarjeta de prueba',
    approve: 'Aprobar',
    failingHint: 'Este monto de prueba siempre falla, por falta de fondos.',
    decline: 'Rechazar',
    cancel: 'Cancelar',
    closed: 'Este pago ya está cerrado.',
    back: 'Ver el pago',
  },
} satisfies typeof en;
