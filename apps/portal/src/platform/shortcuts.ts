import type { ListenForKeys } from './shortcuts-types';

export const hasShortcuts: boolean = false;

export const listenForKeys: ListenForKeys = () => () => undefined;
