import type { SpreadsheetLayout } from '@portal/contract';
import type { PickedFile } from '../platform/files/types';
import { type QueryRequest } from './api';

/** A file at the size limit takes a while to read, store or write. */
export const LONG_MS = 120_000;

export interface OneBranch {
  branchId: string;
}

export interface SpreadsheetUpload extends OneBranch {
  file: PickedFile;
  layout: SpreadsheetLayout;
  /** For a statement of a branch with several bank accounts. */
  accountId?: string;
  skipProblems?: boolean;
}

export function uploadTo(url: string): (upload: SpreadsheetUpload) => QueryRequest {
  return ({ branchId, file, layout, accountId, skipProblems }) => {
    const data = new FormData();
    data.append('branchId', branchId);
    data.append('layout', JSON.stringify(layout));
    if (accountId) data.append('accountId', accountId);
    if (skipProblems) data.append('skipProblems', 'true');
    file.appendTo(data, 'file');
    return { url, method: 'POST', data, timeoutMs: LONG_MS };
  };
}

export const FILE = { responseType: 'arraybuffer', timeoutMs: LONG_MS } as const;
