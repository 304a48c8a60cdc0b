import { insertMany } from '../../db/insert-many';
import type { CustomerRow } from '../../db/tables/customers';
import type { Trx } from '../../db/types';
import { fold } from '../../fold';
import { type Searchable, searchWordsOf, termsOf } from '../../search-terms';

export function searchColumnsOf(
  customer: Searchable,
): Pick<CustomerRow, 'searchText' | 'searchWords'> {
  const { name, code, legacyNumber } = customer;
  return {
    searchText: fold(`${name} ${code} ${legacyNumber ?? ''}`),
    searchWords: searchWordsOf(customer),
  };
}

/** Brings the index in step with a customer's `searchWords`, which were `earlierWords` before. */
export async function indexCustomer(
  trx: Trx,
  { id: customerId, searchWords }: Pick<CustomerRow, 'id' | 'searchWords'>,
  earlierWords = '',
): Promise<void> {
  const [had, has] = [termsOf(earlierWords), termsOf(searchWords)];
  const gone = [...had].filter(term => !has.has(term));
  const added = [...has].filter(term => !had.has(term));
  if (gone.length > 0) {
    await trx
      .deleteFrom('search_terms')
      .where('customerId', '=', customerId)
      .where('term', 'in', gone)
      .execute();
  }
  await insertMany(
    trx,
    'search_terms',
    added.map(term => ({ term, customerId })),
  );
}
