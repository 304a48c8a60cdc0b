import { SCHEDULE } from '@portal/contract';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/button';
import { Row } from '../../../components/layout';
import { Select } from '../../../components/select';
import { space, useIsWide } from '../../../theme/theme';
import { ORDERS, type View as ListView } from './selection';

const DAYS_LATE = [1, SCHEDULE.overdueDaysAfter, 10, 15, 30, 60];

interface FiltersProps {
  view: ListView;
  sectors: string[];
  onChange: (view: ListView) => void;
}

export function WorklistFilters({ view, sectors, onChange }: FiltersProps): ReactNode {
  const { t } = useTranslation('service');
  const wide = useIsWide();
  const [opened, setOpened] = useState(false);
  // On a phone the three pickers would leave no room for the list.
  if (!wide && !opened) {
    const parts = [t('filter.atLeast', { count: view.minDaysLate }), t(`order.${view.order}`)];
    return (
      <Button
        compact
        variant="secondary"
        icon="sliders"
        label={parts.join(' · ')}
        onPress={() => setOpened(true)}
      />
    );
  }
  return (
    <Row wrap gap={space.s}>
      <View style={styles.filter}>
        <Select
          hideLabel
          label={t('filter.late')}
          options={DAYS_LATE.map(value => ({
            value,
            label: t('filter.atLeast', { count: value }),
          }))}
          value={view.minDaysLate}
          onChange={minDaysLate => onChange({ ...view, minDaysLate })}
        />
      </View>
      <View style={styles.filter}>
        <Select
          hideLabel
          label={t('filter.order')}
          options={ORDERS.map(value => ({ value, label: t(`order.${value}`) }))}
          value={view.order}
          onChange={order => onChange({ ...view, order })}
        />
      </View>
      {(sectors.length > 0 || view.sector !== '') && (
        <View style={styles.filter}>
          <Select
            hideLabel
            label={t('filter.sector')}
            placeholder={view.sector}
            options={['', ...sectors].map(value => ({
              value,
              label: value || t('filter.allSectors'),
            }))}
            value={view.sector}
            onChange={sector => onChange({ ...view, sector })}
          />
        </View>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ filter: { flexGrow: 1, flexBasis: 150 } });
