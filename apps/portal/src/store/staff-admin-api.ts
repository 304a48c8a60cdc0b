import type {
  Branch,
  BranchChoices,
  BranchCreateRequest,
  BranchEditRequest,
  ChangePasswordRequest,
  Page,
  PasswordResetRequest,
  Plan,
  PlanCreateRequest,
  PlanEditRequest,
  Portal,
  PortalEditRequest,
  Staff,
  StaffCreateRequest,
  StaffEditRequest,
} from '@portal/contract';
import { api, pagedQuery } from './api';
import { type About, type BranchFilter, patchIn, postTo, postToRecord } from './staff-requests';

export const adminApi = api.injectEndpoints({
  endpoints: build => ({
    branches: build.infiniteQuery<Page<Branch>, void, string>({
      ...pagedQuery('/branches'),
      providesTags: ['Branch'],
    }),
    branchChoices: build.query<BranchChoices, void>({
      query: () => ({ url: '/branch-choices', save: false }),
    }),
    createBranch: build.mutation<Branch, BranchCreateRequest>({
      query: postTo('/branches'),
      invalidatesTags: ['Branch', 'Dashboard'],
    }),
    editBranch: build.mutation<Branch, About<BranchEditRequest>>({
      query: patchIn('/branches'),
      invalidatesTags: ['Branch', 'Plan', 'Dashboard'],
    }),
    plans: build.infiniteQuery<Page<Plan>, BranchFilter, string>({
      ...pagedQuery('/plans'),
      providesTags: ['Plan'],
    }),
    createPlan: build.mutation<Plan, PlanCreateRequest>({
      query: postTo('/plans'),
      invalidatesTags: ['Plan'],
    }),
    editPlan: build.mutation<Plan, About<PlanEditRequest>>({
      query: patchIn('/plans'),
      invalidatesTags: ['Plan', 'Customer'],
    }),
    staffMembers: build.infiniteQuery<Page<Staff>, void, string>({
      ...pagedQuery('/staff'),
      providesTags: ['Staff'],
    }),
    createStaff: build.mutation<Staff, StaffCreateRequest>({
      query: postTo('/staff'),
      invalidatesTags: ['Staff'],
    }),
    editStaff: build.mutation<Staff, About<StaffEditRequest>>({
      query: patchIn('/staff'),
      invalidatesTags: ['Staff'],
    }),
    resetStaffPassword: build.mutation<unknown, About<PasswordResetRequest>>({
      query: postToRecord('/staff', 'reset-password'),
    }),
    changePassword: build.mutation<unknown, ChangePasswordRequest>({
      query: postTo('/auth/password'),
    }),
    editPortal: build.mutation<Portal, PortalEditRequest>({
      query: data => ({ url: '/portal', method: 'PATCH', data }),
      invalidatesTags: ['Portal'],
    }),
  }),
});
