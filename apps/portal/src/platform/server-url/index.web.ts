import type { ServerUrl } from './types';

export const serverUrl: ServerUrl = window.location.origin;
