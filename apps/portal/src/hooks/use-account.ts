import type { Account } from '@portal/contract';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '../components/confirm';
import { signOut } from '../store/sign-out';
import { useAppDispatch, useAppSelector } from './use-store';

export function useAccount(): Account | undefined {
  return useAppSelector(state => state.session?.account);
}

/** Asks first, then signs out. */
export function useSignOut(): () => Promise<void> {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  return async () => {
    const agreed = await confirm({
      title: t('signOut.title'),
      message: t('signOut.message'),
      confirmLabel: t('action.signOut'),
    });
    if (agreed) dispatch(signOut());
  };
}
