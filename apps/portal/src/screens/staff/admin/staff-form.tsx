import {
  type Branch,
  LIMITS,
  type Staff,
  staffCreateRequest,
  staffEditRequest,
  staffRole,
} from '@portal/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Choice } from '../../../components/choice';
import { DetailRow } from '../../../components/detail-row';
import { Field } from '../../../components/field';
import { FieldFrame } from '../../../components/field-frame';
import { Column } from '../../../components/layout';
import { Checkbox, Switch } from '../../../components/toggles';
import { useAccount } from '../../../hooks/use-account';
import type { FieldBinding } from '../../../hooks/use-form';
import { adminApi } from '../../../store/staff-admin-api';
import { useRecordForm } from '../parts/use-record-form';
import { RecordForm, useRecordSaved } from './record-directory';
import { ResetPassword } from './reset-password';

export function BranchBoxes(props: FieldBinding<string[]> & { branches: Branch[] }): ReactNode {
  const { branches, value, onChange, error } = props;
  const { t } = useTranslation('staff');
  const label = t('field.branchIds');
  return (
    <FieldFrame {...{ label, error }} hint={branches.length ? undefined : t('branches.needed')}>
      <Column role="group" aria-label={label} gap={0}>
        {branches.map(({ id, name }) => (
          <Checkbox
            key={id}
            label={name}
            value={value.includes(id)}
            onChange={ticked => onChange(ticked ? [...value, id] : value.filter(one => one !== id))}
          />
        ))}
      </Column>
    </FieldFrame>
  );
}

interface StaffFormProps {
  member: Staff | undefined;
  branches: Branch[];
}

export function StaffForm({ member, branches }: StaffFormProps): ReactNode {
  const { t } = useTranslation('staff');
  const [create] = adminApi.useCreateStaffMutation();
  const [edit] = adminApi.useEditStaffMutation();
  const ownId = useAccount()?.id;
  const form = useRecordForm({
    defaults: {
      displayName: member?.displayName ?? '',
      username: '',
      password: '',
      role: member?.role ?? 'branch_admin',
      branchIds: member?.branchIds ?? [],
      active: member?.active ?? true,
    },
    problems: ({ role, branchIds }) =>
      role === 'owner' || branchIds.length ? {} : { branchIds: { key: 'branchRequired' } },
    create: { schema: staffCreateRequest, send: input => create(input).unwrap() },
    edit: member && {
      schema: staffEditRequest,
      send: changes => edit({ id: member.id, ...changes }).unwrap(),
    },
    onSaved: useRecordSaved(),
  });
  return (
    <>
      <RecordForm title={member?.displayName ?? t('members.new')} form={form}>
        {member && <DetailRow label={t('field.username')} value={member.signInSubject} />}
        <Field label={t('field.displayName')} {...form.field('displayName')} />
        {!member && (
          <>
            <Field
              label={t('field.username')}
              autoCapitalize="none"
              autoComplete="off"
              {...form.field('username')}
            />
            <Field
              secret
              label={t('field.password')}
              hint={t('password.hint', { min: LIMITS.passwordMin })}
              autoComplete="new-password"
              {...form.field('password')}
            />
          </>
        )}
        <Choice
          label={t('field.role')}
          options={staffRole.options.map(value => ({
            value,
            label: t(`role.${value}`),
            detail: t(`members.roleHint.${value}`),
          }))}
          {...form.field('role')}
        />
        {form.values.role === 'branch_admin' && (
          <BranchBoxes branches={branches} {...form.field('branchIds')} />
        )}
        {member && (
          <Switch
            label={t('field.active')}
            detail={t('members.activeHint')}
            {...form.field('active')}
          />
        )}
      </RecordForm>
      {member && member.id !== ownId && <ResetPassword member={member} />}
    </>
  );
}
