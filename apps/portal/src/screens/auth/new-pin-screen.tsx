import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/button';
import { useAppDispatch } from '../../hooks/use-store';
import { pinChangeRequired } from '../../store/session';
import { signOut } from '../../store/sign-out';
import { PinForm } from './pin-form';
import { holdTypedPin, typedPin } from './typed-pin';

export default function NewPinScreen(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  function proceed(): void {
    holdTypedPin('');
    dispatch(pinChangeRequired(false));
  }
  function leave(): void {
    holdTypedPin('');
    dispatch(signOut());
  }
  return (
    <PinForm
      purpose="newPin"
      knownPin={typedPin()}
      onChanged={proceed}
      below={<Button variant="plain" label={t('action.signOut')} onPress={leave} />}
    />
  );
}
