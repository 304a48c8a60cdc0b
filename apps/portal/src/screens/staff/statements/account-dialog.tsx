import {
  type BankAccount,
  bankAccountCreateRequest,
  bankAccountEditRequest,
  type Branch,
} from '@portal/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Field } from '../../../components/field';
import { Switch } from '../../../components/toggles';
import { statementsApi } from '../../../store/statements-api';
import { BranchBoxes } from '../admin/staff-form';
import { useBranches } from '../branch-choice';
import { FormDialog } from '../parts/form-dialog';
import { useRecordForm } from '../parts/use-record-form';

interface AccountDialogProps {
  branch: Branch;
  /** Undefined for a new one. */
  account: BankAccount | undefined;
  onClose: () => void;
}

export function AccountDialog({ branch, account, onClose }: AccountDialogProps): ReactNode {
  const { t } = useTranslation(['spreadsheets', 'common']);
  const branches = useBranches().data?.filter(({ currency }) => currency === branch.currency);
  const [create] = statementsApi.useCreateBankAccountMutation();
  const [edit] = statementsApi.useEditBankAccountMutation();
  const form = useRecordForm({
    defaults: {
      name: account?.name ?? '',
      number: account?.number ?? '',
      branchIds: account?.branchIds ?? [branch.id],
      active: account?.active ?? true,
    },
    create: { schema: bankAccountCreateRequest, send: input => create(input).unwrap() },
    edit: account && {
      schema: bankAccountEditRequest,
      send: changes => edit({ id: account.id, ...changes }).unwrap(),
    },
    onSaved: onClose,
  });
  return (
    <FormDialog
      title={account?.name ?? t('accounts.add')}
      submitLabel={t('common:action.save')}
      {...{ form, onClose }}
    >
      <Field label={t('accounts.name')} {...form.field('name')} />
      <Field label={t('accounts.number')} {...form.field('number')} />
      <BranchBoxes branches={branches ?? [branch]} {...form.field('branchIds')} />
      {account && (
        <Switch
          label={t('accounts.active')}
          detail={t('accounts.activeHint')}
          {...form.field('active')}
        />
      )}
    </FormDialog>
  );
}
