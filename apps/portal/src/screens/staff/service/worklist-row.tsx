import type { WorklistRow } from '@portal/contract';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IconButton } from '../../../components/button';
import { ListCard } from '../../../components/card';
import { Icon } from '../../../components/icon';
import { Column, Row } from '../../../components/layout';
import { Text } from '../../../components/text';
import { Touchable } from '../../../components/touchable';
import { useFormat } from '../../../i18n/format';
import { radius, size, space, useIsWide } from '../../../theme/theme';
import { useHoldsText } from './use-holds-text';

interface RowProps {
  row: WorklistRow;
  /** Worded by the list, which knows whether it mixes currencies. */
  arrears: string;
  ticked: boolean;
  onTick: (row: WorklistRow, ticked: boolean) => void;
  onOpen: (row: WorklistRow) => void;
}

/** One customer: a line of a table on a wide window, and a few lines on a phone. */
export const WorklistCard = memo(function WorklistCard(props: RowProps): ReactNode {
  const { row, arrears, ticked, onTick, onOpen } = props;
  const { t } = useTranslation('service');
  const format = useFormat();
  const wide = useIsWide();
  const holds = useHoldsText()(row);
  const { lastPayment: last, daysLate } = row;
  const paid = last
    ? t('list.lastPaid', { amount: format.money(last.amount, row), day: format.day(last.day) })
    : t('list.neverPaid');
  const late = daysLate
    ? t('list.daysLate', { count: daysLate })
    : t('list.offSince', { day: format.day(row.statusSince, 'short') });
  const quiet = (text: string, style?: object): ReactNode => (
    <Text variant={wide ? 'detail' : 'caption'} tone="quiet" style={style}>
      {text}
    </Text>
  );
  return (
    <ListCard style={styles.card}>
      <Touchable
        role="checkbox"
        aria-checked={ticked}
        onPress={() => onTick(row, !ticked)}
        style={styles.main}
      >
        <Icon
          name={ticked ? 'check-square' : 'square'}
          size={22}
          tone={ticked ? 'brand' : 'quiet'}
        />
        <Column grow gap={2}>
          <Row gap={space.m}>
            <Text variant="label" style={styles.name}>
              {row.name}
            </Text>
            {wide && quiet(row.phone ?? t('list.noPhone'), styles.short)}
            {wide && quiet(paid, styles.long)}
            {wide && quiet(late, styles.short)}
            {daysLate > 0 && (
              <Text variant="label" align="right" style={wide && styles.amount}>
                {arrears}
              </Text>
            )}
          </Row>
          {!wide && quiet([late, row.phone].filter(Boolean).join(' · '))}
          {!wide && quiet(paid)}
          {holds ? (
            <Text variant="badge" tone={row.holds.length ? 'warning' : 'quiet'}>
              {holds}
            </Text>
          ) : null}
        </Column>
      </Touchable>
      <IconButton
        icon="chevron-right"
        tone="quiet"
        label={t('list.open', { name: row.name })}
        onPress={() => onOpen(row)}
      />
    </ListCard>
  );
});

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', paddingRight: 0, paddingVertical: 2 },
  main: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    minHeight: size.touch,
    paddingVertical: 6,
    borderRadius: radius.control,
  },
  name: { flex: 3, minWidth: 0 },
  short: { flex: 2, minWidth: 0 },
  long: { flex: 4, minWidth: 0 },
  amount: { flex: 1.6, minWidth: 0 },
});
