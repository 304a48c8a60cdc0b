import type en from '../../en/audit/cards';

export default {
  action: {
    card_refund_send: 'Envió un reembolso a una tarjeta',
    card_refund_record: 'Registró un reembolso hecho en el procesador',
    card_refund_confirm: 'Confirmó que se hizo un reembolso a una tarjeta',
    card_refund_cancel: 'Indicó que no se hizo un reembolso a una tarjeta',
  },
} satisfies typeof en;
