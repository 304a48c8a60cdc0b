import type { StatusChange, WorklistKind, WorklistRow } from '@portal/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/banner';
import { ButtonRow } from '../../../components/button';
import { DetailRow } from '../../../components/detail-row';
import { Dialog } from '../../../components/dialog';
import { Text } from '../../../components/text';
import { serviceApi } from '../../../store/service-api';

interface BulkResultProps {
  list: WorklistKind;
  rows: WorklistRow[];
  result: StatusChange;
  onClose: () => void;
}

/** Says how many changed and names everyone who was skipped. A suspension can be undone from here. */
export function BulkResult({ list, rows, result, onClose }: BulkResultProps): ReactNode {
  const { t } = useTranslation(['service', 'common']);
  const [reconnect, undoing] = serviceApi.useChangeStatusesMutation();
  const { changed, skipped } = undoing.data ?? result;
  const done = undoing.data ? 'reconnect' : list;

  function undo(): void {
    const ids = new Set(changed.map(({ id }) => id));
    const listed = rows
      .filter(row => ids.has(row.id))
      .map(({ id, arrears }) => ({ id, arrears, holds: [], serviceStatus: 'suspended' as const }));
    void reconnect({
      customerIds: [...ids],
      serviceStatus: 'active',
      reason: t('bulk.undone'),
      listed,
    });
  }

  const footer = (
    <>
      <Banner tone="bad" message={undoing.error?.message} />
      <ButtonRow
        buttons={[
          done === 'suspend' &&
            changed.length > 0 && {
              label: t('bulk.undo'),
              variant: 'secondary',
              busy: undoing.isLoading,
              onPress: undo,
            },
          { label: t('common:action.done'), disabled: undoing.isLoading, onPress: onClose },
        ]}
      />
    </>
  );
  return (
    <Dialog open title={t(`bulk.done.${done}`, { count: changed.length })} {...{ onClose, footer }}>
      {changed.length > 0 && <Text tone="quiet">{t('bulk.told')}</Text>}
      {skipped.length > 0 && (
        <Banner tone="warning" message={t('bulk.skipped', { count: skipped.length })} />
      )}
      {skipped.map(({ id, name, code, reason }) => (
        <DetailRow key={id} label={`${name} · ${code}`} value={t(`skip.${reason}`)} />
      ))}
    </Dialog>
  );
}
