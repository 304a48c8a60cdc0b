import { z } from 'zod';
import { password, staffRole, username } from './auth';
import { id, name, expected } from './fields';

export const staffSchema = z.object({
  id: z.string(),
  /** The username. */
  signInSubject: z.string(),
  displayName: z.string(),
  role: staffRole,
  branchIds: z.array(z.string()),
  active: z.boolean(),
});
export type Staff = z.output<typeof staffSchema>;

const branchIds = z.array(id).max(200);

export const staffCreateRequest = z.object({
  username,
  password,
  displayName: name,
  role: staffRole,
  branchIds: branchIds.default([]),
});
export type StaffCreateRequest = z.input<typeof staffCreateRequest>;

export const staffEditRequest = z
  .object({ displayName: name, role: staffRole, branchIds, active: z.boolean(), expected })
  .partial();
export type StaffEditRequest = z.input<typeof staffEditRequest>;

export const passwordResetRequest = z.object({ password });
export type PasswordResetRequest = z.input<typeof passwordResetRequest>;
