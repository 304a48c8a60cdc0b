import { type ReactNode, useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Banner } from '../../components/banner';
import { Button } from '../../components/button';
import { Card } from '../../components/card';
import { IconDisc } from '../../components/icon';
import { Column, Row } from '../../components/layout';
import { Logo, TestMark } from '../../components/provider-mark';
import { ProviderContext } from '../../components/shell';
import { Text } from '../../components/text';
import { usePortal } from '../../hooks/use-portal';
import { useAppSelector } from '../../hooks/use-store';
import { openAddress } from '../../platform/open-address';
import { serverUrl } from '../../platform/server-url';
import { makeStyles, space } from '../../theme/theme';
import { PreferencePicker } from '../appearance-rows';
import type { AuthScreenProps } from './routes';

const BUBBLES = [
  { name: 'credit-card', tone: 'brand', size: 48, at: { left: 14, top: 14 } },
  { name: 'check-circle', tone: 'good', size: 42, at: { right: 26, top: 0 } },
  { name: 'bell', tone: 'warning', size: 38, at: { left: 34, bottom: 8 } },
  { name: 'file-text', tone: 'brand', size: 50, at: { right: 6, bottom: 18 } },
] as const;

export default function WelcomeScreen({ navigation }: AuthScreenProps<'Welcome'>): ReactNode {
  const { t } = useTranslation('auth');
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const needsSetup = usePortal()?.needsSetup;
  const expired = useAppSelector(state => state.lastSignOut === 'expired');
  const edges = { paddingTop: insets.top + space.l, paddingBottom: insets.bottom + space.l };
  return (
    <ScrollView role="main" contentContainerStyle={[styles.page, edges]}>
      <Column gap={space.gutter} style={styles.column}>
        <Column gap={space.s} style={styles.centred}>
          <View style={[styles.centred, styles.picture]}>
            {BUBBLES.map(({ at, ...bubble }) => (
              <View key={bubble.name} style={[styles.bubble, at]}>
                <IconDisc {...bubble} />
              </View>
            ))}
            <View style={styles.logo}>
              <Logo size={72} />
            </View>
          </View>
          <Text variant="amount" level={1} align="center">
            {useContext(ProviderContext).name}
          </Text>
          <TestMark />
          <Text tone="quiet" align="center">
            {t('welcome.intro')}
          </Text>
        </Column>
        <Card gap={space.m}>
          {expired && <Banner tone="warning" icon="clock" message={t('welcome.expired')} />}
          {needsSetup && (
            <Banner
              icon="settings"
              message={t('welcome.needsSetup')}
              onPress={() => navigation.navigate('Setup')}
            />
          )}
          <Button
            icon="user"
            label={t('welcome.customer')}
            onPress={() => navigation.navigate('CustomerSignIn')}
          />
          <Button
            variant="secondary"
            icon="briefcase"
            label={t('staff.title')}
            onPress={() => navigation.navigate('StaffSignIn')}
          />
        </Card>
        <Row wrap gap={0} style={styles.centred}>
          <Button
            compact
            variant="plain"
            icon="shield"
            label={t('welcome.verify')}
            onPress={() => openAddress(`${serverUrl}/verify`)}
          />
          <Row wrap gap={0} style={styles.centred}>
            <PreferencePicker compact name="language" />
            <PreferencePicker compact name="theme" />
          </Row>
        </Row>
      </Column>
    </ScrollView>
  );
}

const useStyles = makeStyles(colours => ({
  page: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: space.gutter },
  column: { alignSelf: 'center', width: '100%', maxWidth: 440 },
  centred: { alignItems: 'center', justifyContent: 'center' },
  picture: { width: 280, height: 170 },
  bubble: { position: 'absolute' },
  logo: {
    padding: space.xl,
    borderRadius: 999,
    backgroundColor: colours.card,
    boxShadow: `0 4px 16px ${colours.shadow}`,
  },
}));
