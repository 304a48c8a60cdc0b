import type { SignIn } from '@portal/contract';

export interface Session extends SignIn {
  /** When it ends by the device's clock, which may be far from the server's. */
  endsAt?: number;
}

export function endOf(session: Session): number {
  return session.endsAt ?? Date.parse(session.expiresAt);
}
