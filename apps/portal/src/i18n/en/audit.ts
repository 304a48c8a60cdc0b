import billing from './audit/billing';
import cards from './audit/cards';
import core from './audit/core';
import counter from './audit/counter';
import operations from './audit/operations';
import records from './audit/records';
import service from './audit/service';
import statements from './audit/statements';

export default {
  none: 'Nothing has been done yet',
  server: 'The server',
  yes: 'Yes',
  no: 'No',
  blank: '(empty)',
  bulk: '{{count}} at once',
  partOfBulk: 'One of {{count}} done at once',
  showBulk: 'Show all {{count}}',
  showAll: 'Back to the whole log',
  person: 'Person',
  anyone: 'Anyone',
  day: 'Day',
  findCustomer: 'Search for a customer',
  clear: 'Clear filters',
  noMatch: 'No entry matches',
  noMatchHint: 'Try another person, day or customer.',
  /** Each is an `AuditArea`. */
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
};
