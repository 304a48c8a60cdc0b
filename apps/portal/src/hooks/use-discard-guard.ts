import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '../components/confirm';
import { warnBeforeLeaving } from '../platform/leave-warning';

/** Asks before the screen is left, or the page reloaded or closed, while `dirty`. */
export function useDiscardGuard(dirty: boolean, onDiscard?: () => void): void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  useEffect(() => (dirty ? warnBeforeLeaving() : undefined), [dirty]);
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
