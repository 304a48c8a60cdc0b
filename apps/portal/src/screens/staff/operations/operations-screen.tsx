import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/banner';
import { Page } from '../../../components/page';
import { Loaded } from '../../../components/states';
import { POLL_MS, useRead } from '../../../hooks/use-read';
import { operationsApi } from '../../../store/operations-api';
import { forOwners } from '../admin/owner-only';
import { BackupCard } from './backup-card';
import { DateCard } from './date-card';
import { NumbersCard } from './numbers-card';

function OperationsScreen(): ReactNode {
  const { t } = useTranslation('staff');
  const read = useRead(operationsApi.endpoints.operations, undefined, { pollMs: POLL_MS });
  return (
    <Page title={t('operations.title')} read={read}>
      <Loaded read={read}>
        {({ hold, serverTime, jobsRanAt, numbers, backup }) => (
          <>
            <Banner tone="bad" message={hold && t(`operations.hold.${hold}`)} />
            {hold === 'restored' && <NumbersCard branches={numbers} />}
            {hold && hold !== 'restored' && <DateCard {...{ serverTime, jobsRanAt }} />}
            <BackupCard backup={backup} paused={hold !== null} />
          </>
        )}
      </Loaded>
    </Page>
  );
}

export default forOwners(OperationsScreen);
