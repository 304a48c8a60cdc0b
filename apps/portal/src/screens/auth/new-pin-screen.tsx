import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/button';
import { useAppDispatch } from '../../hooks/use-store';
import { authApi } from '../../store/auth-api';
import { pinChangeRequired } from '../../store/session';
import { signOut } from '../../store/sign-out';
import { PinForm } from './pin-form';
import { heldSignIn, holdSignIn } from './typed-sign-in';

export default function NewPinScreen(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const held = heldSignIn();
  function proceed(): void {
    holdSignIn(undefined);
    dispatch(pinChangeRequired(false));
  }
  function leave(): void {
    holdSignIn(undefined);
    dispatch(signOut());
  }
  // Before a restart the PIN may have been saved and the reply lost. Only then does this succeed.
  const replaced = authApi.useMeQuery(undefined, { skip: Boolean(held) }).isSuccess;
  useEffect(() => {
    if (replaced) dispatch(pinChangeRequired(false));
  }, [replaced, dispatch]);
  return (
    <PinForm
      purpose="newPin"
      code={held?.code}
      knownPin={held?.pin}
      onChanged={proceed}
      below={<Button variant="plain" label={t('action.signOut')} onPress={leave} />}
    />
  );
}
