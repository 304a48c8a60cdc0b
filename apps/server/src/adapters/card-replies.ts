import { cardFailure, hasHiddenCharacters, LIMITS } from '@portal/contract';
import { z } from 'zod';

const plain = (text: string): boolean => !hasHiddenCharacters(text);
const id = z.string().min(1).max(255).refine(plain);
const amount = z.int().min(0).max(LIMITS.amount);
const saved = z.string().max(2000).refine(plain).optional();

const capture = z.object({
  id,
  amount,
  currency: z
    .string()
    .toUpperCase()
    .regex(/^[A-Z]{3}$/),
  refunded: amount.optional(),
  chargedBack: amount.optional(),
});

/** What each method of an adapter may give. Anything else counts as no answer. */
export const REPLIES = {
  startCheckout: z.object({
    processorRef: id,
    checkoutUrl: z
      .url({ protocol: /^https?$/ })
      .max(4000)
      .refine(plain),
    form: z
      .record(id, z.string().max(8000))
      .refine(fields => Object.keys(fields).length <= 50)
      .optional(),
    expiresInSeconds: z.int().min(1).max(1e9).optional(),
    saved,
  }),
  lookUp: z
    .discriminatedUnion('state', [
      z.object({ state: z.literal('open'), submitted: z.boolean().optional() }),
      z.object({ state: z.literal('paid'), captures: z.array(capture).min(1).max(20) }),
      z.object({ state: z.literal('failed'), reason: cardFailure }),
    ])
    .nullable(),
  cancel: z.unknown(),
  readCallback: z
    .array(z.object({ reference: id, processorRef: id.nullable() }))
    .max(100)
    .nullable(),
  confirmReturn: z.object({ saved }).nullish(),
  refund: z.object({
    state: z.enum(['refunded', 'pending', 'refused']),
    // A long or odd reason must not turn a definite refusal into an unknown outcome.
    reason: z
      .string()
      .transform(text => text.replace(/[\s\p{C}]+/gu, ' ').slice(0, LIMITS.reason))
      .optional()
      .catch(undefined),
    saved,
  }),
  checkAccount: z.unknown(),
};

export type Method = keyof typeof REPLIES;
export type Reply<Of extends Method> = z.output<(typeof REPLIES)[Of]>;
