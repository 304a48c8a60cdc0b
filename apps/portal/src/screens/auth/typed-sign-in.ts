import type { CustomerSignInRequest } from '@portal/contract';

let typed: CustomerSignInRequest | undefined;

/** Holds a one-time PIN in memory from sign-in to its replacement, to spare typing it twice. */
export function holdSignIn(request: CustomerSignInRequest | undefined): void {
  typed = request;
}

/** Undefined after a restart, when the form asks for the PIN instead. */
export function heldSignIn(): CustomerSignInRequest | undefined {
  return typed;
}
