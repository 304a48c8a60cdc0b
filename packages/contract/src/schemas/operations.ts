import { z } from 'zod';
import { id, instant } from './fields';

/** Why no invoice or receipt is being issued. */
export const issuingHold = z.enum(['clock_ahead', 'clock_behind', 'restored']);
export type IssuingHold = z.output<typeof issuingHold>;

export const backupTrouble = z.enum(['failed', 'problems', 'overdue']);
export type BackupTrouble = z.output<typeof backupTrouble>;

/** `GET /warnings`: what staff should hear of without asking. */
export const warningsSchema = z.object({
  hold: issuingHold.nullable(),
  /** Always null for a branch administrator. */
  backup: backupTrouble.nullable(),
  /** Those whom only a new PIN will let in, the latest first. */
  lockedOut: z.array(z.object({ id: z.string(), name: z.string() })),
});
export type Warnings = z.output<typeof warningsSchema>;

export const backupStatusSchema = z.object({
  state: z.enum(['on', 'off', 'sandbox']),
  folder: z.string(),
  kept: z.number().int(),
  nextAt: instant.nullable(),
  running: z.boolean(),
  lastGoodAt: instant.nullable(),
  /** With the machine's name, since any of several servers may have made it. */
  lastGoodPlace: z.string().nullable(),
  /** Why the last try made no backup. This and `problems` are written for the operator. */
  failure: z.string().nullable(),
  problemCount: z.number().int(),
  /** The first few records that failed the last check. */
  problems: z.array(z.string()),
  trouble: backupTrouble.nullable(),
});
export type BackupStatus = z.output<typeof backupStatusSchema>;

const lastNumber = z.number().int().min(0).max(999_999_999);

export const branchNumbersSchema = z.object({
  branchId: z.string(),
  name: z.string(),
  numberPrefix: z.string(),
  invoice: lastNumber,
  receipt: lastNumber,
});
export type BranchNumbers = z.output<typeof branchNumbersSchema>;

/** `GET /operations`. */
export const operationsSchema = z.object({
  serverTime: instant,
  jobsRanAt: instant.nullable(),
  hold: issuingHold.nullable(),
  /** The last number that each branch is known to have issued. */
  numbers: z.array(branchNumbersSchema),
  backup: backupStatusSchema,
});
export type Operations = z.output<typeof operationsSchema>;

/** `serverTime` is the one that the owner was shown. */
export const confirmDateRequest = z.object({ serverTime: instant });
export type ConfirmDateRequest = z.input<typeof confirmDateRequest>;

/** A branch that is left out lost nothing. */
export const resumeNumbersRequest = z.object({
  numbers: z.array(z.object({ branchId: id, invoice: lastNumber, receipt: lastNumber })).max(1000),
});
export type ResumeNumbersRequest = z.input<typeof resumeNumbersRequest>;
