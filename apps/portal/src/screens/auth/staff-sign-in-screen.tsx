import { staffSignInRequest } from '@portal/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Field } from '../../components/field';
import { Text } from '../../components/text';
import { useForm } from '../../hooks/use-form';
import { useLockout } from '../../hooks/use-lockout';
import { useAppDispatch } from '../../hooks/use-store';
import { authApi } from '../../store/auth-api';
import { signedIn } from '../../store/session';
import { FormPage } from './form-page';

export default function StaffSignInScreen(): ReactNode {
  const { t } = useTranslation('auth');
  const dispatch = useAppDispatch();
  const [signIn] = authApi.useStaffSignInMutation();
  const { secondsLeft, watch } = useLockout();
  const form = useForm({
    defaults: { username: '', password: '' },
    schema: staffSignInRequest,
    onSubmit: async request => dispatch(signedIn(await watch(signIn(request).unwrap()))),
  });
  return (
    <FormPage
      icon="briefcase"
      title={t('staff.title')}
      intro={t('staff.intro')}
      submitLabel={t('signIn')}
      {...{ form, secondsLeft }}
      below={
        <Text variant="detail" tone="quiet" align="center">
          {t('staff.forgot')}
        </Text>
      }
    >
      <Field
        label={t('staff.username')}
        autoCapitalize="none"
        autoComplete="username"
        {...form.field('username')}
      />
      <Field
        secret
        label={t('staff.password')}
        autoComplete="current-password"
        {...form.field('password')}
      />
    </FormPage>
  );
}
