import { type CardPayer, type Payer, type PayerDetail, payerSchema } from '@portal/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Field, type FieldProps } from '../../../components/field';
import { Text } from '../../../components/text';
import { useForm } from '../../../hooks/use-form';
import { FormDialog } from '../../staff/parts/form-dialog';

interface PayerDialogProps {
  details: CardPayer['details'];
  onSave: (payer: Payer) => void;
  onClose: () => void;
}

const KEYPADS: Record<PayerDetail, Partial<FieldProps>> = {
  name: { autoComplete: 'name', autoCapitalize: 'words' },
  email: { autoComplete: 'email', inputMode: 'email', autoCapitalize: 'none' },
  phone: { autoComplete: 'tel', inputMode: 'tel' },
  idNumber: { autoCapitalize: 'characters' },
};

/** A dialog, since the keyboard would cover a field in the sheet. */
export default function PayerDialog({ details, onSave, onClose }: PayerDialogProps): ReactNode {
  const { t } = useTranslation('card');
  const form = useForm({
    defaults: Object.fromEntries(details.map(({ detail, value }) => [detail, value ?? ''])),
    schema: payerSchema,
    onSubmit(payer) {
      onSave(payer);
      onClose();
    },
  });
  return (
    <FormDialog title={t('payer.title')} submitLabel={t('payer.save')} {...{ form, onClose }}>
      <Text tone="quiet">{t('payer.why')}</Text>
      {details.map(({ detail }) => (
        <Field
          key={detail}
          label={t(`payer.${detail}`)}
          {...KEYPADS[detail]}
          {...form.field(detail)}
        />
      ))}
    </FormDialog>
  );
}
