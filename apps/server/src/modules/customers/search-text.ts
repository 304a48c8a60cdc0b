import type { CustomerRow } from '../../db/tables/customers';
import { fold } from '../../fold';

export function searchTextOf({
  name,
  code,
  legacyNumber,
}: Pick<CustomerRow, 'name' | 'code' | 'legacyNumber'>): string {
  return fold(`${name} ${code} ${legacyNumber ?? ''}`);
}
