import type { Staff } from '@portal/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Loaded } from '../../../components/states';
import { usePagedRead } from '../../../hooks/use-read';
import { adminApi } from '../../../store/staff-admin-api';
import { useBranches } from '../branch-choice';
import { useEveryPage } from '../parts/use-every-page';
import type { StaffScreenProps } from '../routes';
import { forOwners } from './owner-only';
import { RecordDirectory } from './record-directory';
import { StaffForm } from './staff-form';

function StaffScreen({ route, navigation }: StaffScreenProps<'Staff'>): ReactNode {
  const { t } = useTranslation('staff');
  const branches = useBranches();
  const members = useEveryPage(usePagedRead(adminApi.endpoints.staffMembers, undefined));
  const scopeOf = ({ role, branchIds }: Staff): string => {
    const names = branches.data?.flatMap(({ id, name }) => (branchIds.includes(id) ? name : []));
    return role === 'owner' || !names ? t(`role.${role}`) : names.join(', ');
  };
  return (
    <RecordDirectory
      id={route.params?.id}
      title={t('members.title')}
      newLabel={t('members.new')}
      read={members}
      empty={{ icon: 'user-check', title: t('members.none') }}
      entry={member => ({
        title: member.displayName,
        note: `${member.signInSubject} · ${scopeOf(member)}`,
      })}
      open={id => navigation.push('Staff', { id })}
      renderForm={member => (
        <Loaded read={branches}>{all => <StaffForm member={member} branches={all} />}</Loaded>
      )}
    />
  );
}

export default forOwners(StaffScreen);
