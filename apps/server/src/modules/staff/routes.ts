import {
  doneSchema,
  idParams,
  pageOf,
  pageQuery,
  passwordResetRequest,
  staffCreateRequest,
  staffEditRequest,
  staffSchema,
} from '@portal/contract';
import { resetPassword } from '../auth/reset-password';
import { DONE, type Route, route } from '../route';
import { createStaff } from './create-staff';
import { editStaff } from './edit-staff';
import { listStaff } from './queries';

export const staffRoutes: Route[] = [
  route({
    method: 'GET',
    url: '/staff',
    summary: 'List staff accounts',
    access: 'owner',
    query: pageQuery,
    returns: pageOf(staffSchema),
    handle: ({ ctx, query }) => listStaff(ctx.db, query),
  }),
  route({
    method: 'POST',
    url: '/staff',
    summary: 'Create a staff account',
    access: 'owner',
    body: staffCreateRequest,
    returns: staffSchema,
    handle: ({ ctx, caller, body }) => createStaff(ctx, caller, body),
  }),
  route({
    method: 'PATCH',
    url: '/staff/:id',
    summary: 'Edit or deactivate a staff account',
    access: 'owner',
    params: idParams,
    body: staffEditRequest,
    returns: staffSchema,
    handle: ({ ctx, caller, params, body }) => editStaff(ctx, caller, params.id, body),
  }),
  route({
    method: 'POST',
    url: '/staff/:id/reset-password',
    summary: "Set an account's password and end its sign-ins",
    access: 'owner',
    params: idParams,
    body: passwordResetRequest,
    returns: doneSchema,
    handle: ({ ctx, caller, params, body }) =>
      resetPassword(ctx, caller, params.id, body.password).then(() => DONE),
  }),
];
