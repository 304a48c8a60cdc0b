import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';
import type {
  Callback,
  CardProcessorModule,
  Checkout,
  CheckoutKey,
  CheckoutRequest,
  CheckoutState,
  TestCards,
} from './card-processor';
import { guard, type GuardedProcessor } from './guard-card-processor';

const PRICE = { amount: 2599, currency: 'USD', currencyDigits: 2 };
/** For how long a checkout may still read as open after it was finished. */
const PATIENCE_MS = 30_000;

export interface ContractResult {
  rule: string;
  outcome: 'passed' | 'failed' | 'skipped';
  reason?: string;
}

/** What one rule is tried on: a new open checkout. */
interface Trial {
  processor: GuardedProcessor;
  request: CheckoutRequest;
  checkout: Checkout;
  key: CheckoutKey;
  finalState(): Promise<CheckoutState | null>;
  submit(card: 'approve' | 'decline'): Promise<Callback | null>;
}

class Untestable extends Error {}

const RULES: Record<string, (trial: Trial) => Promise<void>> = {
  async 'a new checkout is open'({ processor, key }) {
    assert.deepEqual(await processor.lookUp(key), { state: 'open' });
  },
  async 'the same reference gives the same checkout'({ processor, request, checkout }) {
    const again = await Promise.all([request, request].map(processor.startCheckout));
    for (const { processorRef } of again) assert.equal(processorRef, checkout.processorRef);
  },
  async 'another reference gives another checkout'({ processor, request, checkout }) {
    const reference = randomUUID();
    const { processorRef } = await processor.startCheckout({ ...request, reference });
    assert.notEqual(processorRef, checkout.processorRef);
    await processor.cancel({ reference, processorRef });
  },
  async 'a checkout is found by its reference alone'({ processor, key }) {
    assert.deepEqual(await processor.lookUp({ ...key, processorRef: null }), { state: 'open' });
  },
  async 'an unknown reference is null, and cancelling it does nothing'({ processor }) {
    const unknown = { reference: randomUUID(), processorRef: null };
    await processor.cancel(unknown);
    assert.equal(await processor.lookUp(unknown), null);
  },
  async 'a cancelled checkout fails, and can be cancelled again'({ processor, key, finalState }) {
    await processor.cancel(key);
    assert.equal((await finalState())?.state, 'failed');
    await processor.cancel(key);
  },
  async 'a failed checkout is not started again'({ processor, request, key, finalState }) {
    await processor.cancel(key);
    await finalState();
    // Refusing is as good as giving the closed checkout.
    await Promise.allSettled([processor.startCheckout(request)]);
    assert.equal((await processor.lookUp({ ...key, processorRef: null }))?.state, 'failed');
  },
  async 'an unsigned callback is null'({ processor, key }) {
    for (const text of ['', 'not a callback', JSON.stringify({ ...key, state: 'paid' })]) {
      assert.equal(await processor.readCallback({ headers: {}, body: Buffer.from(text) }), null);
    }
  },
  async 'a paid checkout has one capture of the exact amount'({ request, submit, finalState }) {
    await submit('approve');
    const paid = await finalState();
    assert(paid?.state === 'paid', `the checkout is ${paid?.state}, not paid`);
    assert.deepEqual(
      paid.captures.map(({ amount, currency }) => ({ amount, currency })),
      [{ amount: request.amount, currency: request.currency }],
    );
  },
  async 'a capture keeps its id, and survives a cancel'({ processor, key, submit, finalState }) {
    await submit('approve');
    const paid = await finalState();
    await processor.cancel(key);
    assert.deepEqual(await processor.lookUp(key), paid);
  },
  async 'a declined card pays nothing'({ processor, key, submit, finalState }) {
    await submit('decline');
    // Some processors keep the sheet open for another card.
    await processor.cancel(key);
    assert.equal((await finalState())?.state, 'failed');
  },
  async 'a callback names its checkout, and is null once altered'({ processor, key, submit }) {
    const callback = await submit('approve');
    if (!callback) throw new Untestable('testCards gave no callback');
    const [named] = (await processor.readCallback(callback)) ?? [];
    assert.equal(named?.reference, key.reference);
    const body = Buffer.from(
      callback.body.map(byte => (byte >= 48 && byte <= 57 ? byte ^ 1 : byte)),
    );
    assert.equal(await processor.readCallback({ ...callback, body }), null);
  },
};

async function startTrial(
  processor: GuardedProcessor,
  testCards: TestCards | undefined,
): Promise<Trial> {
  const reference = randomUUID();
  const request = {
    ...(testCards?.price ?? PRICE),
    reference,
    merchant: 'Contract test',
    language: 'en',
    returnUrl: `https://portal.example/payments/${reference}`,
    callbackUrl: 'https://portal.example/api/card-callback',
  };
  const checkout = await processor.startCheckout(request);
  const key = { reference, processorRef: checkout.processorRef };
  return {
    processor,
    request,
    checkout,
    key,
    async finalState() {
      const deadline = performance.now() + PATIENCE_MS;
      for (;;) {
        const state = await processor.lookUp(key);
        if (state?.state !== 'open' || performance.now() >= deadline) return state;
        await setTimeout(500);
      }
    },
    submit(card) {
      if (!testCards?.submit) throw new Untestable('the module has no testCards.submit');
      return testCards.submit(checkout, card);
    },
  };
}

/** Tries an adapter against every rule that the portal relies on. It needs no test runner. */
export async function runCardContract(module: CardProcessorModule): Promise<ContractResult[]> {
  const processor = guard(module.default);
  const results: ContractResult[] = [];
  for (const [rule, attempt] of Object.entries(RULES)) {
    try {
      const trial = await startTrial(processor, module.testCards);
      // Leaves no open checkout behind in the processor's account.
      await attempt(trial).finally(() => Promise.allSettled([processor.cancel(trial.key)]));
      results.push({ rule, outcome: 'passed' });
    } catch (error) {
      const outcome = error instanceof Untestable ? 'skipped' : 'failed';
      results.push({ rule, outcome, reason: (error as Error).message });
    }
  }
  return results;
}
