import {
  type ServiceStatus,
  type StatusChange,
  statusChangeRequest,
  type StatusPreview,
  type WorklistKind,
  type WorklistRow,
} from '@portal/contract';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/banner';
import { DetailRow } from '../../../components/detail-row';
import { Field } from '../../../components/field';
import { Loaded } from '../../../components/states';
import { Text } from '../../../components/text';
import { Checkbox } from '../../../components/toggles';
import { useForm } from '../../../hooks/use-form';
import { useRead } from '../../../hooks/use-read';
import { serviceApi } from '../../../store/service-api';
import { FormDialog } from '../parts/form-dialog';
import { useListMoney } from '../parts/use-list-money';
import { BulkResult } from './bulk-result';

const TARGETS: Record<WorklistKind, ServiceStatus> = {
  suspend: 'suspended',
  cut_off: 'cut_off',
  reconnect: 'active',
};

function Totals({ totals, crediting }: StatusPreview & { crediting: boolean }): ReactNode {
  const { t } = useTranslation('service');
  const money = useListMoney();
  const rows = totals.flatMap(total => [
    { label: t('bulk.credited'), amount: crediting ? total.credited : 0, total },
    { label: t('bulk.billed'), amount: total.billed, total },
  ]);
  const moved = rows.filter(({ amount }) => amount > 0);
  if (moved.length === 0) return <Banner message={t('bulk.noMoney')} />;
  return moved.map(({ label, amount, total }) => (
    <DetailRow key={label + total.currency} label={label} value={money(amount, total)} />
  ));
}

interface BulkDialogProps {
  list: WorklistKind;
  /** As they were on screen at the click. */
  rows: WorklistRow[];
  onClose: () => void;
}

export function BulkDialog({ list, rows, onClose }: BulkDialogProps): ReactNode {
  const { t } = useTranslation(['service', 'staff']);
  const [change] = serviceApi.useChangeStatusesMutation();
  const [result, setResult] = useState<StatusChange>();
  const order = { customerIds: rows.map(row => row.id), serviceStatus: TARGETS[list] };
  const bills = list !== 'suspend';
  const preview = useRead(serviceApi.endpoints.statusPreview, order, { skip: !bills || !!result });
  const ready = !bills || preview.fresh;
  const form = useForm({
    defaults: { reason: '', creditUnusedDays: true },
    schema: statusChangeRequest,
    toInput: values => ({
      ...order,
      ...values,
      reason: values.reason.trim() || undefined,
      listed: rows,
    }),
    async onSubmit(input) {
      // Enter in the reason field submits too.
      if (ready) setResult(await change(input).unwrap());
    },
  });
  if (result) return <BulkResult {...{ list, rows, result, onClose }} />;

  const count = rows.length;
  const overruled = rows.filter(row => row.holds.length > 0).length;
  const { creditUnusedDays } = form.values;
  return (
    <FormDialog
      {...{ form, onClose }}
      title={t(`bulk.title.${list}`, { count })}
      submitLabel={t(`act.${list}`, { count })}
      danger={list !== 'reconnect'}
      disabled={!ready}
    >
      <Text tone="quiet">{t(`bulk.effect.${list}`)}</Text>
      {overruled > 0 && (
        <Banner tone="warning" message={t('bulk.overruled', { count: overruled })} />
      )}
      {bills && (
        <Loaded read={preview}>{data => <Totals {...data} crediting={creditUnusedDays} />}</Loaded>
      )}
      {preview.data?.totals.some(total => total.credited > 0) && (
        <Checkbox
          label={t('status.creditDays')}
          detail={t('status.creditDaysHint')}
          {...form.field('creditUnusedDays')}
        />
      )}
      <Field label={t('staff:status.reason')} {...form.field('reason')} />
    </FormDialog>
  );
}
