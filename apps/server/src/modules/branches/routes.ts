import {
  branchChoicesSchema,
  branchCreateRequest,
  branchEditRequest,
  branchSchema,
  idParams,
  pageOf,
  pageQuery,
} from '@portal/contract';
import { inScope } from '../caller';
import { fetchPage } from '../paging';
import { type Route, route } from '../route';
import { branchChoices } from './choices';
import { createBranch } from './create-branch';
import { editBranch } from './edit-branch';
import { presentBranch } from './queries';

export const branchRoutes: Route[] = [
  route({
    method: 'GET',
    url: '/branches',
    summary: "List the branches in the caller's scope",
    access: 'staff',
    query: pageQuery,
    returns: pageOf(branchSchema),
    handle: ({ ctx, caller, query }) =>
      fetchPage(
        ctx.db.selectFrom('branches').selectAll().where(inScope(caller.scope, 'id')),
        { table: 'branches', by: 'name', direction: 'asc' },
        query,
        row => presentBranch(row, ctx.clock.now()),
      ),
  }),
  route({
    method: 'GET',
    url: '/branch-choices',
    summary: 'List the currencies and time zones that a branch can have',
    access: 'owner',
    returns: branchChoicesSchema,
    handle: async ({ reader }) => branchChoices(reader.language),
  }),
  route({
    method: 'POST',
    url: '/branches',
    summary: 'Create a branch',
    access: 'owner',
    body: branchCreateRequest,
    returns: branchSchema,
    handle: ({ ctx, caller, body }) => createBranch(ctx, caller, body),
  }),
  route({
    method: 'PATCH',
    url: '/branches/:id',
    summary: 'Edit or deactivate a branch',
    access: 'owner',
    params: idParams,
    body: branchEditRequest,
    returns: branchSchema,
    handle: ({ ctx, caller, params, body }) => editBranch(ctx, caller, params.id, body),
  }),
];
