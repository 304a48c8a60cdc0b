import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Loaded } from '../../../components/states';
import { usePagedRead } from '../../../hooks/use-read';
import { adminApi } from '../../../store/staff-admin-api';
import { BranchPicker, useBranches, useBranchId } from '../branch-choice';
import { useEveryPage } from '../parts/use-every-page';
import { useListMoney } from '../parts/use-list-money';
import type { StaffScreenProps } from '../routes';
import { PlanForm } from './plan-form';
import { RecordDirectory } from './record-directory';

export default function PlansScreen({ route, navigation }: StaffScreenProps<'Plans'>): ReactNode {
  const { t } = useTranslation('staff');
  const money = useListMoney();
  const branches = useBranches();
  const plans = useEveryPage(usePagedRead(adminApi.endpoints.plans, { branchId: useBranchId() }));
  const branchName = (id: string): string | undefined =>
    branches.data?.find(branch => branch.id === id)?.name;
  return (
    <RecordDirectory
      id={route.params?.id}
      title={t('plans.title')}
      newLabel={t('plans.new')}
      read={plans}
      filters={<BranchPicker />}
      empty={{ icon: 'wifi', title: t('plans.none'), message: t('plans.noneHint') }}
      entry={plan => ({
        title: plan.name,
        figure: money(plan.monthlyPrice, plan),
        note: [t('plans.speed', { speed: plan.speedMbps }), branchName(plan.branchId)]
          .filter(Boolean)
          .join(' · '),
      })}
      open={id => navigation.push('Plans', { id })}
      renderForm={plan => (
        <Loaded read={branches}>{all => <PlanForm plan={plan} branches={all} />}</Loaded>
      )}
    />
  );
}
