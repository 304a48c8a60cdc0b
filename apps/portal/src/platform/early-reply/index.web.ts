import { headStart } from './head-start.web';
import type { TakeEarlyReply } from './types';

export const takeEarlyReply: TakeEarlyReply = (url, token) => {
  const { calls } = headStart();
  const call = calls[url];
  delete calls[url];
  return call && (!call.token || call.token === token) ? call.reply : undefined;
};
