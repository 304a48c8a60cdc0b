import type { Branch } from '@portal/contract';
import { createContext, type ReactNode, useContext } from 'react';
import { useTranslation } from 'react-i18next';
import type { PagedRead } from '../../components/read';
import { Select } from '../../components/select';
import { usePagedRead } from '../../hooks/use-read';
import { adminApi } from '../../store/staff-admin-api';
import { useEveryPage } from './parts/use-every-page';

const ALL = 'all';

/** The branch that the lists of every tab are narrowed to. Undefined means all of them. */
export const BranchChoice = createContext<{
  branchId: string | undefined;
  choose: (branchId: string | undefined) => void;
}>({ branchId: undefined, choose: () => undefined });

export function useBranchId(): string | undefined {
  return useContext(BranchChoice).branchId;
}

/** Every branch in the account's scope. */
export function useBranches(): PagedRead<Branch> {
  return useEveryPage(usePagedRead(adminApi.endpoints.branches, undefined));
}

/** The branch that a new record starts in: the chosen one, or else the only one. */
export function useLikelyBranch(branches: Branch[]): Branch | undefined {
  const branchId = useBranchId();
  const open = branches.filter(branch => branch.active);
  return open.length === 1 ? open[0] : open.find(branch => branch.id === branchId);
}

/** Draws nothing for an account that has only one branch. */
export function BranchPicker(): ReactNode {
  const { t } = useTranslation('staff');
  const { branchId, choose } = useContext(BranchChoice);
  const branches = useBranches().data ?? [];
  if (branches.length < 2 && !branchId) return null;
  return (
    <Select
      hideLabel
      label={t('field.branchId')}
      options={[
        { value: ALL, label: t('allBranches') },
        ...branches.map(({ id, name }) => ({ value: id, label: name })),
      ]}
      value={branchId ?? ALL}
      onChange={chosen => choose(chosen === ALL ? undefined : chosen)}
    />
  );
}
