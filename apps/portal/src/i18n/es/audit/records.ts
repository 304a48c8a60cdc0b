import type en from '../../en/audit/records';

/** Model-translated. */
export default {
  action: { customer_note: 'Añadió una nota', customer_remove_note: 'Quitó una nota' },
  field: {
    note: 'Nota',
    address: 'Dirección',
    sector: 'Sector',
    idNumber: 'Documento de identidad',
    routerUser: 'Usuario del router',
    debtSince: 'Deuda desde',
  },
} satisfies typeof en;
