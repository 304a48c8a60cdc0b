import { type ReactNode, Suspense } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/banner';
import { usePagedRead } from '../../../hooks/use-read';
import { statementsApi } from '../../../store/statements-api';
import { useStaffNavigation } from '../routes';

function Alerted({ count }: { count: number }): ReactNode {
  const { t } = useTranslation('spreadsheets');
  const navigation = useStaffNavigation();
  return (
    <Banner
      tone="bad"
      message={t('alerts.banner', { count })}
      onPress={() => navigation.navigate('BankAlerts')}
    />
  );
}

/** Leads to the bank alerts of all the account's branches. It draws nothing while there are none. */
export function BankAlertsBanner(): ReactNode {
  const count = usePagedRead(statementsApi.endpoints.bankAlerts, {}).data?.length ?? 0;
  // Its text loads on first use, which must not blank the page around it.
  return <Suspense>{count > 0 && <Alerted count={count} />}</Suspense>;
}
