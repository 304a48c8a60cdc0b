import { LIMITS, setupRequest } from '@portal/contract';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Field } from '../../components/field';
import { Page } from '../../components/page';
import { Empty } from '../../components/states';
import { useForm } from '../../hooks/use-form';
import { usePortal } from '../../hooks/use-portal';
import { useAppDispatch } from '../../hooks/use-store';
import { serverUrl } from '../../platform/server-url';
import { linkedSetupToken } from '../../platform/setup-link';
import { authApi } from '../../store/auth-api';
import { signedIn } from '../../store/session';
import { FormPage } from './form-page';
import type { AuthScreenProps } from './routes';

export default function SetupScreen({ navigation }: AuthScreenProps<'Setup'>): ReactNode {
  const { t } = useTranslation('auth');
  const dispatch = useAppDispatch();
  const portal = usePortal();
  const [setUp] = authApi.useSetUpMutation();
  const [askToken, setAskToken] = useState(!linkedSetupToken);
  const form = useForm({
    defaults: {
      token: linkedSetupToken,
      providerName: '',
      publicUrl: serverUrl,
      displayName: '',
      username: '',
      password: '',
    },
    schema: setupRequest,
    async onSubmit(request) {
      const reply = await setUp(request);
      if (reply.data) return dispatch(signedIn(reply.data));
      // The link's token may be what was refused, so it can be corrected from here on.
      setAskToken(true);
      throw reply.error;
    },
  });

  if (portal?.needsSetup === false) {
    const action = { label: t('staff.title'), onPress: () => navigation.replace('StaffSignIn') };
    return (
      <Page title={t('setup.title')}>
        <Empty icon="check" tone="good" title={t('setup.done')} action={action} />
      </Page>
    );
  }
  return (
    <FormPage
      icon="settings"
      title={t('setup.title')}
      intro={t('setup.intro')}
      submitLabel={t('setup.submit')}
      form={form}
    >
      {askToken && (
        <Field
          label={t('setup.token')}
          hint={t('setup.tokenHint')}
          autoCapitalize="none"
          {...form.field('token')}
        />
      )}
      <Field
        label={t('setup.providerName')}
        hint={t('setup.providerNameHint')}
        {...form.field('providerName')}
      />
      <Field
        label={t('setup.publicUrl')}
        hint={t('setup.publicUrlHint')}
        inputMode="url"
        autoCapitalize="none"
        {...form.field('publicUrl')}
      />
      <Field label={t('setup.displayName')} autoComplete="name" {...form.field('displayName')} />
      <Field
        label={t('staff.username')}
        autoCapitalize="none"
        autoComplete="username"
        {...form.field('username')}
      />
      <Field
        secret
        label={t('staff.password')}
        hint={t('setup.passwordHint', { min: LIMITS.passwordMin })}
        autoComplete="new-password"
        {...form.field('password')}
      />
    </FormPage>
  );
}
