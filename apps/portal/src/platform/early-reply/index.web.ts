import { headStart } from './head-start.web';

/** The reply to a request that the page sent at its start. It is given out once. */
export function takeEarlyReply(url: string, token?: string): Promise<unknown> | undefined {
  const { home } = headStart();
  if (url !== '/home' || !home) return undefined;
  delete headStart().home;
  return home.token === token ? home.reply : undefined;
}
