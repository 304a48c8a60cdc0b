import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useBranches } from '../branch-choice';
import type { StaffScreenProps } from '../routes';
import { BranchForm } from './branch-form';
import { forOwners } from './owner-only';
import { RecordDirectory } from './record-directory';

function BranchesScreen({ route, navigation }: StaffScreenProps<'Branches'>): ReactNode {
  const { t } = useTranslation('staff');
  return (
    <RecordDirectory
      id={route.params?.id}
      title={t('branches.title')}
      newLabel={t('branches.new')}
      read={useBranches()}
      empty={{ icon: 'map-pin', title: t('branches.none'), message: t('branches.noneHint') }}
      entry={({ name, currency, timezone }) => ({ title: name, note: `${currency} · ${timezone}` })}
      open={id => navigation.push('Branches', { id })}
      renderForm={branch => <BranchForm branch={branch} />}
    />
  );
}

export default forOwners(BranchesScreen);
