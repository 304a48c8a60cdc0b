import { changePinRequest } from '@portal/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useForm } from '../../hooks/use-form';
import { useLockout } from '../../hooks/use-lockout';
import { authApi } from '../../store/auth-api';
import { FormPage } from './form-page';
import { PinField } from './pin-field';

interface PinFormProps {
  purpose: 'newPin' | 'changePin';
  /** The current PIN, when it was typed a moment ago and need not be asked for. */
  knownPin?: string;
  onChanged: () => void;
  below?: ReactNode;
}

export function PinForm({ purpose, knownPin = '', onChanged, below }: PinFormProps): ReactNode {
  const { t } = useTranslation('auth');
  const [changePin] = authApi.useChangePinMutation();
  const { secondsLeft, watch } = useLockout();
  const form = useForm({
    defaults: { currentPin: knownPin, newPin: '', repeated: '' },
    schema: changePinRequest,
    problems: ({ currentPin, newPin, repeated }) => ({
      newPin: newPin && newPin === currentPin ? { key: 'pinUnchanged' } : undefined,
      repeated: repeated === newPin ? undefined : t('pin.mismatch'),
    }),
    async onSubmit(request) {
      await watch(changePin(request).unwrap());
      onChanged();
    },
  });
  return (
    <FormPage
      icon="lock"
      title={t(`${purpose}.title`)}
      intro={t(`${purpose}.intro`)}
      submitLabel={t('pin.save')}
      {...{ form, secondsLeft, below }}
    >
      {!knownPin && <PinField label={t(`${purpose}.current`)} {...form.field('currentPin')} />}
      <PinField
        label={t('pin.new')}
        hint={t('pin.hint')}
        autoComplete="new-password"
        {...form.field('newPin')}
      />
      <PinField label={t('pin.repeat')} autoComplete="new-password" {...form.field('repeated')} />
    </FormPage>
  );
}
