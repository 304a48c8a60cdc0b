import type en from '../en/home';

/** Model-translated. */
export default {
  title: 'Inicio',
  payNow: 'Pagar ahora',
  recordTransfer: 'Registrar transferencia',
} satisfies typeof en;
