import axios, { type AxiosProgressEvent, type AxiosRequestConfig } from 'axios';
import { startI18n } from '../../src/i18n/i18n';
import { type ApiRequest, send } from '../../src/services/http';
import { sendOnce } from '../../src/services/idempotency';

/** A server that answers only when told to. */
function slowServer() {
  const call = {} as { config: AxiosRequestConfig; answer: (reply: object) => void };
  jest.spyOn(axios, 'request').mockImplementation(
    config =>
      new Promise((answer, fail) => {
        Object.assign(call, { config, answer });
        config.signal!.addEventListener!('abort', fail);
      }),
  );
  return call;
}

beforeAll(() => startI18n('en'));
beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('gives up after 15 seconds of silence', async () => {
  const call = slowServer();
  const outcome = send({ url: '/home' }, 'a token');
  await jest.advanceTimersByTimeAsync(14_999);
  expect(call.config.signal!.aborted).toBe(false);
  await jest.advanceTimersByTimeAsync(1);
  expect((await outcome).error).toMatchObject({ status: 0, message: "You're offline. Try again." });
});

it('waits for an upload as long as it makes progress', async () => {
  const call = slowServer();
  const onProgress = jest.fn();
  const outcome = send({ url: '/payments/transfer', method: 'POST', onProgress }, 'a token');
  for (const progress of [0.25, 0.5, 1]) {
    await jest.advanceTimersByTimeAsync(14_000);
    call.config.onUploadProgress!({ progress } as AxiosProgressEvent);
  }
  call.answer({ status: 201, data: { id: 'a payment' } });
  expect(await outcome).toEqual({ data: { id: 'a payment' } });
  expect(onProgress.mock.calls).toEqual([[0.25], [0.5], [1]]);
});

it.each([
  ["a proxy's error page", 502, { status: 502, code: 'server' }],
  ["a captive portal's page", 200, { status: 0, code: 'offline' }],
])('does not take %s for a reply', async (_name, status, error) => {
  jest.spyOn(axios, 'request').mockResolvedValue({ status, data: '<html>' });
  expect((await send({ url: '/home' }, 'a token')).error).toMatchObject(error);
});

it("does not take a captive portal's page for a file", async () => {
  const headers = { 'content-type': 'text/html; charset=utf-8' };
  jest
    .spyOn(axios, 'request')
    .mockResolvedValue({ status: 200, headers, data: new ArrayBuffer(9) });
  const outcome = await send({ url: '/invoices/1/pdf', responseType: 'arraybuffer' }, 'a token');
  expect(outcome.error).toMatchObject({ status: 0 });
});

describe('an Idempotency-Key', () => {
  /** The key that a POST carried, when the server answered `status`, or 0 for not at all. */
  async function keyOf(status: number, changes: Partial<ApiRequest> = {}, token = 'a token') {
    const request = jest.spyOn(axios, 'request');
    if (status) request.mockResolvedValue({ status, data: {} });
    else request.mockRejectedValue(new Error('Network Error'));
    await sendOnce({ url: '/credits', method: 'POST', data: { amount: 1 }, ...changes }, token);
    return request.mock.lastCall![0].headers!['Idempotency-Key'];
  }

  it('is kept until its content has had an answer', async () => {
    const first = await keyOf(0);
    expect(first).toEqual(expect.any(String));
    expect(await keyOf(0, { data: { amount: 2 } })).not.toBe(first);
    expect(await keyOf(0, {}, 'another token')).not.toBe(first);
    expect(await keyOf(502)).toBe(first);
    expect(await keyOf(201)).toBe(first);
    expect(await keyOf(201)).not.toBe(first);
  });

  it('is dropped after an hour without a retry', async () => {
    const first = await keyOf(0);
    jest.advanceTimersByTime(61 * 60_000);
    expect(await keyOf(201)).not.toBe(first);
  });

  it('tells uploads apart by their parts', async () => {
    const upload = (reference: string) => {
      const data = new FormData();
      data.append('reference', reference);
      return keyOf(0, { data });
    };
    const first = await upload('A');
    expect(await upload('B')).not.toBe(first);
    expect(await upload('A')).toBe(first);
  });

  it("is the caller's own where it brings one", async () => {
    expect(await keyOf(201, { headers: { 'Idempotency-Key': 'mine' } })).toBe('mine');
  });
});
