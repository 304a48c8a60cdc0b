import { z } from 'zod';
import { named } from '../problems';
import { currencyFields, line, name, optionalLine, phone, expected } from './fields';

/** How customers reach and pay a branch. */
export const branchContactFields = {
  name: z.string(),
  phone: z.string().nullable(),
  bankName: z.string().nullable(),
  bankAccount: z.string().nullable(),
  bankHolder: z.string().nullable(),
};

export const branchSchema = z.object({
  id: z.string(),
  ...branchContactFields,
  ...currencyFields,
  timezone: z.string(),
  utcOffsetMinutes: z.int(),
  cardEnabled: z.boolean(),
  active: z.boolean(),
  legalName: z.string().nullable(),
  taxId: z.string().nullable(),
});
export type Branch = z.output<typeof branchSchema>;

const editable = {
  name,
  currency: z
    .string()
    .trim()
    .toUpperCase()
    .regex(/^[A-Z]{3}$/, named('currencyUnknown')),
  timezone: line(60).min(1),
  cardEnabled: z.boolean(),
  phone,
  legalName: optionalLine,
  taxId: optionalLine,
  bankName: optionalLine,
  bankAccount: optionalLine,
  bankHolder: optionalLine,
};

export const branchCreateRequest = z.object({
  ...editable,
  cardEnabled: z.boolean().default(false),
});
export type BranchCreateRequest = z.input<typeof branchCreateRequest>;

export const branchEditRequest = z.object({ ...editable, active: z.boolean(), expected }).partial();
export type BranchEditRequest = z.input<typeof branchEditRequest>;

/** `GET /branch-choices`: listed by the server, since Hermes cannot list or name either. */
export const branchChoicesSchema = z.object({
  currencies: z.array(z.object({ code: z.string(), name: z.string() })),
  timezones: z.array(z.object({ id: z.string(), name: z.string() })),
});
export type BranchChoices = z.output<typeof branchChoicesSchema>;
