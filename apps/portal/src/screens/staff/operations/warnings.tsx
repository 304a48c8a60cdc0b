import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/banner';
import { POLL_MS, useRead } from '../../../hooks/use-read';
import { operationsApi } from '../../../store/operations-api';
import { useIsOwner } from '../admin/owner-only';
import { useStaffNavigation } from '../routes';

/** The dashboard's banners: billing that is paused, a failed backup, and customers locked out. */
export function Warnings(): ReactNode {
  const { t } = useTranslation('staff');
  const navigation = useStaffNavigation();
  const owner = useIsOwner();
  const { data } = useRead(operationsApi.endpoints.warnings, undefined, { pollMs: POLL_MS });
  if (!data) return null;
  const { hold, backup, lockedOut } = data;
  const open = owner ? (): void => navigation.navigate('Operations') : undefined;
  const paused = hold && t(`operations.hold.${hold}`);
  return (
    <>
      <Banner
        tone="bad"
        message={paused && !owner ? `${paused} ${t('operations.tellOwner')}` : paused}
        onPress={open}
      />
      <Banner tone="bad" message={backup && t(`operations.trouble.${backup}`)} onPress={open} />
      {lockedOut.map(({ id, name }) => (
        <Banner
          key={id}
          tone="warning"
          icon="lock"
          message={t('operations.lockedOut', { name })}
          onPress={() => navigation.push('Customer', { id })}
        />
      ))}
    </>
  );
}
