import { type Day, dayAt, type Instant, toInstant } from '@portal/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Row } from '../../../components/layout';
import { Select } from '../../../components/select';
import { useFormat } from '../../../i18n/format';
import { DayField } from '../parts/day-field';

/** A day and a time of day on this device's clock. */
export interface Moment {
  day: Day | '';
  minutes: number;
}

const STEP_MINUTES = 30;
const STEPS = Array.from({ length: (24 * 60) / STEP_MINUTES }, (_, step) => step * STEP_MINUTES);

export function momentOf(time: number): Moment {
  const date = new Date(time);
  return {
    day: dayAt(time, -date.getTimezoneOffset()),
    minutes: date.getHours() * 60 + date.getMinutes(),
  };
}

/** Empty while the day is. The device's own rules for daylight saving apply. */
export function instantOf({ day, minutes }: Moment): Instant | '' {
  const [year = 0, month = 1, date] = day.split('-').map(Number);
  return day && toInstant(new Date(year, month - 1, date, 0, minutes));
}

/** The first whole step that is not before `time`. */
export function roundedUp(time: number): number {
  const step = STEP_MINUTES * 60_000;
  return Math.ceil(time / step) * step;
}

interface MomentFieldProps {
  label: string;
  value: Moment;
  onChange: (moment: Moment) => void;
  error: string | undefined;
}

export function MomentField({ label, value, onChange, error }: MomentFieldProps): ReactNode {
  const { t } = useTranslation('service');
  const format = useFormat();
  const times = [...new Set([...STEPS, value.minutes])].sort((one, other) => one - other);
  return (
    <Row wrap style={styles.row}>
      <View style={styles.half}>
        <DayField
          {...{ label, error }}
          value={value.day}
          onChange={day => onChange({ ...value, day })}
        />
      </View>
      <View style={styles.half}>
        <Select
          label={t('outages.timeOf', { label })}
          options={times.map(minutes => ({
            value: minutes,
            label: format.time(instantOf({ day: '2001-01-15', minutes })),
          }))}
          value={value.minutes}
          onChange={minutes => onChange({ ...value, minutes })}
        />
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start' },
  half: { flexGrow: 1, flexBasis: 148 },
});
