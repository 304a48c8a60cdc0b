import { brand } from '../../src/config/brand';

export const testServer = (): {
  address: string;
  token: string;
} => JSON.parse(process.env.TEST_SERVER!);

/** Sends a call for the brand's address to the test server, and refuses any other address. */
export function fetchFromPortal(url: string, init?: RequestInit) {
  const { address } = testServer();
  const local = url.replace(brand.serverUrl, address);
  if (!local.startsWith(`${address}/`)) throw new Error(`${url} is not the portal`);
  return fetch(local, { ...init, redirect: 'manual' });
}
