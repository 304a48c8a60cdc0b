import type { Home } from '@portal/contract';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { Banner } from '../../../components/banner';
import { Card } from '../../../components/card';
import { LazyPart } from '../../../components/crash-boundary';
import { ListRow } from '../../../components/list-row';
import { onDemand } from '../../../components/on-demand';
import { showToast } from '../../../components/toast';
import { useOpenPart } from '../../../hooks/use-early-input';
import { useLoadBytes } from '../../../hooks/use-load-bytes';
import { saveFile } from '../../../platform/files';
import { space } from '../../../theme/theme';
import { callBranch } from '../call-branch';

const BankDialog = onDemand(() => import('./bank-dialog'));

/** A closed tab cannot remind anyone, so the web offers what a phone schedules by itself. */
function CalendarRow(): ReactNode {
  const { t } = useTranslation('home');
  const loadBytes = useLoadBytes();
  const [failure, setFailure] = useState<string>();

  async function save(): Promise<void> {
    setFailure(undefined);
    const bytes = await loadBytes('/home/calendar');
    const outcome = await saveFile({ name: 'due-dates.ics', mimeType: 'text/calendar', bytes });
    if (outcome === 'done') showToast(t('help.calendarSaved'));
    if (outcome === 'failed') setFailure(t('help.calendarFailed'));
  }

  return (
    <>
      <ListRow
        icon="calendar"
        title={t('help.calendar')}
        subtitle={t('help.calendarHint')}
        onPress={() => void save().catch((error: Error) => setFailure(error.message))}
      />
      <Banner tone="bad" message={failure} />
    </>
  );
}

export function HelpCard({ home }: { home: Home }): ReactNode {
  const { t } = useTranslation('home');
  const [showingBank, setShowingBank] = useOpenPart('bank');
  const { name, phone, bankName, bankAccount } = home.branch;
  const calendar = Platform.OS === 'web' && Boolean(home.nextBillDate);
  if (!phone && !bankAccount && !calendar) return null;
  return (
    <Card title={t('help.title')} gap={space.xs}>
      {phone ? (
        <ListRow
          icon="phone"
          title={t('help.call', { branch: name })}
          subtitle={phone}
          onPress={() => callBranch(phone)}
        />
      ) : null}
      {bankAccount ? (
        <ListRow
          icon="briefcase"
          title={t('help.bank')}
          subtitle={[bankName, bankAccount].filter(Boolean).join(' · ')}
          onPress={() => setShowingBank(true)}
        />
      ) : null}
      {calendar && <CalendarRow />}
      {showingBank && (
        <LazyPart>
          <BankDialog home={home} onClose={() => setShowingBank(false)} />
        </LazyPart>
      )}
    </Card>
  );
}
