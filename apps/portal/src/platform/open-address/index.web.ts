import type { OpenAddress } from './types';

export const openAddress: OpenAddress = url => window.location.assign(url);
