import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/banner';
import { IconButton } from '../../components/button';
import { useAppDispatch, useAppSelector } from '../../hooks/use-store';
import { forgetsUnlessAdded } from '../../platform/home-screen';
import { preferencesChanged } from '../../store/preferences';

/** Safari has no prompt that a page can raise, so this says where its own command is. */
export function HomeScreenOffer(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const declined = useAppSelector(state => state.preferences.homeScreenDeclined);
  if (declined || !forgetsUnlessAdded()) return null;
  const decline = (): void => void dispatch(preferencesChanged({ homeScreenDeclined: true }));
  return (
    <Banner
      icon="share"
      message={t('homeScreen.offer')}
      action={<IconButton icon="x" label={t('homeScreen.decline')} onPress={decline} />}
    />
  );
}
