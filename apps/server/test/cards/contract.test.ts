import { expect, onTestFinished, test, vi } from 'vitest';
import { runCardContract } from '../../src/adapters/card-contract';
import type { Checkout } from '../../src/adapters/card-processor';
import { guard, NoAnswer } from '../../src/adapters/guard-card-processor';
import { importCardProcessor } from '../../src/adapters/load-card-processor';
import { runProcess } from '../support/process';
import { hurryStandIn, submitTestCard } from '../support/stand-in';
import { usePortal } from '../support/use-portal';
import { KINDS } from './support/example';
import { useExample } from './support/kind';
import { useMockProcessor } from './support/mock-processor';

const check = (settings: Record<string, string>) =>
  runProcess(settings, { args: ['check-card-processor'] }).ended;

async function loadMock(exported?: string) {
  return importCardProcessor((await useMockProcessor()).adapterPath(exported));
}

test('the stand-in keeps the contract, and has no callbacks to try', async () => {
  const portal = await usePortal();
  async function submit({ processorRef }: Checkout, card: string) {
    await submitTestCard(`${portal.url}/sandbox/checkout/${processorRef}`, card);
    await hurryStandIn(portal);
    return null;
  }
  const results = await runCardContract({ default: portal.ctx.cards!, testCards: { submit } });
  expect(results.filter(({ outcome }) => outcome !== 'passed')).toMatchObject([
    { outcome: 'skipped', reason: 'testCards gave no callback' },
  ]);
});

test('the HTTP adapter passes the command, run by plain Node through CARD_PROCESSOR', async () => {
  const mock = await useMockProcessor();
  const { code, stdout } = await check({ CARD_PROCESSOR: mock.adapterPath() });
  expect(stdout).toContain('mock: 12 passed, 0 failed, 0 skipped.');
  expect(code).toBe(0);
});

test('the command fails for a faulty adapter, and for none', async () => {
  const mock = await useMockProcessor();
  const trusting = mock.adapterPath('{ ...processor, readCallback: async () => [] }');
  expect(await check({ CARD_PROCESSOR: trusting })).toMatchObject({
    code: 1,
    stdout: expect.stringContaining('failed  an unsigned callback is null'),
  });
  expect(await check({})).toMatchObject({ code: 1, stderr: expect.stringContaining('Set CARD_') });
});

test.each([
  [
    'the same reference gives the same checkout',
    `startCheckout: async (...call) => ({ ...await processor.startCheckout(...call), processorRef: String(Math.random()) })`,
  ],
  [
    'a checkout is found by its reference alone',
    `lookUp: async key => key.processorRef && processor.lookUp(key)`,
  ],
  [
    'a paid checkout has one capture of the exact amount',
    `lookUp: async key => JSON.parse(JSON.stringify(await processor.lookUp(key)).replace(':2599', ':25'))`,
  ],
])('the contract catches an adapter that breaks the rule: %s', async (rule, fault) => {
  const results = await runCardContract(await loadMock(`{ ...processor, ${fault} }`));
  expect(results.filter(({ outcome }) => outcome === 'failed')).toContainEqual(
    expect.objectContaining({ rule }),
  );
});

test.each(KINDS)('the %s example, as it is shipped, passes the command', async kind => {
  const { url, key } = await useExample(kind);
  const CARD_PROCESSOR = `dist/assets/card-examples/${kind}.mjs`;
  const { code, stdout } = await check({ CARD_PROCESSOR, CARD_API_URL: url, CARD_API_KEY: key });
  expect(stdout).toMatch(/example: \d\d passed, 0 failed, 0 skipped\./);
  expect(code).toBe(0);
});

const withCaptures = (change: string) => `async lookUp(...call) {
  const state = await processor.lookUp(...call);
  return state?.captures ? { ...state, captures: state.captures.map(it => ({ ...it, ${change} })) } : state;
}`;

test.each([
  ['a capture keeps an id of its own, and survives a cancel', withCaptures(`id: '1213'`)],
  [
    'a capture is refunded in two parts, and the total is reported',
    withCaptures('refunded: it.refunded * 100'),
  ],
  [
    'a refund of more than was paid is refused, not thrown',
    `refund: async (...call) => ({ ...await processor.refund(...call), state: 'refunded' })`,
  ],
  [
    'a return with no card behind it pays nothing',
    `confirmReturn: async () => ({ saved: 'back' }),
    lookUp: async key => key.saved ? { state: 'paid', captures: [{ id: key.reference, amount: 15000, currency: 'CLP' }] } : { state: 'open' },
    refund: undefined`,
  ],
])('the contract catches a confirming adapter that breaks the rule: %s', async (rule, fault) => {
  const path = (await useExample('confirm-on-return')).adapterPath(`{ ...processor, ${fault} }`);
  const module = await importCardProcessor(path);
  expect(await runCardContract(module)).toContainEqual(
    expect.objectContaining({ rule, outcome: 'failed' }),
  );
});

test('a module that is missing or incomplete is refused in one line', async () => {
  await expect(importCardProcessor('/no/such/adapter.js')).rejects.toThrow(/could not be loaded/);
  await expect(loadMock('{ ...processor, cancel: undefined }')).rejects.toThrow(/lacks cancel\./);
  await expect(loadMock(`{ ...processor, payerDetails: ['mail'] }`)).rejects.toThrow(
    /has an unusable payerDetails\./,
  );
});

test('an adapter that never answers and ignores its signal is given up on', async () => {
  const module = await loadMock('{ ...processor, lookUp: () => new Promise(() => {}) }');
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
  onTestFinished(() => void vi.useRealTimers());
  const asking = guard(module.default).lookUp({ reference: 'any', processorRef: null });
  vi.runAllTimers();
  await expect(asking).rejects.toBeInstanceOf(NoAnswer);
});
