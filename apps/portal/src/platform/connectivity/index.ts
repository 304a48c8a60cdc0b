import type { OnReconnect } from './types';

/** Phones have no such event without another library; their next read finds the network. */
export const onReconnect: OnReconnect = () => () => undefined;
