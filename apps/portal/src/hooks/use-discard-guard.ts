import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '../components/confirm';

/** Asks before the screen is left while `dirty`. */
export function useDiscardGuard(dirty: boolean, onDiscard?: () => void): void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  usePreventRemove(dirty, async ({ data }) => {
    const discard = await confirm({
      title: t('discard.title'),
      message: t('discard.message'),
      confirmLabel: t('discard.confirm'),
      cancelLabel: t('discard.cancel'),
      danger: true,
    });
    if (!discard) return;
    onDiscard?.();
    navigation.dispatch(data.action);
  });
}
