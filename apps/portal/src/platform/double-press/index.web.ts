import type { IsSecondPress } from './types';

// `detail` counts the clicks of a run, by the speed that the user set for the system.
export const isSecondPress: IsSecondPress = event => (event as unknown as UIEvent).detail > 1;
