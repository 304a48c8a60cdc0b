import type { TakeEarlyReply } from './types';

/** Only the web page can ask for something before the app's code has loaded. */
export const takeEarlyReply: TakeEarlyReply = () => undefined;
