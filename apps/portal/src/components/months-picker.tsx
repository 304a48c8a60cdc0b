import type { BillingChange } from '@portal/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormat } from '../i18n/format';
import { space } from '../theme/theme';
import { IconButton } from './button';
import { FieldFrame } from './field-frame';
import { Column, Row } from './layout';
import { Text } from './text';

/** What the first `months` of those that can be paid ahead come to. */
export function priceAhead(ahead: BillingChange | undefined, months: number): number {
  return (ahead?.charges ?? []).slice(0, months).reduce((sum, { amount }) => sum + amount, 0);
}

interface MonthsPickerProps {
  /** The reply of `GET /months-ahead`. With no months to offer, nothing is drawn. */
  ahead: BillingChange | undefined;
  value: number;
  onChange: (months: number) => void;
  /** At least 1 when nothing else is being paid. */
  least?: number;
  error?: string;
  disabled?: boolean;
}

/** How many months to pay ahead, with their price and the last day that they cover. */
export function MonthsPicker(props: MonthsPickerProps): ReactNode {
  const { ahead, value, onChange, least = 0, error, disabled } = props;
  const { t } = useTranslation('pay');
  const format = useFormat();
  if (!ahead?.charges.length) return null;
  const last = ahead.charges.slice(0, value).at(-1);
  const detail = last
    ? t('ahead.until', {
        amount: format.money(priceAhead(ahead, value), ahead),
        day: format.day(last.periodEnd),
      })
    : t('ahead.hint', { count: ahead.charges.length });
  return (
    <FieldFrame hideLabel label={t('ahead.title')} error={error}>
      <Row wrap role="group" aria-label={t('ahead.title')} gap={space.xs}>
        <Column role="status" aria-live="polite" gap={2} style={styles.words}>
          <Text variant="label">
            {last ? t('ahead.months', { count: value }) : t('ahead.title')}
          </Text>
          <Text variant="caption" tone="quiet">
            {detail}
          </Text>
        </Column>
        <Row gap={space.xs}>
          <IconButton
            filled
            icon="minus"
            label={t('ahead.fewer')}
            disabled={disabled || value <= least}
            onPress={() => onChange(value - 1)}
          />
          <IconButton
            filled
            icon="plus"
            label={t('ahead.more')}
            disabled={disabled || value >= ahead.charges.length}
            onPress={() => onChange(value + 1)}
          />
        </Row>
      </Row>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({ words: { flexGrow: 1, flexShrink: 1, flexBasis: 160 } });
