import type { BackupStatus } from '@portal/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/banner';
import { Button } from '../../../components/button';
import { Card } from '../../../components/card';
import { DetailRow } from '../../../components/detail-row';
import { Text } from '../../../components/text';
import { useForm } from '../../../hooks/use-form';
import { useFormat } from '../../../i18n/format';
import { operationsApi } from '../../../store/operations-api';

/** Lines that the server wrote for whoever runs it, which can be copied into a message. */
function OperatorLines({ advice, lines }: { advice: string; lines: string[] }): ReactNode {
  return (
    <>
      <Text variant="detail">{advice}</Text>
      {lines.map(line => (
        <Text key={line} selectable variant="caption" tone="quiet">
          {line}
        </Text>
      ))}
    </>
  );
}

export function BackupCard({
  backup,
  paused,
}: {
  backup: BackupStatus;
  paused: boolean;
}): ReactNode {
  const { t } = useTranslation('staff');
  const format = useFormat();
  const [backUpNow] = operationsApi.useBackUpNowMutation();
  const form = useForm({ defaults: {}, onSubmit: () => backUpNow().unwrap() });
  const { state, lastGoodAt, nextAt, running, trouble, failure, problemCount: count } = backup;
  if (state !== 'on') {
    return (
      <Card title={t('operations.backup.title')}>
        <Banner
          tone={state === 'off' ? 'warning' : 'quiet'}
          message={t(`operations.backup.${state}`)}
        />
      </Card>
    );
  }
  const upcoming = running ? t('operations.backup.running') : nextAt && format.dateTime(nextAt);
  const checked = count ? t('operations.check.problems', { count }) : t('operations.check.sound');
  return (
    <Card title={t('operations.backup.title')}>
      <Banner tone="bad" message={trouble && t(`operations.trouble.${trouble}`)} />
      <DetailRow
        label={t('operations.backup.last')}
        value={lastGoodAt ? format.dateTime(lastGoodAt) : t('operations.backup.none')}
      />
      <DetailRow
        label={t('operations.check.title')}
        value={lastGoodAt && checked}
        tone={count ? 'bad' : 'good'}
      />
      <DetailRow
        label={t('operations.backup.next')}
        value={paused ? t('operations.backup.waits') : upcoming}
      />
      <DetailRow label={t('operations.backup.kept')} value={String(backup.kept)} />
      <Text variant="detail" tone="quiet">
        {t('operations.backup.place')}
      </Text>
      <Text selectable variant="label">
        {backup.lastGoodPlace ?? backup.folder}
      </Text>
      <Banner
        icon="hard-drive"
        message={t('operations.backup.takeAway', { folder: backup.folder })}
      />
      {failure && <OperatorLines advice={t('operations.backup.failure')} lines={[failure]} />}
      {count > 0 && <OperatorLines advice={t('operations.check.advice')} lines={backup.problems} />}
      <Banner tone="bad" message={form.error} />
      <Button
        variant="secondary"
        label={t('operations.backup.now')}
        busy={form.submitting}
        disabled={running || paused || !nextAt}
        onPress={form.submit}
      />
    </Card>
  );
}
