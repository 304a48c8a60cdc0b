import { changePasswordRequest, LIMITS } from '@portal/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Field } from '../../../components/field';
import { showToast } from '../../../components/toast';
import { useForm } from '../../../hooks/use-form';
import { useSecretChange } from '../../../hooks/use-secret-change';
import { adminApi } from '../../../store/staff-admin-api';
import { FormScreen } from '../parts/form-screen';
import type { StaffScreenProps } from '../routes';

export default function PasswordScreen({ navigation }: StaffScreenProps<'Password'>): ReactNode {
  const { t } = useTranslation('staff');
  const [send] = adminApi.useChangePasswordMutation();
  const change = useSecretChange((currentPassword, newPassword) =>
    send({ currentPassword, newPassword }).unwrap(),
  );
  const form = useForm({
    defaults: { currentPassword: '', newPassword: '', repeated: '' },
    schema: changePasswordRequest,
    problems: ({ newPassword, repeated }) =>
      newPassword === repeated ? {} : { repeated: t('password.mismatch') },
    async onSubmit({ currentPassword, newPassword }) {
      await change(currentPassword, newPassword);
      showToast(t('password.changed'));
      navigation.goBack();
    },
  });
  const title = t('password.title');
  return (
    <FormScreen {...{ title, form }} subtitle={t('password.effect')} submitLabel={title}>
      <Field
        secret
        label={t('password.current')}
        autoComplete="current-password"
        {...form.field('currentPassword')}
      />
      <Field
        secret
        label={t('password.new')}
        hint={t('password.hint', { min: LIMITS.passwordMin })}
        autoComplete="new-password"
        {...form.field('newPassword')}
      />
      <Field
        secret
        label={t('password.repeat')}
        autoComplete="new-password"
        {...form.field('repeated')}
      />
    </FormScreen>
  );
}
