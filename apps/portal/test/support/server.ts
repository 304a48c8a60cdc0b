import { brand } from '../../src/config/brand';

export const testServer = (): {
  address: string;
  token: string;
  OWNER: { username: string; password: string };
} => JSON.parse(process.env.TEST_SERVER!);

/** Sends a call for the brand's address to the test server, and refuses any other address. */
export function fetchFromPortal(url: string, init?: RequestInit) {
  if (!url.startsWith(`${brand.serverUrl}/`)) throw new Error(`${url} is not the portal`);
  const local = testServer().address + url.slice(brand.serverUrl.length);
  return fetch(local, { ...init, redirect: 'manual' });
}
