import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/button';
import { Card, ListCard } from '../../../components/card';
import { IconDisc } from '../../../components/icon';
import { Divider, Row } from '../../../components/layout';
import { ListRow } from '../../../components/list-row';
import { Page } from '../../../components/page';
import { Text } from '../../../components/text';
import { useAccount, useSignOut } from '../../../hooks/use-account';
import { space } from '../../../theme/theme';
import { AppearanceRows } from '../../appearance-rows';
import { useIsOwner } from '../admin/owner-only';
import type { StaffScreenProps } from '../routes';

const TILES = [
  { screen: 'Report', icon: 'bar-chart-2', label: 'report.title', owners: false },
  { screen: 'Plans', icon: 'wifi', label: 'plans.title', owners: false },
  { screen: 'Statements', icon: 'file-text', label: 'more.statements', owners: false },
  { screen: 'CreditMany', icon: 'gift', label: 'credits:many.title', owners: false },
  { screen: 'Import', icon: 'upload', label: 'more.import', owners: false },
  { screen: 'CardAlerts', icon: 'credit-card', label: 'alerts.title', owners: false },
  { screen: 'Branches', icon: 'map-pin', label: 'branches.title', owners: true },
  { screen: 'Staff', icon: 'user-check', label: 'members.title', owners: true },
  { screen: 'Routers', icon: 'share-2', label: 'service:routers.title', owners: true },
  { screen: 'Provider', icon: 'briefcase', label: 'provider.title', owners: true },
  { screen: 'Audit', icon: 'list', label: 'audit.title', owners: true },
  { screen: 'Operations', icon: 'shield', label: 'operations.title', owners: true },
] as const;

export default function MoreScreen({ navigation }: StaffScreenProps<'More'>): ReactNode {
  const { t } = useTranslation(['staff', 'common', 'service', 'credits']);
  const name = useAccount()?.name;
  const owner = useIsOwner();
  const signOut = useSignOut();
  const role = t(owner ? 'role.owner' : 'role.branch_admin');
  return (
    <Page title={t('more.title')} subtitle={`${name} · ${role}`}>
      <Row wrap style={styles.tiles}>
        {TILES.filter(tile => owner || !tile.owners).map(({ screen, icon, label }) => (
          <ListCard key={screen} style={styles.tile} onPress={() => navigation.navigate(screen)}>
            <IconDisc name={icon} size={36} />
            <Text variant="label" style={styles.label}>
              {t(label)}
            </Text>
          </ListCard>
        ))}
      </Row>
      <Card gap={space.xs} spacing="rows">
        <ListRow
          icon="lock"
          title={t('password.title')}
          onPress={() => navigation.navigate('Password')}
        />
        <Divider />
        <AppearanceRows />
      </Card>
      <Button
        variant="danger"
        icon="log-out"
        label={t('common:action.signOut')}
        onPress={signOut}
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  tiles: { alignItems: 'stretch' },
  tile: {
    flexGrow: 1,
    flexBasis: '40%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s + 2,
    paddingHorizontal: space.s + 2,
  },
  label: { flex: 1, minWidth: 0 },
});
