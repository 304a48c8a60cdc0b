import type { PaymentDetail, SplitRequest } from '@portal/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '../../../components/text';
import { useForm } from '../../../hooks/use-form';
import { useFormat } from '../../../i18n/format';
import { FormDialog } from '../parts/form-dialog';
import { allParts, type OtherPart, readSplit } from './other-parts';
import { SplitParts, useSplitProblem } from './split-parts';

interface SplitDialogProps {
  payment: PaymentDetail;
  approve: (request: SplitRequest) => Promise<void>;
  onClose: () => void;
}

/** Approves a transfer under review for several customers. */
export function SplitDialog({ payment, approve, onClose }: SplitDialogProps): ReactNode {
  const { t } = useTranslation(['staff', 'problems']);
  const format = useFormat();
  const splitProblem = useSplitProblem();
  const { customerId: id, customerName: name = '', amount: total } = payment;
  const form = useForm({
    defaults: { parts: [] as OtherPart[] },
    problems: ({ parts }) => ({
      parts: parts.length
        ? splitProblem(readSplit(parts, payment), total, name)
        : t('problems:partsTooFew'),
    }),
    onSubmit: ({ parts }) =>
      approve({ parts: allParts(id, total, readSplit(parts, payment)) }).then(onClose),
  });
  const amount = format.money(total, payment);
  return (
    <FormDialog
      {...{ form, onClose }}
      title={t('split.title')}
      submitLabel={t('split.approve', { amount })}
    >
      <Text tone="quiet">{t('split.effect', { amount })}</Text>
      <SplitParts
        searching
        payer={{ id, name }}
        total={total}
        unit={payment}
        {...form.field('parts')}
      />
    </FormDialog>
  );
}
