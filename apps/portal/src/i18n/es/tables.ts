import type en from '../en/tables';

/** Model-translated. */
export default {
  statements: { title: 'Extractos bancarios' },
  import: { title: 'Importar clientes' },
} satisfies typeof en;
