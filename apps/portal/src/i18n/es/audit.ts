import type en from '../en/audit';
import billing from './audit/billing';
import cards from './audit/cards';
import core from './audit/core';
import counter from './audit/counter';
import operations from './audit/operations';
import records from './audit/records';
import service from './audit/service';
import statements from './audit/statements';

/** Model-translated. */
export default {
  none: 'Aún no se ha hecho nada',
  server: 'El servidor',
  yes: 'Sí',
  no: 'No',
  blank: '(vacío)',
  bulk: '{{count}} a la vez',
  partOfBulk: 'Uno de {{count}} hechos a la vez',
  showBulk: 'Ver los {{count}}',
  showAll: 'Volver a todo el registro',
  person: 'Persona',
  anyone: 'Cualquiera',
  day: 'Día',
  findCustomer: 'Buscar un cliente',
  clear: 'Quitar filtros',
  noMatch: 'Ninguna entrada coincide',
  noMatchHint: 'Prueba con otra persona, otro día u otro cliente.',
  areas: {
    billing,
    cards,
    core,
    operations,
    counter,
    records,
    service,
    statements,
  },
} satisfies typeof en;
