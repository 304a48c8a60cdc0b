import type { ComponentType, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Page } from '../../../components/page';
import { Empty } from '../../../components/states';
import { useAccount } from '../../../hooks/use-account';

export function useIsOwner(): boolean {
  return useAccount()?.role === 'owner';
}

/** Explains itself to a branch administrator who opens an owner's screen by its address. */
export function forOwners<Props extends object>(
  Screen: ComponentType<Props>,
): ComponentType<Props> {
  return function OwnersScreen(props: Props): ReactNode {
    const { t } = useTranslation('staff');
    if (useIsOwner()) return <Screen {...props} />;
    return (
      <Page title={t('ownersOnly.title')}>
        <Empty icon="lock" tone="quiet" title={t('ownersOnly.message')} />
      </Page>
    );
  };
}
