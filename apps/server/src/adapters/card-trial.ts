import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';
import type {
  Callback,
  Capture,
  CardProcessorModule,
  Checkout,
  CheckoutKey,
  CheckoutRequest,
  CheckoutState,
  PayerReturn,
  RefundAnswer,
  Saving,
} from './card-processor';
import { guard, type GuardedProcessor } from './guard-card-processor';

const PRICE = { amount: 2599, currency: 'USD', currencyDigits: 2 };
const PAYER = { name: 'Test Payer', email: 'payer@example.com', phone: '+15550100', idNumber: '1' };
/** For how long the processor may take to show a change. */
const PATIENCE_MS = 30_000;

/** The rule needs something that the module's `testCards` does not have. */
export class Untestable extends Error {}

/** What one rule of the contract is tried on: a new open checkout, handled as the portal would. */
export class Trial {
  readonly key: CheckoutKey;

  private constructor(
    readonly module: CardProcessorModule,
    readonly processor: GuardedProcessor,
    readonly request: CheckoutRequest,
    readonly checkout: Checkout,
  ) {
    this.key = { reference: request.reference, processorRef: checkout.processorRef };
    this.keep(checkout);
  }

  static async start(module: CardProcessorModule): Promise<Trial> {
    const { default: adapter, testCards } = module;
    const reference = randomUUID();
    const known = { ...PAYER, ...testCards?.payer };
    const details = adapter.payerDetails?.map(detail => [detail, known[detail]] as const);
    const request = {
      ...(testCards?.price ?? PRICE),
      reference,
      merchant: 'Contract test',
      language: 'en',
      returnUrl: `https://portal.example/payments/${reference}`,
      callbackUrl: 'https://portal.example/api/card-callback',
      payer: details && Object.fromEntries(details),
    };
    const processor = guard(adapter);
    return new Trial(module, processor, request, await processor.startCheckout(request));
  }

  private keep(reply?: Saving | null): void {
    if (reply?.saved !== undefined) this.key.saved = reply.saved;
  }

  /** Looks the checkout up until `done` says so, or patience runs out. */
  async until(done: (state: CheckoutState | null) => unknown): Promise<CheckoutState | null> {
    const deadline = performance.now() + PATIENCE_MS;
    for (;;) {
      const state = await this.processor.lookUp(this.key);
      if (done(state) || performance.now() >= deadline) return state;
      await setTimeout(500);
    }
  }

  finalState(): Promise<CheckoutState | null> {
    return this.until(state => state?.state !== 'open');
  }

  /** The checkout's one capture, once `shows` holds for it. */
  async capture(shows: (capture: Capture) => unknown = () => true): Promise<Capture> {
    const paid = await this.until(state =>
      state?.state === 'paid' ? state.captures.some(shows) : state?.state !== 'open',
    );
    assert(paid?.state === 'paid', `the checkout is ${paid?.state}, not paid`);
    const [capture, ...others] = paid.captures;
    assert(capture && others.length === 0, 'the checkout has more than one capture');
    return capture;
  }

  /** Enters a test card, and stops before the payer is back. */
  async submit(
    card: 'approve' | 'decline',
  ): Promise<{ callback?: Callback; returned?: PayerReturn }> {
    const { testCards } = this.module;
    if (!testCards?.submit) throw new Untestable('the module has no testCards.submit');
    const after = await testCards.submit(this.checkout, card);
    return after && 'returned' in after ? after : { callback: after ?? undefined };
  }

  async comeBack(returned: PayerReturn | undefined): Promise<void> {
    if (!this.module.default.confirmReturn) return;
    if (!returned) throw new Untestable('testCards gave no return');
    this.keep(await this.processor.confirmReturn(this.key, returned));
  }

  /** Enters a test card and comes back. */
  async pay(card: 'approve' | 'decline' = 'approve'): Promise<Callback | undefined> {
    const { callback, returned } = await this.submit(card);
    await this.comeBack(returned);
    return callback && { query: '', ...callback };
  }

  async refund(captureId: string, amount: number): Promise<RefundAnswer['state']> {
    const { currency, currencyDigits, payer } = this.request;
    const order = { refundId: randomUUID(), captureId, amount, currency, currencyDigits, payer };
    const answer = await this.processor.refund({ ...this.key, ...order });
    this.keep(answer);
    return answer.state;
  }
}
