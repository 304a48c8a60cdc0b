import type {
  Account,
  ChangePinRequest,
  CustomerSignInRequest,
  SetupRequest,
  SignIn,
  StaffSignInRequest,
} from '@portal/contract';
import { api } from './api';
import { accountRead } from './session';
import { postTo } from './staff-requests';

export const authApi = api.injectEndpoints({
  endpoints: build => ({
    customerSignIn: build.mutation<SignIn, CustomerSignInRequest>({
      query: postTo('/auth/customer'),
    }),
    staffSignIn: build.mutation<SignIn, StaffSignInRequest>({ query: postTo('/auth/staff') }),
    me: build.query<Account, void>({
      query: () => ({ url: '/me', save: false }),
      providesTags: ['Staff'],
      async onQueryStarted(_arg, { dispatch, queryFulfilled }) {
        const reply = await queryFulfilled.catch(() => undefined);
        if (reply) dispatch(accountRead(reply.data));
      },
    }),
    setUp: build.mutation<SignIn, SetupRequest>({ query: postTo('/setup') }),
    changePin: build.mutation<unknown, ChangePinRequest>({ query: postTo('/auth/pin') }),
  }),
});
