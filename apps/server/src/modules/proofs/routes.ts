import {
  check,
  heldProofSchema,
  idParams,
  proofCheckSchema,
  proofReadingSchema,
  readProofRequest,
} from '@portal/contract';
import { z } from 'zod';
import { invalid, invalidFields } from '../../refusal';
import { visitorOf } from '../auth/visitor';
import { type Route, route } from '../route';
import { checkProof } from './check-proof';
import { holdPhoto } from './held-photos';
import { spendTurn } from './limit';
import { takeProof } from './proof';
import { readProof } from './read-proof';
import { PHOTO_PARTS, readPhotoUpload } from './read-upload';
import { expectPicture } from './readings';

export const proofRoutes: Route[] = [
  route({
    method: 'POST',
    url: '/proofs',
    summary: 'Upload a photo once. Its proofId stands for it in later calls, for 12 hours',
    access: 'signedIn',
    multipart: z.object({ photo: z.file() }),
    returns: heldProofSchema,
    async handle({ ctx, caller, request }) {
      await spendTurn(ctx, caller, 'upload');
      expectPicture();
      const { photo } = await readPhotoUpload(request);
      const proof = await takeProof(ctx, caller.id, { photo });
      if (!proof) throw invalid('photo', 'photoRequired');
      return { proofId: await holdPhoto(ctx, caller.id, proof) };
    },
  }),
  route({
    method: 'POST',
    url: '/payments/read-proof',
    retry: 'repeat',
    summary: "Read a proof's amount, date and reference. Each is null when the reader is unsure",
    access: 'signedIn',
    multipart: readProofRequest.extend(PHOTO_PARTS),
    returns: proofReadingSchema,
    async handle({ ctx, caller, request }) {
      await spendTurn(ctx, caller, 'reading');
      const { fields, ...source } = await readPhotoUpload(request);
      const named = check(
        readProofRequest,
        Object.fromEntries([...fields].filter(([, value]) => value)),
      );
      if (!named.ok) throw invalidFields(named.fields);
      return readProof(ctx, caller, { ...named.value, ...source }, visitorOf(request));
    },
  }),
  route({
    method: 'GET',
    url: '/payments/:id/proof',
    summary: "Compare a payment's photo with its claim, field by field",
    access: 'staff',
    params: idParams,
    returns: proofCheckSchema,
    handle: ({ ctx, caller, params, request }) =>
      checkProof(ctx, caller, params.id, visitorOf(request)),
  }),
];
