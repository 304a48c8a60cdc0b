import type { QueryRequest } from './api';

/** A request's body, with the record that it is about. */
export type About<Body = unknown> = Body & { id: string };

/** Without a branch, a list covers every branch in the caller's scope. */
export interface BranchFilter {
  branchId?: string;
}

export function recordUrl(list: string, id: string, part?: string): string {
  return `${list}/${encodeURIComponent(id)}${part ? `/${part}` : ''}`;
}

export function postTo(url: string): (data: unknown) => QueryRequest {
  return data => ({ url, method: 'POST', data });
}

export function postToRecord(list: string, action: string): (call: About) => QueryRequest {
  return ({ id, ...data }) => ({ url: recordUrl(list, id, action), method: 'POST', data });
}

export function patchIn(list: string): (call: About) => QueryRequest {
  return ({ id, ...data }) => ({ url: recordUrl(list, id), method: 'PATCH', data });
}

/** What a movement of money can change. A refusal refreshes these too: they may be out of date. */
export const LEDGER_TAGS = ['Payment', 'Invoice', 'Customer', 'Dashboard', 'Statement'] as const;
