import type { Home } from '@portal/contract';
import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { LazyPart } from '../../../components/crash-boundary';
import { Column } from '../../../components/layout';
import { onDemand } from '../../../components/on-demand';
import { Page } from '../../../components/page';
import type { Read } from '../../../components/read';
import { Loaded } from '../../../components/states';
import { SHORT_BELOW } from '../../../config/breakpoints';
import { useOpenPart } from '../../../hooks/use-early-input';
import { useHome } from '../../../hooks/use-home';
import { POLL_MS } from '../../../hooks/use-read';
import { useAppSelector } from '../../../hooks/use-store';
import { homeApi } from '../../../store/home-api';
import { space } from '../../../theme/theme';
import { HomeScreenOffer } from '../home-screen-offer';
import { NoticePermissionBanner } from '../notice-permission-banner';
import { LastPaymentsCard, OpenInvoicesCard } from './activity-cards';
import { BalanceCard } from './balance-card';
import { Greeting } from './greeting';
import { HelpCard } from './help-card';
import { ServiceCard } from './service-card';

const PaySheet = onDemand(() => import('../card/pay-sheet'));

/** A card payment is settled within seconds, and its customer is watching. */
const PROCESSING_POLL_MS = 4000;

const isProcessing = (home: Home | undefined): boolean =>
  home?.unsettledPayments.some(payment => payment.status === 'processing') ?? false;

const selectHome = homeApi.endpoints.home.select();

function Standing({ home, read }: { home: Home; read: Read<Home> }): ReactNode {
  const [paying, setPaying] = useOpenPart('pay');
  // On a small phone the status, the balance and the buttons must fit beside whatever else is said.
  const short = useWindowDimensions().height < SHORT_BELOW;
  const crowded =
    short &&
    (home.serviceStatus !== 'active' ||
      Boolean(home.outage) ||
      home.balance <= 0 ||
      read.error !== undefined ||
      isProcessing(home));
  const spacing = crowded ? 'tight' : 'usual';
  return (
    <Column gap={crowded ? space.s + 2 : space.m + 2}>
      <Greeting name={home.customer.name} read={read} brief={crowded} />
      <ServiceCard home={home} fetchedAt={read.updatedAt} spacing={spacing} />
      <BalanceCard home={home} spacing={spacing} onPayByCard={() => setPaying(true)} />
      {paying && (
        <LazyPart>
          <PaySheet home={home} onClose={() => setPaying(false)} />
        </LazyPart>
      )}
      <NoticePermissionBanner />
      <HomeScreenOffer />
      <OpenInvoicesCard home={home} />
      <LastPaymentsCard home={home} />
      <HelpCard home={home} />
    </Column>
  );
}

export default function HomeScreen(): ReactNode {
  const { t } = useTranslation();
  const processing = useAppSelector(state => isProcessing(selectHome(state).data));
  const read = useHome({ pollMs: processing ? PROCESSING_POLL_MS : POLL_MS, freshSeconds: 2 });
  return (
    <Page hideTitle title={t('tabs.home')} read={read}>
      <Loaded read={read}>{home => <Standing home={home} read={read} />}</Loaded>
    </Page>
  );
}
