import { addDays, type Day, daysBetween, type ReportSection } from '@portal/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Column, Row } from '../../../components/layout';
import { Text } from '../../../components/text';
import { useFormat } from '../../../i18n/format';
import { makeStyles, space } from '../../../theme/theme';
import type { Period } from './periods';

const HEIGHT = 96;
const MOST_BARS = 62;

/** A bar for each day, or for each run of `span` days where there would be too many. */
function barsOf(
  { from, to }: Period,
  byDay: ReportSection['byDay'],
): { span: number; bars: { day: Day; amount: number }[] } {
  const days = daysBetween(from, to) + 1;
  const span = Math.ceil(days / MOST_BARS);
  const bars = Array.from({ length: Math.ceil(days / span) }, (_, at) => ({
    day: addDays(from, at * span),
    amount: 0,
  }));
  for (const { day, amount } of byDay) {
    const bar = bars[Math.floor(daysBetween(from, day) / span)];
    if (bar) bar.amount += amount;
  }
  return { span, bars };
}

/** Takings over a range. A day on which more went out than came in hangs below the line. */
export function TakingsChart({
  period,
  section,
}: {
  period: Period;
  section: ReportSection;
}): ReactNode {
  const { t } = useTranslation('staff');
  const format = useFormat();
  const styles = useStyles();
  const { span, bars } = barsOf(period, section.byDay);
  const best = bars.reduce((one, other) => (other.amount > one.amount ? other : one));
  const up = Math.max(0, best.amount);
  const down = Math.max(0, ...bars.map(({ amount }) => -amount));
  if (bars.length < 2 || up + down === 0) return null;

  const size = (amount: number): number =>
    amount > 0 ? Math.max(2, (HEIGHT * amount) / (up + down)) : 0;
  const summary = t('report.chart', {
    count: span,
    amount: format.money(best.amount, section),
    day: format.day(best.day, 'short'),
  });
  return (
    <Column gap={space.xs}>
      <View role="img" aria-label={summary}>
        <View style={[styles.bars, styles.above]}>
          {bars.map(({ day, amount }) => (
            <View key={day} style={[styles.bar, styles.gain, { height: size(amount) }]} />
          ))}
        </View>
        <View style={styles.bars}>
          {bars.map(({ day, amount }) => (
            <View key={day} style={[styles.bar, styles.loss, { height: size(-amount) }]} />
          ))}
        </View>
      </View>
      <Row spread>
        {[period.from, period.to].map(day => (
          <Text key={day} variant="caption" tone="quiet">
            {format.day(day, 'short')}
          </Text>
        ))}
      </Row>
      <Text aria-hidden variant="caption" tone="quiet">
        {summary}
      </Text>
    </Column>
  );
}

const useStyles = makeStyles(colours => ({
  bars: { flexDirection: 'row', gap: 2 },
  above: { alignItems: 'flex-end', borderBottomWidth: 1, borderColor: colours.quiet },
  bar: { flex: 1, borderRadius: 2 },
  gain: { backgroundColor: colours.fill },
  loss: { backgroundColor: colours.bad },
}));
