import type { Access } from '../../src/modules/route';
import type { Actor } from './world';

export interface Sample {
  path?: Record<string, string>;
  query?: Record<string, string>;
  body?: Record<string, unknown> | ((actor: Actor) => Record<string, unknown>);
  /** The answer to an outsider whose role the rule admits. A filter may be refused or find nothing. */
  outsider: 200 | 401 | 404 | 409 | 422 | [200, 404];
  /** The answer to an insider, which shows that the call is real. It is 200 unless given. */
  insider?: 401 | 404 | 409 | 422;
}

/** The rule is stated again here, so that loosening a route's takes a change to this test. */
export type Samples = Record<string, [rule: Access, ...calls: Sample[]]>;

export const OPEN: Sample = { outsider: 200 };

export function on({ id }: { id: string }, body?: Sample['body']): Sample {
  return { path: { id }, body, outsider: 404 };
}

export function sends(body: Sample['body'], outsider: Sample['outsider'] = 404): Sample {
  return { body, outsider };
}
