import { type Client, ok } from '../support/client';

const HEADINGS = 'Date,Description,Amount';

/** A statement with the usual headings. */
export const statement = (...lines: string[]) => [HEADINGS, ...lines].join('\n');

function tableForm(branch: any, file: string | Buffer, parts: Record<string, unknown> = {}) {
  const form = new FormData();
  form.set('branchId', branch.id);
  for (const [name, value] of Object.entries(parts))
    form.set(name, typeof value === 'string' ? value : JSON.stringify(value));
  form.set('file', new Blob([typeof file === 'string' ? file : new Uint8Array(file)]), 'upload');
  return form;
}

/** The table calls of one member of staff in one branch. */
export function tableCalls(api: Client, branch: any) {
  type Upload = [file: string | Buffer, parts?: Record<string, unknown>];
  const send = (path: string, ...upload: Upload) => api.post(path, tableForm(branch, ...upload));
  const read = (path: string, query = '') => api.read(`${path}?branchId=${branch.id}${query}`);
  const previewImport = async (...upload: Upload) => ok(await send('/imports/preview', ...upload));
  const importRows = (customers: unknown[]) =>
    api.post('/imports/customers', { branchId: branch.id, customers });
  return {
    send,
    read,
    previewImport,
    importRows,
    preview: async (...upload: Upload) => ok(await send('/statements/preview', ...upload)),
    upload: async (...upload: Upload) => ok(await send('/statements', ...upload)),
    matches: async () => (await read('/reconciliation')).matches,
    unclaimed: async () => (await read('/deposits')).items,
    evidence: (payment: any) => api.read(`/payments/${payment.id}/evidence`),
    approve: async (matches: unknown[]) =>
      ok(await api.post('/reconciliation/approve', { branchId: branch.id, matches })),
    importFile: async (file: string) => ok(await importRows((await previewImport(file)).customers)),
  };
}
