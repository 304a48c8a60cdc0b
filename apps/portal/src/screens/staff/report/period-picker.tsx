import type { Day } from '@portal/contract';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Row } from '../../../components/layout';
import { PageTabs } from '../../../components/page-tabs';
import { DayField } from '../parts/day-field';
import { type Period, type PeriodName, PERIODS } from './periods';

const NAMES = Object.keys(PERIODS) as PeriodName[];

interface PeriodPickerProps {
  today: Day;
  value: Period;
  onChange: (period: Period) => void;
}

/** A usual period, or any two days. A date that is half typed or out of order is not passed on. */
export function PeriodPicker({ today, value, onChange }: PeriodPickerProps): ReactNode {
  const { t } = useTranslation(['staff', 'problems']);
  const [typed, setTyped] = useState<Record<keyof Period, Day | ''>>();
  const shown = typed ?? value;
  const named = NAMES.find(name => {
    const { from, to } = PERIODS[name](today);
    return from === shown.from && to === shown.to;
  });
  const usable = (day: string): day is Day => day >= '2000' && day < '2101';

  function type(end: keyof Period, day: Day | ''): void {
    const [from, to] = end === 'from' ? [day, shown.to] : [shown.from, day];
    setTyped({ from, to });
    if (usable(from) && usable(to) && from <= to) onChange({ from, to });
  }

  const backwards = usable(shown.from) && usable(shown.to) && shown.from > shown.to;
  return (
    <>
      <PageTabs<PeriodName | 'other'>
        options={NAMES.map(name => ({ value: name, label: t(`report.period.${name}`) }))}
        value={named ?? 'other'}
        onChange={name => {
          setTyped(undefined);
          onChange(PERIODS[name as PeriodName](today));
        }}
      />
      <Row wrap style={styles.days}>
        {(['from', 'to'] as const).map(end => (
          <View key={end} style={styles.day}>
            <DayField
              label={t(`report.${end}`)}
              value={shown[end]}
              error={end === 'to' && backwards ? t('problems:periodBackwards') : undefined}
              onChange={day => type(end, day)}
            />
          </View>
        ))}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  days: { alignItems: 'flex-start' },
  day: { flexGrow: 1, flexBasis: 160 },
});
