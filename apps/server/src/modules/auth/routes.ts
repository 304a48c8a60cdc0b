import {
  accountSchema,
  changePasswordRequest,
  changePinRequest,
  customerSignInRequest,
  doneSchema,
  idParams,
  oneTimePinSchema,
  setupRequest,
  signInSchema,
  staffSignInRequest,
} from '@portal/contract';
import { DONE, type Route, route } from '../route';
import { changePassword } from './change-password';
import { changePin } from './change-pin';
import { reissuePin, resetPin } from './reset-pin';
import { setUp } from './set-up';
import { signInCustomer } from './sign-in-customer';
import { signInStaff } from './sign-in-staff';
import { visitorOf } from './visitor';

export const authRoutes: Route[] = [
  route({
    method: 'POST',
    url: '/setup',
    summary: 'Create the first owner with the one-use set-up token',
    access: 'public',
    body: setupRequest,
    returns: signInSchema,
    handle: ({ ctx, body }) => setUp(ctx, body),
  }),
  route({
    method: 'POST',
    url: '/auth/customer',
    summary: 'Sign in with a customer code and PIN, for 30 days',
    access: 'public',
    body: customerSignInRequest,
    returns: signInSchema,
    handle: ({ ctx, body, request }) => signInCustomer(ctx, body, visitorOf(request)),
  }),
  route({
    method: 'POST',
    url: '/auth/staff',
    summary: 'Sign in with a username and password, for 12 hours',
    access: 'public',
    body: staffSignInRequest,
    returns: signInSchema,
    handle: ({ ctx, body, request }) => signInStaff(ctx, body, visitorOf(request)),
  }),
  route({
    method: 'POST',
    url: '/auth/pin',
    summary: "Change the caller's PIN and end their other sign-ins",
    access: 'anyCustomer',
    body: changePinRequest,
    returns: doneSchema,
    retry: 'repeat',
    handle: ({ ctx, caller, body }) => changePin(ctx, caller, body).then(() => DONE),
  }),
  route({
    method: 'POST',
    url: '/customers/:id/reset-pin',
    summary: "Issue a new one-time PIN, lift the lock and end the customer's sign-ins",
    access: 'staff',
    params: idParams,
    returns: oneTimePinSchema,
    handle: ({ ctx, caller, params }) => resetPin(ctx, caller, params.id),
    reissue: ({ ctx, caller, params }) => reissuePin(ctx, caller, params.id),
  }),
  route({
    method: 'POST',
    url: '/auth/password',
    summary: "Change the caller's password and end their other sign-ins",
    access: 'staff',
    body: changePasswordRequest,
    returns: doneSchema,
    retry: 'repeat',
    handle: ({ ctx, caller, body }) => changePassword(ctx, caller, body).then(() => DONE),
  }),
  route({
    method: 'POST',
    url: '/auth/sign-out',
    summary: 'End this sign-in',
    access: 'anyToken',
    returns: doneSchema,
    retry: 'repeat',
    async handle({ ctx, caller }) {
      await ctx.db.deleteFrom('sessions').where('tokenHash', '=', caller.tokenHash).execute();
      return DONE;
    },
  }),
  route({
    method: 'GET',
    url: '/me',
    summary: "Read the caller's name and role",
    access: 'signedIn',
    returns: accountSchema,
    handle: async ({ caller: { id, name, role } }) => ({ id, name, role }),
  }),
];
