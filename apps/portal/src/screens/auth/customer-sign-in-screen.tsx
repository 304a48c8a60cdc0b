import { customerSignInRequest } from '@portal/contract';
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
import { PinField } from './pin-field';
import { holdTypedPin } from './typed-pin';

export default function CustomerSignInScreen(): ReactNode {
  const { t } = useTranslation('auth');
  const dispatch = useAppDispatch();
  const [signIn] = authApi.useCustomerSignInMutation();
  const { secondsLeft, watch } = useLockout();
  const form = useForm({
    defaults: { code: '', pin: '' },
    schema: customerSignInRequest,
    async onSubmit(request) {
      const session = await watch(signIn(request).unwrap());
      holdTypedPin(session.mustChangePin ? request.pin : '');
      dispatch(signedIn(session));
    },
  });
  return (
    <FormPage
      icon="user"
      title={t('customer.title')}
      intro={t('customer.intro')}
      submitLabel={t('signIn')}
      {...{ form, secondsLeft }}
      below={
        <Text variant="detail" tone="quiet" align="center">
          {t('customer.forgot')}
        </Text>
      }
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
