import type en from '../en/card';

export default {
  see: 'Ver el pago',
  withBank: 'Tu tarjeta ya está en manos del banco, así que este pago ya no se puede cancelar.',
  started: 'Tu pago con tarjeta de {{amount}} sigue en proceso. Espera antes de volver a pagar.',
  outdated:
    'Sus facturas se pagaron o anularon de otra forma, así que lo cancelamos. No se cobró nada.',
  tooLate: 'El cobro a tu tarjeta se hizo antes de que la cancelación llegara al procesador.',
  credit: 'Tu saldo a favor',
  covered: 'Tu saldo a favor lo cubre',
  nothing: 'No hay nada que pagar.',
  refund: {
    made: 'Se reembolsaron {{amount}} a tu tarjeta el {{day}}. Tu banco puede tardar unos días en mostrarlo.',
    underWay: 'Hay un reembolso de {{amount}} a tu tarjeta en curso.',
  },
  payer: {
    title: 'Tus datos',
    why: 'El procesador de pagos los pide. Solo se usan para tus pagos con tarjeta.',
    add: 'Añadir tus datos',
    change: 'Cambiar tus datos',
    save: 'Guardar',
    name: 'Nombre',
    email: 'Correo electrónico',
    phone: 'Teléfono',
    idNumber: 'Número de identificación',
  },
} satisfies typeof en;
