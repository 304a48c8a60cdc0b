import type { ListenForKeys } from './types';

export const hasShortcuts: boolean = false;

export const listenForKeys: ListenForKeys = () => () => undefined;
