import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/card';
import { ListRow } from '../../../components/list-row';
import { usePagedRead } from '../../../hooks/use-read';
import { adminApi } from '../../../store/staff-admin-api';
import { customersApi } from '../../../store/staff-customers-api';
import { useBranches } from '../branch-choice';
import { NEW } from '../parts/directory';
import { useStaffNavigation } from '../routes';

/** What a new installation needs, in order. It goes away with the first customer. */
export function FirstSteps(): ReactNode {
  const { t } = useTranslation('staff');
  const navigation = useStaffNavigation();
  const noCustomers =
    usePagedRead(customersApi.endpoints.customers, { limit: 1 }).data?.length === 0;
  const branches = useBranches().data;
  const plans = usePagedRead(adminApi.endpoints.plans, {}, { skip: !noCustomers }).data;
  if (!noCustomers || !branches || !plans) return null;

  const hasBranch = branches.length > 0;
  const hasPlan = plans.length > 0;
  const steps = [
    {
      name: 'branch',
      icon: 'map-pin',
      done: hasBranch,
      go: !hasBranch && (() => navigation.navigate('Branches', { id: NEW })),
    },
    {
      name: 'plan',
      icon: 'wifi',
      done: hasPlan,
      go: hasBranch && !hasPlan && (() => navigation.navigate('Plans', { id: NEW })),
    },
    {
      name: 'customer',
      icon: 'user-plus',
      done: false,
      go: hasPlan && (() => navigation.navigate('NewCustomer')),
    },
    {
      name: 'import',
      icon: 'upload',
      done: false,
      go: hasPlan && (() => navigation.navigate('Import')),
    },
  ] as const;
  return (
    <Card title={t('start.title')}>
      {steps.map(({ name, icon, done, go }) => (
        <ListRow
          key={name}
          icon={done ? 'check' : icon}
          tone={done ? 'good' : go ? 'brand' : 'quiet'}
          title={t(`start.${name}`)}
          subtitle={t(done ? 'start.done' : `start.${name}Hint`)}
          onPress={go || undefined}
        />
      ))}
    </Card>
  );
}
