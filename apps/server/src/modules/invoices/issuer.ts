import type { BranchRow } from '../../db/tables/branches';
import type { Db } from '../../db/types';
import { readInstallation } from '../installation/queries';

/** Who issued a document, as it stood on that day. */
export interface Issuer {
  provider: string;
  branch: string;
  legalName?: string;
  taxId?: string;
}

export async function issuerJson(db: Db, branch: BranchRow): Promise<string> {
  const { providerName } = await readInstallation(db);
  const issuer: Issuer = {
    provider: providerName ?? branch.name,
    branch: branch.name,
    legalName: branch.legalName || undefined,
    taxId: branch.taxId || undefined,
  };
  return JSON.stringify(issuer);
}

/** `N-001042` for an invoice and `N-R001042` for a receipt. */
export function documentNumber(
  branch: Pick<BranchRow, 'numberPrefix'>,
  kind: 'invoice' | 'receipt',
  sequence: number,
): string {
  return `${branch.numberPrefix}-${kind === 'receipt' ? 'R' : ''}${String(sequence).padStart(6, '0')}`;
}
