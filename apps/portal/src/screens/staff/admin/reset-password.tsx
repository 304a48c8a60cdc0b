import { LIMITS, passwordResetRequest, type Staff } from '@portal/contract';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/button';
import { Field } from '../../../components/field';
import { Text } from '../../../components/text';
import { showToast } from '../../../components/toast';
import { useForm } from '../../../hooks/use-form';
import { adminApi } from '../../../store/staff-admin-api';
import { FormDialog } from '../parts/form-dialog';

function ResetDialog({ member, onClose }: { member: Staff; onClose: () => void }): ReactNode {
  const { t } = useTranslation('staff');
  const [reset] = adminApi.useResetStaffPasswordMutation();
  const form = useForm({
    defaults: { password: '' },
    schema: passwordResetRequest,
    async onSubmit(input) {
      await reset({ id: member.id, ...input }).unwrap();
      showToast(t('password.changed'));
      onClose();
    },
  });
  const title = t('members.reset');
  return (
    <FormDialog {...{ title, form, onClose }} submitLabel={title}>
      <Text tone="quiet">{t('members.resetHint', { name: member.displayName })}</Text>
      <Field
        secret
        autoFocus
        label={t('password.new')}
        hint={t('password.hint', { min: LIMITS.passwordMin })}
        autoComplete="new-password"
        {...form.field('password')}
      />
    </FormDialog>
  );
}

export function ResetPassword({ member }: { member: Staff }): ReactNode {
  const { t } = useTranslation('staff');
  const [open, setOpen] = useState(false);
  return (
    <>
      <Button
        variant="secondary"
        icon="key"
        label={t('members.reset')}
        onPress={() => setOpen(true)}
      />
      {open && <ResetDialog member={member} onClose={() => setOpen(false)} />}
    </>
  );
}
