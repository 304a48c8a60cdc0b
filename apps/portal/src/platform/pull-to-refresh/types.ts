import type { RefreshControlProps } from 'react-native';

export type PullToRefreshProps = RefreshControlProps & { colour: string };
