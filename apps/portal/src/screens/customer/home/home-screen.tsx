import { lazy, type ReactNode, Suspense, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ButtonRow } from '../../../components/button';
import { Card } from '../../../components/card';
import { Page } from '../../../components/page';
import { Loaded } from '../../../components/states';
import { ServicePill } from '../../../components/status-pills';
import { useHome } from '../../../hooks/use-home';
import type { CustomerScreenProps } from '../routes';

const PaySheet = lazy(() => import('../card/pay-sheet'));

export default function HomeScreen({ navigation }: CustomerScreenProps<'Home'>): ReactNode {
  const { t } = useTranslation('home');
  const read = useHome();
  const [paying, setPaying] = useState(false);
  return (
    <Page title={t('title')} read={read}>
      <Loaded read={read}>
        {home => (
          <Card title={home.plan.name} action={<ServicePill status={home.serviceStatus} />}>
            <ButtonRow
              buttons={[
                home.cardAvailable && { label: t('payNow'), onPress: () => setPaying(true) },
                {
                  label: t('recordTransfer'),
                  variant: 'secondary',
                  onPress: () => navigation.navigate('Transfer'),
                },
              ]}
            />
            <Suspense>
              {paying && <PaySheet home={home} onClose={() => setPaying(false)} />}
            </Suspense>
          </Card>
        )}
      </Loaded>
    </Page>
  );
}
