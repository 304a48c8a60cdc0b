import { cardFailure, hasHiddenCharacters, LIMITS } from '@portal/contract';
import { z } from 'zod';
import type {
  Callback,
  CardProcessor,
  Checkout,
  CheckoutKey,
  CheckoutRequest,
  CheckoutState,
} from './card-processor';

/** Under the app's 15 seconds, so that the customer hears from the server and not from a timer. */
const TIMEOUT_MS = 10_000;

/** The processor gave no usable answer, so the state of the checkout is unknown. */
export class NoAnswer extends Error {}

const plain = (text: string): boolean => !hasHiddenCharacters(text);
const id = z.string().min(1).max(255).refine(plain);
const checkout = z.object({
  processorRef: id,
  checkoutUrl: z
    .url({ protocol: /^https?$/ })
    .max(4000)
    .refine(plain),
});
const capture = z.object({
  id,
  amount: z.int().min(0).max(LIMITS.amount),
  currency: z
    .string()
    .toUpperCase()
    .regex(/^[A-Z]{3}$/),
});
const state = z.discriminatedUnion('state', [
  z.object({ state: z.literal('open') }),
  z.object({ state: z.literal('paid'), captures: z.array(capture).min(1).max(20) }),
  z.object({ state: z.literal('failed'), reason: cardFailure }),
]);
const keys = z.array(z.object({ reference: id, processorRef: id.nullable() })).max(100);

export interface GuardedProcessor {
  startCheckout(request: CheckoutRequest): Promise<Checkout>;
  lookUp(key: CheckoutKey): Promise<CheckoutState | null>;
  cancel(key: CheckoutKey): Promise<unknown>;
  readCallback(callback: Callback): Promise<CheckoutKey[] | null>;
}

/** Only the message is kept, since an HTTP client's error can hold keys and whole replies. */
function describe(error: unknown): string {
  if (error instanceof z.ZodError) return `unusable reply: ${z.prettifyError(error)}`;
  return error instanceof Error ? error.message.slice(0, 200) : 'it threw something else';
}

/** An operator's code, with a time limit and checked replies. Every failure is a `NoAnswer`. */
export function guard(processor: CardProcessor | null, stop?: AbortSignal): GuardedProcessor {
  async function call<Reply>(
    method: keyof GuardedProcessor,
    schema: z.ZodType<Reply>,
    ask: (processor: CardProcessor, signal: AbortSignal) => Promise<unknown>,
  ): Promise<Reply> {
    const waiting = new AbortController();
    const giveUp = (): void => waiting.abort(new Error('no answer in time'));
    const timer = setTimeout(giveUp, TIMEOUT_MS);
    stop?.addEventListener('abort', giveUp);
    // An adapter may ignore the signal, so the wait ends without its help.
    const gaveUp = new Promise((_resolve, reject) =>
      waiting.signal.addEventListener('abort', () => reject(waiting.signal.reason)),
    );
    try {
      stop?.throwIfAborted();
      if (!processor) throw new Error('CARD_PROCESSOR is not set');
      return schema.parse(await Promise.race([ask(processor, waiting.signal), gaveUp]));
    } catch (error) {
      throw new NoAnswer(`${method}: ${describe(error)}`);
    } finally {
      clearTimeout(timer);
      stop?.removeEventListener('abort', giveUp);
    }
  }

  return {
    startCheckout: request =>
      call('startCheckout', checkout, (it, signal) => it.startCheckout(request, signal)),
    lookUp: key => call('lookUp', state.nullable(), (it, signal) => it.lookUp(key, signal)),
    cancel: key => call('cancel', z.unknown(), (it, signal) => it.cancel(key, signal)),
    readCallback: callback =>
      call('readCallback', keys.nullable(), (it, signal) => it.readCallback(callback, signal)),
  };
}
