import { changePinRequest } from '@portal/contract';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Field } from '../../components/field';
import { useForm } from '../../hooks/use-form';
import { useLockout } from '../../hooks/use-lockout';
import { useSecretChange } from '../../hooks/use-secret-change';
import { isApiError } from '../../services/http';
import { authApi } from '../../store/auth-api';
import { FormPage } from './form-page';
import { PinField } from './pin-field';

interface PinFormProps {
  purpose: 'newPin' | 'changePin';
  /** Shown so that a password manager saves the new PIN under it. */
  code: string | undefined;
  /** The current PIN, when it was typed a moment ago and need not be asked for. */
  knownPin?: string;
  onChanged: () => void;
  below?: ReactNode;
}

export function PinForm(props: PinFormProps): ReactNode {
  const { purpose, code, knownPin = '', onChanged, below } = props;
  const { t } = useTranslation('auth');
  const [changePin] = authApi.useChangePinMutation();
  const { secondsLeft, watch } = useLockout();
  const change = useSecretChange((currentPin, newPin) =>
    watch(changePin({ currentPin, newPin }).unwrap()),
  );
  const [askCurrent, setAskCurrent] = useState(!knownPin);
  const form = useForm({
    defaults: { currentPin: knownPin, newPin: '', repeated: '' },
    schema: changePinRequest,
    problems: ({ currentPin, newPin, repeated }) => ({
      newPin: newPin && newPin === currentPin ? { key: 'pinUnchanged' } : undefined,
      repeated: repeated === newPin ? undefined : t('pin.mismatch'),
    }),
    async onSubmit({ currentPin, newPin }) {
      try {
        await change(currentPin, newPin);
      } catch (error) {
        if (isApiError(error) && error.fields?.currentPin) setAskCurrent(true);
        throw error;
      }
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
      {code && (
        <Field
          readOnly
          label={t('customer.code')}
          autoComplete="username"
          value={code}
          onChange={() => undefined}
        />
      )}
      {askCurrent && <PinField label={t(`${purpose}.current`)} {...form.field('currentPin')} />}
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
