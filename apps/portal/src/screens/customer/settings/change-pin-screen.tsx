import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../../components/toast';
import { useHome } from '../../../hooks/use-home';
import { PinForm } from '../../auth/pin-form';
import type { CustomerScreenProps } from '../routes';

export default function ChangePinScreen({
  navigation,
}: CustomerScreenProps<'ChangePin'>): ReactNode {
  const { t } = useTranslation('auth');
  const code = useHome().data?.customer.code;
  function done(): void {
    showToast(t('changePin.done'));
    navigation.goBack();
  }
  return <PinForm purpose="changePin" code={code} onChanged={done} />;
}
