import type { WarnBeforeLeaving } from './types';

export const warnBeforeLeaving: WarnBeforeLeaving = () => () => undefined;
