import { z } from 'zod';
import {
  currencyFields,
  day,
  expected,
  id,
  instant,
  name,
  optionalLine,
  pageQuery,
} from '../schemas/fields';

const BRANCHES_PER_ACCOUNT = 200;

/** Statements and their deposits belong to an account. A branch can have several, and share them. */
export const bankAccountSchema = z.object({
  id: z.string(),
  name: z.string(),
  number: z.string().nullable(),
  ...currencyFields,
  /** Those in the caller's scope. */
  branchIds: z.array(z.string()),
  /** More than one branch uses it. */
  shared: z.boolean(),
  active: z.boolean(),
});
export type BankAccount = z.output<typeof bankAccountSchema>;

export const bankAccountCreateRequest = z.object({
  name,
  number: optionalLine,
  branchIds: z.array(id).min(1).max(BRANCHES_PER_ACCOUNT),
});
export type BankAccountCreateRequest = z.output<typeof bankAccountCreateRequest>;

export const bankAccountEditRequest = bankAccountCreateRequest
  .extend({ active: z.boolean(), expected })
  .partial();
export type BankAccountEditRequest = z.output<typeof bankAccountEditRequest>;

/**
 * `returned`: the bank took back a deposit whose payment stands. `unknown_return`: it took money
 * back without saying which deposit. `credited_twice`: one line paid a customer in two branches.
 */
export const bankAlertKind = z.enum(['returned', 'unknown_return', 'credited_twice']);
export type BankAlertKind = z.output<typeof bankAlertKind>;

export const bankAlertSchema = z.object({
  id: z.string(),
  kind: bankAlertKind,
  /** The bank's line. */
  day,
  amount: z.int(),
  text: z.string(),
  ...currencyFields,
  payments: z.array(z.object({ id: z.string(), customerName: z.string() })),
  createdAt: instant,
});
export type BankAlert = z.output<typeof bankAlertSchema>;

export const bankAlertQuery = pageQuery.extend({ branchId: id.optional() });
