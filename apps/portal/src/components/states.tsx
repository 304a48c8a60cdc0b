import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import type { Tone } from '../theme/palette';
import { space, useTheme } from '../theme/theme';
import { Button, type ButtonProps } from './button';
import { IconDisc, type IconName } from './icon';
import type { Read } from './read';
import { Text } from './text';

export function Loading(): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.centre}>
      <ActivityIndicator aria-label={t('loading')} size="large" color={useTheme().colours.fill} />
    </View>
  );
}

export interface EmptyProps {
  icon: IconName;
  title: string;
  /** What to do next. */
  message?: string;
  tone?: Tone;
  action?: ButtonProps;
}

export function Empty({ icon, title, message, tone, action }: EmptyProps): ReactNode {
  return (
    <View style={styles.centre}>
      <IconDisc name={icon} size={72} tone={tone} />
      <Text variant="heading" align="center">
        {title}
      </Text>
      {message ? (
        <Text tone="quiet" align="center" style={styles.message}>
          {message}
        </Text>
      ) : null}
      {action && <Button variant="secondary" {...action} style={styles.action} />}
    </View>
  );
}

interface LoadedProps<Data> {
  read: Read<Data>;
  children: (data: Data) => ReactNode;
}

/** Draws a read's data, or else its loading, offline or error state. */
export function Loaded<Data>({ read, children }: LoadedProps<Data>): ReactNode {
  const { t } = useTranslation();
  if (read.data !== undefined) return children(read.data);
  if (!read.error) return <Loading />;
  const offline = read.error.status === 0;
  return (
    <Empty
      icon={offline ? 'wifi-off' : 'alert-circle'}
      tone={offline ? 'warning' : 'bad'}
      title={t(offline ? 'error.offlineTitle' : 'error.loadTitle')}
      message={read.error.message}
      action={{ label: t('action.retry'), onPress: read.refresh, busy: read.refreshing }}
    />
  );
}

const styles = StyleSheet.create({
  centre: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.m,
    paddingHorizontal: space.gutter,
    paddingVertical: 40,
  },
  message: { maxWidth: 360 },
  action: { paddingHorizontal: space.xl },
});
