import type { DeviceLocales } from './types';

export const deviceLocales: DeviceLocales = () => navigator.languages;
