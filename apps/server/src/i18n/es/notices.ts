import type en from '../en/notices';

export default {
  status: {
    active: ['Servicio activo', 'Tu servicio de internet ya está activo.'],
    suspended: ['Servicio suspendido', 'Tu servicio de internet ha sido suspendido.'],
    cut_off: ['Servicio cortado', 'Tu servicio de internet ha sido cortado.'],
  },
  approved: (amount, claim) => [
    'Pago aprobado',
    `Recibimos ${amount}.${claim && ` Habías registrado ${claim}.`} Tu recibo está listo.`,
  ],
  approved_part: amount => [
    'Pago aprobado',
    `Tu cuenta recibió ${amount} de un pago para varias cuentas. Tu recibo está listo.`,
  ],
  receipt_replaced: amount => [
    'Recibo reemplazado',
    `Tu pago de ${amount} tiene un recibo nuevo. El anterior ya no es válido.`,
  ],
  rejected: amount => [
    'Pago rechazado',
    `Tu transferencia de ${amount} fue rechazada. Ábrela para ver el motivo.`,
  ],
  reversed: amount => [
    'Pago revertido',
    `Tu pago de ${amount} fue revertido. Ábrelo para ver el motivo.`,
  ],
  invoice: (number, amount, due) => [
    'Nueva factura',
    `La factura ${number} de ${amount} vence el ${due}.`,
  ],
  invoicePartPaid: (number, amount, left, due) => [
    'Nueva factura',
    `La factura ${number} de ${amount} se pagó en parte con tu saldo a favor. Quedan ${left}, que vencen el ${due}.`,
  ],
  invoicePaid: (number, amount) => [
    'Nueva factura',
    `La factura ${number} de ${amount} se pagó con tu saldo a favor.`,
  ],
  invoiceVoided: (number, amount) => [
    'Factura anulada',
    `La factura ${number} de ${amount} fue anulada. Lo que hayas pagado de ella es saldo a tu favor.`,
  ],
  credit: amount => ['Saldo a favor', `Abonamos ${amount} a tu cuenta.`],
  credit_cancelled: amount => [
    'Abono cancelado',
    `Se canceló un abono de ${amount}. Ábrelo para ver el motivo.`,
  ],
  refund: amount => ['Reembolso', `Te devolvimos ${amount} de tu saldo a favor.`],
  refund_cancelled: amount => [
    'Reembolso cancelado',
    `Se canceló un reembolso de ${amount}, que vuelve a ser saldo a tu favor.`,
  ],
  price: amount => ['Nuevo precio mensual', `Tu servicio ahora cuesta ${amount} al mes.`],
  reminder: (amount, due) => ['Recordatorio de pago', `Tu pago de ${amount} vence el ${due}.`],
  balanceReminder: (amount, due) => [
    'Recordatorio de pago',
    `Debes ${amount}. Tu próximo pago vence el ${due}.`,
  ],
  late: amount => `Ya tienes ${amount} en mora.`,
  overdue: (amount, due) => [
    'Pago vencido',
    `Tienes ${amount} en mora desde el ${due}. Paga para conservar tu servicio.`,
  ],
  underReview: 'Tu transferencia está en revisión.',
  payToReconnect: amount => `Paga ${amount} para que te reconectemos.`,
  onRequest: 'Se hizo a petición tuya.',
  outage: {
    planned: 'Trabajos programados',
    began: 'Avería en tu zona',
    updated: 'Novedades de la avería',
    starts: time => `Inicio: ${time}`,
    ends: time => `Fin previsto: ${time}`,
    resolved: message => ['Servicio restablecido', `Ya terminó: ${message}`],
    called_off: message => ['Trabajos cancelados', `Ya no se hará: ${message}`],
  },
} satisfies typeof en;
