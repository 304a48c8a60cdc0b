import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Icon } from '../../../components/icon';
import { Row } from '../../../components/layout';
import type { Read } from '../../../components/read';
import { Text } from '../../../components/text';
import { Touchable } from '../../../components/touchable';
import { useFormat } from '../../../i18n/format';
import { radius, size, space, useTheme } from '../../../theme/theme';

interface GreetingProps {
  name: string;
  read: Read<unknown>;
  /** One line, for a small screen with much to say. */
  brief: boolean;
}

export function Greeting({ name, read, brief }: GreetingProps): ReactNode {
  const { t } = useTranslation(['home', 'common']);
  const format = useFormat();
  const { colours } = useTheme();
  // With its date, so that it stays true when it is a saved reply from another day.
  const updated = read.updatedAt && t('updated', { when: format.dateTime(read.updatedAt) });
  return (
    <View>
      <Row spread gap={space.s}>
        {brief ? (
          <Text variant="strong" level={1} numberOfLines={1} style={styles.lead}>
            {name}
          </Text>
        ) : (
          <Text tone="quiet">{t('welcome')}</Text>
        )}
        <Touchable
          aria-label={`${t('common:action.refresh')}. ${updated}`}
          aria-busy={read.refreshing}
          testID="refresh"
          onPress={read.refresh}
          style={styles.refresh}
        >
          {!read.error && (
            <Text variant="caption" tone="quiet" align="right" style={styles.updated}>
              {updated}
            </Text>
          )}
          {read.refreshing ? (
            <ActivityIndicator aria-hidden size={16} color={colours.quiet} />
          ) : (
            <Icon name="refresh-cw" size={16} tone="quiet" />
          )}
        </Touchable>
      </Row>
      {!brief && (
        <Text variant="title" level={1} numberOfLines={1} style={styles.name}>
          {name}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  lead: { flex: 1, minWidth: '35%' },
  name: { pointerEvents: 'none' },
  refresh: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 6,
    minWidth: size.touch,
    paddingVertical: 14,
    marginVertical: -11,
    borderRadius: radius.control,
  },
  updated: { flexShrink: 1 },
});
