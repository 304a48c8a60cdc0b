import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Column, Row } from '../../../components/layout';
import { Text } from '../../../components/text';
import { makeStyles, space } from '../../../theme/theme';
import type { Progress } from './use-batches';

export function JobProgress({ label, done, total }: Progress & { label: string }): ReactNode {
  const { t } = useTranslation('spreadsheets');
  const styles = useStyles();
  return (
    <Column gap={space.s}>
      <Row spread wrap>
        <Text variant="label">{label}</Text>
        <Text variant="detail" tone="quiet">
          {t('progress', { done, total })}
        </Text>
      </Row>
      <View
        role="progressbar"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={total}
        aria-valuenow={done}
        style={styles.track}
      >
        <View style={[styles.fill, { width: `${(100 * done) / Math.max(1, total)}%` }]} />
      </View>
    </Column>
  );
}

const useStyles = makeStyles(colours => ({
  track: { height: 8, borderRadius: 4, overflow: 'hidden', backgroundColor: colours.line },
  fill: { height: '100%', backgroundColor: colours.fill },
}));
