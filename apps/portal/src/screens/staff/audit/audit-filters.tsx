import { addDays, type AuditFilter, type Day } from '@portal/contract';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/button';
import { Card } from '../../../components/card';
import { Field } from '../../../components/field';
import { Column, Row } from '../../../components/layout';
import { ListRow } from '../../../components/list-row';
import { Select } from '../../../components/select';
import { Loaded } from '../../../components/states';
import { Text } from '../../../components/text';
import { usePagedRead } from '../../../hooks/use-read';
import { localTime } from '../../../platform/date-input/days';
import { adminApi } from '../../../store/staff-admin-api';
import { customersApi } from '../../../store/staff-customers-api';
import { useSearchText } from '../customers/use-search-text';
import { DayField } from '../parts/day-field';
import { useEveryPage } from '../parts/use-every-page';

const SUGGESTIONS = 5;

export interface Choices {
  actorId: string;
  day: Day | '';
  customer: { id: string; name: string } | null;
}

export const NO_CHOICES: Choices = { actorId: '', day: '', customer: null };

/** The day is the device's, as are the times that the entries show. */
export function filterOf({ actorId, day, customer }: Choices): AuditFilter {
  return {
    actorId: actorId || undefined,
    customerId: customer?.id,
    ...(day && {
      from: localTime(day, 0).toISOString(),
      until: localTime(addDays(day, 1), 0).toISOString(),
    }),
  };
}

interface PickerProps<Value> {
  value: Value;
  onChange: (value: Value) => void;
}

function CustomerPicker({ value, onChange }: PickerProps<Choices['customer']>): ReactNode {
  const { t } = useTranslation(['audit', 'staff']);
  const [typed, setTyped] = useState('');
  const q = useSearchText(typed);
  const found = usePagedRead(
    customersApi.endpoints.customers,
    { q, limit: SUGGESTIONS },
    { skip: !q, keepPrevious: true },
  );
  const choose = (customer: Choices['customer'], text = ''): void => {
    setTyped(text);
    onChange(customer);
  };
  return (
    <>
      <Field
        icon="search"
        label={t('staff:field.customer')}
        placeholder={t('findCustomer')}
        inputMode="search"
        maxLength={100}
        value={value?.name ?? typed}
        onChange={text => choose(null, text)}
      />
      {q && typed && (
        <Card spacing="rows" gap={0}>
          <Loaded read={found}>
            {customers =>
              customers.length === 0 ? (
                <Text tone="quiet">{t('staff:customers.none.search')}</Text>
              ) : (
                customers.map(({ id, name, code }) => (
                  <ListRow
                    key={id}
                    title={name}
                    subtitle={code}
                    onPress={() => choose({ id, name })}
                  />
                ))
              )
            }
          </Loaded>
        </Card>
      )}
    </>
  );
}

export function AuditFilters({ value, onChange }: PickerProps<Choices>): ReactNode {
  const { t } = useTranslation('audit');
  const staff = useEveryPage(usePagedRead(adminApi.endpoints.staffMembers, undefined)).data ?? [];
  return (
    <>
      <Row wrap style={styles.pair}>
        <Column style={styles.half}>
          <Select
            label={t('person')}
            options={[
              { value: '', label: t('anyone') },
              ...staff.map(({ id, displayName }) => ({ value: id, label: displayName })),
            ]}
            value={value.actorId}
            onChange={actorId => onChange({ ...value, actorId })}
          />
        </Column>
        <Column style={styles.half}>
          <DayField
            label={t('day')}
            value={value.day}
            onChange={day => onChange({ ...value, day })}
          />
        </Column>
      </Row>
      <CustomerPicker
        value={value.customer}
        onChange={customer => onChange({ ...value, customer })}
      />
      {Object.values(value).some(Boolean) && (
        <Button compact variant="plain" label={t('clear')} onPress={() => onChange(NO_CHOICES)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  pair: { alignItems: 'flex-start' },
  half: { flexGrow: 1, flexBasis: 150 },
});
