import type { SlipAudience } from '@portal/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/banner';
import { Button } from '../../../components/button';
import { Card } from '../../../components/card';
import { useConfirm } from '../../../components/confirm';
import { Text } from '../../../components/text';
import { useRead } from '../../../hooks/use-read';
import { importApi } from '../../../store/import-api';
import { space } from '../../../theme/theme';

interface SlipsCardProps {
  branchId: string;
  onStart: (customerIds: string[]) => void;
}

function useAudience(branchId: string, who: SlipAudience): { ids?: string[]; error?: string } {
  const { data, error } = useRead(importApi.endpoints.slipAudience, { branchId, who });
  return { ids: data?.customerIds, error: error?.message };
}

/** Offers slips for those who have no PIN yet, and new ones for everyone who has not signed in. */
export function SlipsCard({ branchId, onStart }: SlipsCardProps): ReactNode {
  const { t } = useTranslation('spreadsheets');
  const confirm = useConfirm();
  const { ids: withoutPin = [] } = useAudience(branchId, 'no_pin');
  const { ids: waiting, error } = useAudience(branchId, 'not_signed_in');

  async function reissue(ids: string[]): Promise<void> {
    const agreed = await confirm({
      title: t('slips.reissueTitle', { count: ids.length }),
      message: t('slips.reissueMessage'),
      confirmLabel: t('slips.reissueConfirm'),
    });
    if (agreed) onStart(ids);
  }

  return (
    <Card title={t('slips.title')} gap={space.m}>
      <Text variant="detail" tone="quiet">
        {t(waiting?.length === 0 ? 'slips.nobody' : 'slips.about')}
      </Text>
      <Banner tone="bad" message={error} />
      {withoutPin.length > 0 && <Text variant="detail">{t('slips.withoutPin')}</Text>}
      {withoutPin.length > 0 && (
        <Button
          icon="printer"
          label={t('slips.first', { count: withoutPin.length })}
          onPress={() => onStart(withoutPin)}
        />
      )}
      {waiting && waiting.length > withoutPin.length && (
        <Button
          variant="secondary"
          label={t('slips.reissue', { count: waiting.length })}
          onPress={() => reissue(waiting)}
        />
      )}
    </Card>
  );
}
