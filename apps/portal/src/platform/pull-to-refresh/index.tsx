import type { ReactNode } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

export type PullToRefreshProps = RefreshControlProps & { colour: string };

/** For a scroll view's `refreshControl`. */
export function PullToRefresh({ colour, ...control }: PullToRefreshProps): ReactNode {
  return <RefreshControl tintColor={colour} colors={[colour]} {...control} />;
}
