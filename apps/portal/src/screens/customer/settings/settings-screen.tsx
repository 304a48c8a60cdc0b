import type { Home } from '@portal/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/banner';
import { Button } from '../../../components/button';
import { Card } from '../../../components/card';
import { CopyButton } from '../../../components/copy-button';
import { DetailRow } from '../../../components/detail-row';
import { Freshness } from '../../../components/freshness';
import { Divider } from '../../../components/layout';
import { ListRow } from '../../../components/list-row';
import { Page } from '../../../components/page';
import { Switch } from '../../../components/toggles';
import { useSignOut } from '../../../hooks/use-account';
import { useHome } from '../../../hooks/use-home';
import { accountApi } from '../../../store/account-api';
import { space } from '../../../theme/theme';
import { AppearanceRows } from '../../appearance-rows';
import { callBranch } from '../call-branch';
import { NoticePermissionBanner } from '../notice-permission-banner';
import type { CustomerScreenProps } from '../routes';

function Reminders({ home, readAt }: { home: Home; readAt: number }): ReactNode {
  const { t } = useTranslation('account');
  const [save, saving] = accountApi.useSavePreferencesMutation();
  // The switch moves at once, and holds until Home has been read again or the save has failed.
  const unconfirmed = saving.isLoading || (saving.fulfilledTimeStamp ?? 0) >= readAt;
  const chosen = unconfirmed ? saving.originalArgs?.remindersOn : undefined;
  return (
    <>
      <Switch
        icon="bell"
        label={t('settings.reminders')}
        detail={t('settings.remindersHint')}
        value={chosen ?? home.customer.remindersOn}
        onChange={remindersOn => void save({ remindersOn })}
      />
      <Banner tone="bad" message={saving.error?.message} />
      <Divider />
    </>
  );
}

export default function SettingsScreen({ navigation }: CustomerScreenProps<'Settings'>): ReactNode {
  const { t } = useTranslation(['account', 'common']);
  const read = useHome();
  const signOut = useSignOut();
  const home = read.data;
  const phone = home?.branch.phone;
  return (
    <Page title={t('settings.title')}>
      <Freshness read={read} />
      {home && (
        <Card title={home.customer.name}>
          <DetailRow label={t('settings.code')} value={home.customer.code}>
            <CopyButton label={t('settings.code')} value={home.customer.code} />
          </DetailRow>
          <DetailRow label={t('settings.branch')} value={home.branch.name} />
        </Card>
      )}
      <Card gap={space.xs} spacing="rows">
        {home && <Reminders home={home} readAt={read.updatedAt ?? 0} />}
        <ListRow
          icon="lock"
          title={t('settings.changePin')}
          onPress={() => navigation.navigate('ChangePin')}
        />
        <Divider />
        <AppearanceRows />
        {phone ? (
          <>
            <Divider />
            <ListRow
              icon="phone"
              title={t('settings.call')}
              subtitle={phone}
              onPress={() => callBranch(phone)}
            />
          </>
        ) : null}
      </Card>
      <NoticePermissionBanner />
      <Button
        variant="danger"
        icon="log-out"
        label={t('common:action.signOut')}
        onPress={signOut}
      />
    </Page>
  );
}
