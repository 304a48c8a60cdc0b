import { customerSignInRequest } from '@portal/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Field } from '../../components/field';
import { useEarlyForm } from '../../hooks/use-early-input';
import { useForm } from '../../hooks/use-form';
import { useLockout } from '../../hooks/use-lockout';
import { useAppDispatch } from '../../hooks/use-store';
import { authApi } from '../../store/auth-api';
import { signedIn } from '../../store/session';
import { BranchHelp } from './branch-help';
import { FormPage } from './form-page';
import { PinField } from './pin-field';
import type { AuthScreenProps } from './routes';
import { holdSignIn } from './typed-sign-in';

export default function CustomerSignInScreen({
  route,
}: AuthScreenProps<'CustomerSignIn'>): ReactNode {
  const { t } = useTranslation('auth');
  const dispatch = useAppDispatch();
  const [signIn] = authApi.useCustomerSignInMutation();
  const { secondsLeft, watch } = useLockout();
  const form = useForm({
    defaults: { code: String(route.params?.code ?? ''), pin: '' },
    schema: customerSignInRequest,
    async onSubmit(request) {
      const session = await watch(signIn(request).unwrap());
      holdSignIn(session.mustChangePin ? request : undefined);
      dispatch(signedIn(session));
    },
  });
  useEarlyForm(form);
  return (
    <FormPage
      icon="user"
      title={t('customer.title')}
      intro={t('customer.intro')}
      submitLabel={t('signIn')}
      {...{ form, secondsLeft }}
      below={<BranchHelp />}
    >
      <Field
        label={t('customer.code')}
        autoCapitalize="characters"
        autoComplete="username"
        {...form.field('code')}
      />
      <PinField label={t('customer.pin')} hint={t('customer.pinHint')} {...form.field('pin')} />
    </FormPage>
  );
}
