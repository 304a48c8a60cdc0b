export * from '../../../../../packages/contract/src';

/** Its rules would bring zod. The server checks an early sign-in, and words what is wrong with it. */
export const customerSignInRequest = undefined;
