import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import type { CardProcessorModule } from './card-processor';
import { Trial, Untestable } from './card-trial';

export interface ContractResult {
  rule: string;
  outcome: 'passed' | 'failed' | 'skipped';
  reason?: string;
}

type Rules = Record<string, (trial: Trial) => Promise<void>>;

const ALWAYS: Rules = {
  async 'a new checkout is open'({ processor, key }) {
    const state = await processor.lookUp(key);
    assert(state?.state === 'open' && !state.submitted, `it is ${JSON.stringify(state)}`);
  },
  async 'another reference gives another checkout'({ processor, request, checkout }) {
    const reference = randomUUID();
    const { processorRef, saved } = await processor.startCheckout({ ...request, reference });
    assert.notEqual(processorRef, checkout.processorRef);
    await processor.cancel({ reference, processorRef, saved });
  },
  async 'a paid checkout has one capture of the exact amount'(trial) {
    await trial.pay();
    const { amount, currency, refunded = 0, chargedBack = 0 } = await trial.capture();
    assert.deepEqual(
      { amount, currency, goneBack: refunded + chargedBack },
      { amount: trial.request.amount, currency: trial.request.currency, goneBack: 0 },
    );
  },
  async 'a capture keeps an id of its own, and survives a cancel'(trial) {
    await trial.pay();
    const capture = await trial.capture();
    await trial.processor.cancel(trial.key);
    assert.deepEqual(await trial.capture(), capture);
    const other = await Trial.start(trial.module);
    await other.pay();
    assert.notEqual((await other.capture()).id, capture.id, 'two captures share an id');
  },
  async 'a declined card pays nothing'(trial) {
    await trial.pay('decline');
    // Some processors keep the sheet open for another card.
    await trial.processor.cancel(trial.key);
    if (trial.module.default.cancel) assert.equal((await trial.finalState())?.state, 'failed');
    else assert.notEqual((await trial.processor.lookUp(trial.key))?.state, 'paid');
  },
};

const BY_REFERENCE: Rules = {
  async 'the same reference gives the same checkout'({ processor, request, checkout }) {
    const again = await Promise.all([request, request].map(processor.startCheckout));
    for (const { processorRef } of again) assert.equal(processorRef, checkout.processorRef);
  },
  async 'a checkout is found by its reference alone'({ processor, key: { reference } }) {
    assert.equal((await processor.lookUp({ reference, processorRef: null }))?.state, 'open');
  },
  async 'an unknown reference is null, and cancelling it does nothing'({ processor }) {
    const unknown = { reference: randomUUID(), processorRef: null };
    await processor.cancel(unknown);
    assert.equal(await processor.lookUp(unknown), null);
  },
};

const BY_OWN_ID: Rules = {
  async 'a start can be repeated, as after a lost reply'({ processor, request }) {
    const { processorRef, saved } = await processor.startCheckout(request);
    const key = { reference: request.reference, processorRef, saved };
    assert.equal((await processor.lookUp(key))?.state, 'open');
    await processor.cancel(key);
  },
};

const CANCELLING: Rules = {
  async 'a cancelled checkout fails, and can be cancelled again'(trial) {
    await trial.processor.cancel(trial.key);
    assert.equal((await trial.finalState())?.state, 'failed');
    await trial.processor.cancel(trial.key);
  },
  async 'a failed checkout is not started again'(trial) {
    const { processor, request, key, module } = trial;
    await processor.cancel(key);
    await trial.finalState();
    // Refusing is as good as giving the closed checkout.
    await Promise.allSettled([processor.startCheckout(request)]);
    const asked = module.default.findsByReference === false ? key : { ...key, processorRef: null };
    assert.equal((await processor.lookUp(asked))?.state, 'failed');
  },
};

/** Changes every digit. */
function altered(bytes: Uint8Array): Buffer {
  return Buffer.from(bytes.map(byte => (byte >= 48 && byte <= 57 ? byte ^ 1 : byte)));
}

const CALLBACKS: Rules = {
  async 'an unsigned callback is null'({ processor, key }) {
    for (const text of ['', 'not a callback', JSON.stringify({ ...key, state: 'paid' })]) {
      const callback = { headers: {}, body: Buffer.from(text), query: '' };
      assert.equal(await processor.readCallback(callback), null);
    }
  },
  async 'a callback names its checkout, and is null once altered'(trial) {
    const callback = await trial.pay();
    if (!callback) throw new Untestable('testCards gave no callback');
    const [named] = (await trial.processor.readCallback(callback)) ?? [];
    assert.equal(named?.reference, trial.key.reference);
    const query = altered(Buffer.from(callback.query ?? '')).toString();
    const forged = { ...callback, query, body: altered(callback.body) };
    assert.equal(await trial.processor.readCallback(forged), null);
  },
};

const RETURNS: Rules = {
  async 'a return with no card behind it pays nothing'(trial) {
    const claim = String(new URLSearchParams({ ...trial.checkout.form, status: 'paid' }));
    for (const query of ['', claim])
      await Promise.allSettled([trial.comeBack({ method: 'POST', query, body: query })]);
    assert.notEqual((await trial.processor.lookUp(trial.key))?.state, 'paid');
  },
  async 'a checkout stays open until its return is confirmed'(trial) {
    await trial.submit('approve');
    assert.equal((await trial.processor.lookUp(trial.key))?.state, 'open');
  },
  async 'a confirmed checkout is paid even if the reply was lost, and is not paid twice'(trial) {
    const { returned } = await trial.submit('approve');
    const { saved } = trial.key;
    await trial.comeBack(returned);
    trial.key.saved = saved;
    const capture = await trial.capture();
    await Promise.allSettled([trial.comeBack(returned)]);
    assert.deepEqual(await trial.capture(), capture);
  },
};

const REFUNDS: Rules = {
  async 'a capture is refunded in two parts, and the total is reported'(trial) {
    await trial.pay();
    const { id, amount } = await trial.capture();
    const part = Math.floor(amount / 2);
    for (const [asked, total] of [
      [part, part],
      [amount - part, amount],
    ] as const) {
      const state = await trial.refund(id, asked);
      assert.notEqual(state, 'refused', `a refund of ${asked} was refused`);
      const { refunded } = await trial.capture(
        it => state === 'pending' || it.refunded !== total - asked,
      );
      if (state === 'pending' && refunded !== total)
        throw new Untestable('the refund is still pending');
      // An adapter need not report the total, but then staff settle each unknown refund.
      if (refunded !== undefined) assert.equal(refunded, total);
    }
  },
  async 'a refund of more than was paid is refused, not thrown'(trial) {
    await trial.pay();
    const { id, amount } = await trial.capture();
    assert.equal(await trial.refund(id, amount * 2), 'refused');
  },
};

const CHARGEBACKS: Rules = {
  async 'a chargeback is reported on its capture'(trial) {
    await trial.pay();
    const { id, amount } = await trial.capture();
    await trial.module.testCards?.chargeBack?.(trial.checkout);
    const after = await trial.capture(capture => capture.chargedBack);
    assert.deepEqual([after.id, after.chargedBack], [id, amount]);
  },
};

const ACCOUNT: Rules = {
  async 'the account check passes'({ processor }) {
    await processor.checkAccount();
  },
};

/** Only the rules about what the adapter has. */
function rulesFor({ default: adapter, testCards }: CardProcessorModule): Rules {
  return {
    ...ALWAYS,
    ...(adapter.findsByReference === false ? BY_OWN_ID : BY_REFERENCE),
    ...(adapter.cancel && CANCELLING),
    ...(adapter.readCallback && CALLBACKS),
    ...(adapter.confirmReturn && RETURNS),
    ...(adapter.refund && REFUNDS),
    ...(testCards?.chargeBack && CHARGEBACKS),
    ...(adapter.checkAccount && ACCOUNT),
  };
}

/** Tries an adapter against every rule that the portal relies on. It needs no test runner. */
export async function runCardContract(module: CardProcessorModule): Promise<ContractResult[]> {
  const results: ContractResult[] = [];
  for (const [rule, attempt] of Object.entries(rulesFor(module))) {
    try {
      const trial = await Trial.start(module);
      // Leaves no open checkout behind in the processor's account.
      await attempt(trial).finally(() => Promise.allSettled([trial.processor.cancel(trial.key)]));
      results.push({ rule, outcome: 'passed' });
    } catch (error) {
      const outcome = error instanceof Untestable ? 'skipped' : 'failed';
      results.push({ rule, outcome, reason: (error as Error).message });
    }
  }
  return results;
}
