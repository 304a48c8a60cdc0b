import type { CustomerRow } from '../../db/tables/core';
import { fold } from '../../fold';

export function searchTextOf({
  name,
  code,
  legacyNumber,
}: Pick<CustomerRow, 'name' | 'code' | 'legacyNumber'>): string {
  return fold(`${name} ${code} ${legacyNumber ?? ''}`);
}
