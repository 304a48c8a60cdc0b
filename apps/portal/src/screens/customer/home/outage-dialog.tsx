import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/button';
import { DetailRow } from '../../../components/detail-row';
import { Dialog } from '../../../components/dialog';
import { Text } from '../../../components/text';
import { useFormat } from '../../../i18n/format';
import { callBranch } from '../call-branch';
import type { OutageProps } from './outage-notice';

export default function OutageDialog(props: OutageProps & { onClose: () => void }): ReactNode {
  const { outage, stage, phone, utcOffsetMinutes, onClose } = props;
  const { t } = useTranslation('home');
  const format = useFormat();
  const call = phone ? (
    <Button
      variant="secondary"
      icon="phone"
      label={t('service.call', { phone })}
      onPress={() => callBranch(phone)}
    />
  ) : undefined;
  return (
    <Dialog open title={t(`outage.title.${stage}`)} onClose={onClose} footer={call}>
      <Text selectable>{outage.message}</Text>
      <DetailRow label={t('outage.area')} value={outage.sector} />
      <DetailRow
        label={t('outage.start')}
        value={format.dateTime(outage.startsAt, utcOffsetMinutes)}
      />
      <DetailRow
        label={t('outage.end')}
        value={
          outage.expectedEnd
            ? format.dateTime(outage.expectedEnd, utcOffsetMinutes)
            : t('outage.noEnd')
        }
      />
      <DetailRow
        label={t('outage.updated')}
        value={format.dateTime(outage.updatedAt, utcOffsetMinutes)}
      />
    </Dialog>
  );
}
