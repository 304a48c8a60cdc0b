import { refundOutcomeRequest } from '@portal/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Choice } from '../../../components/choice';
import { Field } from '../../../components/field';
import { useForm } from '../../../hooks/use-form';
import { cardDeskApi } from '../../../store/card-desk-api';
import { FormDialog } from '../parts/form-dialog';

interface SettleRefundProps {
  id: string;
  /** Already worded. */
  amount: string;
  onClose: () => void;
}

const ANSWERS = ['made', 'notMade'] as const;

/** Neither answer is chosen at first, since a wrong one loses someone's money. */
export function SettleRefundDialog({ id, amount, onClose }: SettleRefundProps): ReactNode {
  const { t } = useTranslation(['cardDesk', 'staff', 'common']);
  const [settle] = cardDeskApi.useSettleCardRefundMutation();
  const form = useForm({
    defaults: { made: null as (typeof ANSWERS)[number] | null, reason: '' },
    schema: refundOutcomeRequest,
    toInput: ({ made, reason }) => ({ made: made && made === 'made', reason }),
    onSubmit: input =>
      settle({ id, ...input })
        .unwrap()
        .then(onClose),
  });
  return (
    <FormDialog
      title={t('refunds.settleTitle', { amount })}
      submitLabel={t('common:action.save')}
      {...{ form, onClose }}
    >
      <Choice
        label={t('refunds.settleEffect')}
        options={ANSWERS.map(value => ({ value, label: t(`refunds.${value}`) }))}
        {...form.field('made')}
      />
      <Field label={t('staff:field.reason')} {...form.field('reason')} />
    </FormDialog>
  );
}
