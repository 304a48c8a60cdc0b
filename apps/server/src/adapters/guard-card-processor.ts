import { z } from 'zod';
import type {
  Callback,
  CardProcessor,
  CheckoutKey,
  CheckoutRequest,
  PayerReturn,
  RefundRequest,
} from './card-processor';
import { type Method, REPLIES, type Reply } from './card-replies';

/** Under the app's 15 seconds, so that the customer hears from the server and not from a timer. */
export const TIMEOUT_MS = 10_000;

/** The processor gave no usable answer, so the state of the checkout is unknown. */
export class NoAnswer extends Error {}

export interface GuardedProcessor {
  startCheckout(request: CheckoutRequest): Promise<Reply<'startCheckout'>>;
  lookUp(key: CheckoutKey): Promise<Reply<'lookUp'>>;
  cancel(key: CheckoutKey): Promise<unknown>;
  readCallback(callback: Callback): Promise<Reply<'readCallback'>>;
  confirmReturn(key: CheckoutKey, returned: PayerReturn): Promise<Reply<'confirmReturn'>>;
  refund(request: RefundRequest): Promise<Reply<'refund'>>;
  checkAccount(): Promise<unknown>;
}

/** Only the message is kept, since an HTTP client's error can hold keys and whole replies. */
function describe(error: unknown): string {
  if (error instanceof z.ZodError) return `unusable reply: ${z.prettifyError(error)}`;
  return error instanceof Error ? error.message.slice(0, 200) : 'it threw something else';
}

/** An operator's code, with a time limit and checked replies. Every failure is a `NoAnswer`. */
export function guard(processor: CardProcessor | null, stop?: AbortSignal): GuardedProcessor {
  async function call<Of extends Method>(
    method: Of,
    ask: (processor: CardProcessor, signal: AbortSignal) => unknown,
  ): Promise<Reply<Of>> {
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
      const reply = await Promise.race([ask(processor, waiting.signal), gaveUp]);
      return REPLIES[method].parse(reply) as Reply<Of>;
    } catch (error) {
      throw new NoAnswer(`${method}: ${describe(error)}`);
    } finally {
      clearTimeout(timer);
      stop?.removeEventListener('abort', giveUp);
    }
  }

  const findable = (key: CheckoutKey): boolean =>
    key.processorRef !== null || processor?.findsByReference !== false;

  return {
    startCheckout: request =>
      call('startCheckout', (it, signal) => it.startCheckout(request, signal)),
    lookUp: key => call('lookUp', (it, signal) => (findable(key) ? it.lookUp(key, signal) : null)),
    cancel: key => call('cancel', (it, signal) => findable(key) && it.cancel?.(key, signal)),
    readCallback: callback =>
      call('readCallback', (it, signal) =>
        it.readCallback ? it.readCallback(callback, signal) : null,
      ),
    confirmReturn: (key, returned) =>
      call('confirmReturn', (it, signal) => it.confirmReturn?.(key, returned, signal)),
    refund: request => call('refund', (it, signal) => it.refund?.(request, signal)),
    checkAccount: () => call('checkAccount', (it, signal) => it.checkAccount?.(signal)),
  };
}
