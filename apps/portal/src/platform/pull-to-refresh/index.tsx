import type { ReactNode } from 'react';
import { RefreshControl } from 'react-native';
import type { PullToRefreshProps } from './types';

/** For a scroll view's `refreshControl`. */
export function PullToRefresh({ colour, ...control }: PullToRefreshProps): ReactNode {
  return <RefreshControl tintColor={colour} colors={[colour]} {...control} />;
}
