import type { Branch } from '@portal/contract';
import { type ReactNode, useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { Page, type PageProps } from '../../../components/page';
import { Select } from '../../../components/select';
import { Empty, Loaded } from '../../../components/states';
import { BranchChoice, useBranches } from '../branch-choice';

/** A file belongs to one branch: the chosen one, or the only one. */
function useWorkingBranch(): Branch | undefined {
  const { branchId } = useContext(BranchChoice);
  const branches = useBranches().data ?? [];
  return branches.length === 1 ? branches[0] : branches.find(({ id }) => id === branchId);
}

/** Draws nothing for an account that has only one branch. */
export function WorkingBranchSelect(): ReactNode {
  const { t } = useTranslation('spreadsheets');
  const { branchId, choose } = useContext(BranchChoice);
  const branches = useBranches().data ?? [];
  if (branches.length < 2) return null;
  const options = branches.map(({ id, name }) => ({ value: id, label: name }));
  return (
    <Select
      hideLabel
      label={t('branch.label')}
      placeholder={t('branch.choose')}
      options={options}
      value={branchId}
      onChange={choose}
    />
  );
}

interface ForOneBranchProps extends Pick<PageProps, 'title' | 'width'> {
  /** Draws the whole page. */
  children: (branch: Branch) => ReactNode;
  /** What can be done before a branch is chosen. */
  meanwhile?: ReactNode;
}

/** Asks for the branch first, where there are several. */
export function ForOneBranch({ children, meanwhile, ...page }: ForOneBranchProps): ReactNode {
  const { t } = useTranslation('spreadsheets');
  const branches = useBranches();
  const branch = useWorkingBranch();
  if (branch) return children(branch);
  return (
    <Page {...page}>
      <WorkingBranchSelect />
      <Loaded read={branches}>
        {({ length }) => (
          <>
            <Empty
              icon="map-pin"
              title={t(length ? 'branch.needed' : 'branch.none')}
              message={t(length ? 'branch.neededHint' : 'branch.noneHint')}
            />
            {length > 0 && meanwhile}
          </>
        )}
      </Loaded>
    </Page>
  );
}
