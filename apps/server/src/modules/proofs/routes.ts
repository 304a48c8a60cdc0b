import { heldProofSchema } from '@portal/contract';
import { z } from 'zod';
import { invalid } from '../../refusal';
import { type Route, route } from '../route';
import { holdPhoto } from './held-photos';
import { spendTurn } from './limit';
import { takeProof } from './proof';
import { readPhotoUpload } from './read-upload';

export const proofRoutes: Route[] = [
  route({
    method: 'POST',
    url: '/proofs',
    retry: 'resume',
    summary: 'Upload a photo once. Its proofId stands for it in later calls, for 12 hours',
    access: 'signedIn',
    multipart: z.object({ photo: z.file() }),
    returns: heldProofSchema,
    async handle({ ctx, caller, request }) {
      await spendTurn(ctx, caller, 'upload');
      const { photo } = await readPhotoUpload(request);
      const proof = await takeProof(ctx, caller.id, { photo });
      if (!proof) throw invalid('photo', 'photoRequired');
      return { proofId: await holdPhoto(ctx, caller.id, proof) };
    },
  }),
];
