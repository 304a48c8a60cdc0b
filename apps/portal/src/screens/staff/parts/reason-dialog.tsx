import { reasonRequest } from '@portal/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Field } from '../../../components/field';
import { Text } from '../../../components/text';
import { useForm } from '../../../hooks/use-form';
import { FormDialog } from './form-dialog';

interface ReasonDialogProps {
  title: string;
  /** What the action will do. */
  message: string;
  submitLabel: string;
  danger?: boolean;
  /** What the field starts with. */
  reason?: string;
  send: (reason: string) => Promise<unknown>;
  onClose: () => void;
}

/** Asks for the reason that an action needs, and closes once the action is done. */
export function ReasonDialog(props: ReasonDialogProps): ReactNode {
  const { message, send, reason: suggested = '', ...dialog } = props;
  const { t } = useTranslation('staff');
  const form = useForm({
    defaults: { reason: suggested },
    schema: reasonRequest,
    onSubmit: ({ reason }) => send(reason).then(dialog.onClose),
  });
  return (
    <FormDialog form={form} {...dialog}>
      <Text tone="quiet">{message}</Text>
      <Field autoFocus label={t('field.reason')} {...form.field('reason')} />
    </FormDialog>
  );
}
