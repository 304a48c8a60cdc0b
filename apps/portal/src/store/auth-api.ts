import type {
  ChangePinRequest,
  CustomerSignInRequest,
  SetupRequest,
  SignIn,
  StaffSignInRequest,
} from '@portal/contract';
import { api, type QueryRequest } from './api';

const post =
  (url: string) =>
  (data: object): QueryRequest => ({ url, method: 'POST', data });

export const authApi = api.injectEndpoints({
  endpoints: build => ({
    customerSignIn: build.mutation<SignIn, CustomerSignInRequest>({
      query: post('/auth/customer'),
    }),
    staffSignIn: build.mutation<SignIn, StaffSignInRequest>({ query: post('/auth/staff') }),
    setUp: build.mutation<SignIn, SetupRequest>({ query: post('/setup') }),
    changePin: build.mutation<unknown, ChangePinRequest>({ query: post('/auth/pin') }),
  }),
});
