import type { Kysely, Transaction } from 'kysely';
import type { BranchTables } from './tables/branches';
import type { CardTables } from './tables/cards';
import type { CustomerTables } from './tables/customers';
import type { Flag } from './tables/flag';
import type { InstallationTables } from './tables/installation';
import type { InvoiceTables } from './tables/invoices';
import type { LedgerTables } from './tables/ledger';
import type { NotificationTables } from './tables/notifications';
import type { PaymentTables } from './tables/payments';
import type { ProofTables } from './tables/proofs';
import type { ServiceTables } from './tables/service';
import type { StatementTables } from './tables/statements';

export interface Tables
  extends
    InstallationTables,
    BranchTables,
    CustomerTables,
    InvoiceTables,
    PaymentTables,
    NotificationTables,
    LedgerTables,
    ServiceTables,
    ProofTables,
    CardTables,
    StatementTables {}

export type Engine = 'sqlite' | 'postgres';

/** The database, or a transaction on it. Inside a transaction, use only the transaction. */
export type Db = Kysely<Tables>;
export type Trx = Transaction<Tables>;

export function flag(value: boolean): Flag;
export function flag(value: boolean | undefined): Flag | undefined;
export function flag(value: boolean | undefined): Flag | undefined {
  if (value === undefined) return undefined;
  return value ? 1 : 0;
}
