import type { NavigatorScreenParams, ParamListBase } from '@react-navigation/native';

/** A screen opens in the current tab by its name, or in another tab through that tab's name. */
export type WithTabs<Screens extends ParamListBase, Tab extends string> = Screens &
  Record<Tab, NavigatorScreenParams<Screens> | undefined>;
