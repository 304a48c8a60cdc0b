import axios, { type AxiosProgressEvent, type AxiosRequestConfig } from 'axios';
import { startI18n } from '../../src/i18n/i18n';
import { send } from '../../src/services/http';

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
