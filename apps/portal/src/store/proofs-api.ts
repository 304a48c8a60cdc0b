import type { HeldProof, ProofCheck, ProofReading } from '@portal/contract';
import { api } from './api';

/** A reading may wait for those ahead of it in the server's queue. */
const READING_MS = 60_000;

/** Without this, axios on a phone labels the form as URL-encoded. A browser replaces it. */
export const MULTIPART = { 'Content-Type': 'multipart/form-data' };

export const proofsApi = api.injectEndpoints({
  endpoints: build => ({
    uploadProof: build.mutation<HeldProof, { form: FormData; onProgress: (share: number) => void }>(
      {
        query: ({ form, onProgress }) => ({
          url: '/proofs',
          method: 'POST',
          data: form,
          headers: MULTIPART,
          onProgress,
        }),
      },
    ),
    readProof: build.mutation<ProofReading, FormData>({
      query: data => ({
        url: '/payments/read-proof',
        method: 'POST',
        data,
        headers: MULTIPART,
        timeoutMs: READING_MS,
      }),
    }),
    proofCheck: build.query<ProofCheck, string>({
      query: id => ({
        url: `/payments/${encodeURIComponent(id)}/proof`,
        timeoutMs: READING_MS,
        save: false,
      }),
    }),
  }),
});
