import { z } from 'zod';
import { normalizeCode } from '../codes';
import type { Instant } from '../days';
import { LIMITS } from '../limits';
import { named } from '../problems';
import { instant, line, name } from './fields';

export const pin = z.string().regex(/^\d{4,6}$/, named('pinFormat'));
export const password = z.string().min(LIMITS.passwordMin).max(LIMITS.passwordMax);
export const username = line(60)
  .toLowerCase()
  .min(1)
  .regex(/^[a-z0-9._@-]*$/, named('usernameFormat'));

export const publicUrl = line(200)
  .overwrite(text => text.replace(/\/+$/, ''))
  .regex(
    /^https?:\/\/([a-z0-9]([a-z0-9.-]*[a-z0-9])?|\[[0-9a-f:]+\])(:\d{1,5})?$/i,
    named('urlFormat'),
  );

export const staffRole = z.enum(['owner', 'branch_admin']);
export type StaffRole = z.output<typeof staffRole>;

/** `GET /portal`: what the app needs before anyone signs in. */
export const portalSchema = z.object({
  providerName: z.string().nullable(),
  publicUrl: z.string().nullable(),
  sandbox: z.boolean(),
  needsSetup: z.boolean(),
  cardProcessorReady: z.boolean(),
  /** The provider's, as `#rrggbb`. */
  colour: z.string().nullable(),
  /** The path of the provider's logo, which changes with the picture. */
  logo: z.string().nullable(),
});
export type Portal = z.output<typeof portalSchema>;

export const brandColour = line(20)
  .toLowerCase()
  .overwrite(text => text.replace(/^#?/, '#').replace(/^#(.)(.)(.)$/, '#$1$1$2$2$3$3'))
  .regex(/^#[0-9a-f]{6}$/, named('colourFormat'));

export const portalEditRequest = z
  .object({ providerName: name, publicUrl, colour: brandColour.nullable() })
  .partial();
export type PortalEditRequest = z.input<typeof portalEditRequest>;

export const setupRequest = z.object({
  token: line(200).min(1),
  providerName: name,
  publicUrl,
  username,
  password,
  displayName: name,
});
export type SetupRequest = z.input<typeof setupRequest>;

export const accountSchema = z.object({
  id: z.string(),
  name: z.string(),
  role: z.enum(['customer', ...staffRole.options]),
});
export type Account = z.output<typeof accountSchema>;

/** The reply of both sign-ins and of set-up. */
export const signInSchema = z.object({
  token: z.string(),
  mustChangePin: z.boolean(),
  expiresAt: instant,
  account: accountSchema,
});
export type SignIn = z.output<typeof signInSchema>;

export const customerSignInRequest = z.object({
  code: z
    .string()
    .overwrite(normalizeCode)
    .regex(/^[A-Z0-9]{6,10}$/, named('codeFormat')),
  pin,
});
export type CustomerSignInRequest = z.input<typeof customerSignInRequest>;

export const staffSignInRequest = z.object({
  username: line(200).toLowerCase().min(1),
  password: z.string().min(1).max(LIMITS.passwordMax),
});
export type StaffSignInRequest = z.input<typeof staffSignInRequest>;

/** One repeated digit, or a straight run up or down. */
function isEasilyGuessed(digits: string): boolean {
  return /^(\d)\1+$/.test(digits) || '0123456789 9876543210'.includes(digits);
}

/** The `lockedUntil` of a lock that only a new PIN from staff lifts. */
export const LOCKED_UNTIL_RESET = '9999-12-31T00:00:00.000Z' as Instant;

export const changePinRequest = z.object({
  currentPin: pin,
  newPin: pin.refine(digits => !isEasilyGuessed(digits), named('pinTooSimple')),
});
export type ChangePinRequest = z.input<typeof changePinRequest>;

export const changePasswordRequest = z.object({
  currentPassword: z.string().min(1).max(LIMITS.passwordMax),
  newPassword: password,
});
export type ChangePasswordRequest = z.input<typeof changePasswordRequest>;
