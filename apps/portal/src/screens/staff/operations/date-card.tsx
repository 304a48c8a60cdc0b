import type { Operations } from '@portal/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/banner';
import { Button } from '../../../components/button';
import { Card } from '../../../components/card';
import { useConfirm } from '../../../components/confirm';
import { DetailRow } from '../../../components/detail-row';
import { Text } from '../../../components/text';
import { showToast } from '../../../components/toast';
import { useForm } from '../../../hooks/use-form';
import { useFormat } from '../../../i18n/format';
import { operationsApi } from '../../../store/operations-api';

export function DateCard({
  serverTime,
  jobsRanAt,
}: Pick<Operations, 'serverTime' | 'jobsRanAt'>): ReactNode {
  const { t } = useTranslation('staff');
  const format = useFormat();
  const confirm = useConfirm();
  const [confirmDate] = operationsApi.useConfirmDateMutation();
  const form = useForm({
    defaults: {},
    async onSubmit() {
      const agreed = await confirm({
        title: t('operations.date.question', { time: format.dateTime(serverTime) }),
        message: t('operations.date.effect'),
        confirmLabel: t('operations.resume'),
        danger: true,
      });
      if (!agreed) return;
      await confirmDate({ serverTime }).unwrap();
      showToast(t('operations.date.confirmed'));
    },
  });
  return (
    <Card title={t('operations.date.title')}>
      <DetailRow
        label={t('operations.date.server')}
        value={format.dateTime(serverTime)}
        tone="bad"
      />
      <DetailRow
        label={t('operations.date.lastRun')}
        value={jobsRanAt && format.dateTime(jobsRanAt)}
      />
      <Text variant="detail" tone="quiet">
        {t('operations.date.advice')}
      </Text>
      <Banner tone="bad" message={form.error} />
      <Button
        variant="secondary"
        label={t('operations.date.confirm')}
        busy={form.submitting}
        onPress={form.submit}
      />
    </Card>
  );
}
