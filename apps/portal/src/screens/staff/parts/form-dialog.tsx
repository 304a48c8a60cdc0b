import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/banner';
import { ButtonRow } from '../../../components/button';
import type { Question } from '../../../components/confirm';
import { Dialog } from '../../../components/dialog';
import type { Form } from '../../../hooks/use-form';

export type FormState = Pick<Form<unknown>, 'submit' | 'submitting' | 'dirty' | 'error'>;

export interface FooterQuestion extends Omit<Question, 'title'> {
  onAnswer: (agreed: boolean) => void;
}

interface FormDialogProps {
  title: string;
  form: FormState;
  submitLabel: string;
  danger?: boolean;
  disabled?: boolean;
  /** Takes the place of the buttons. iOS cannot open the app's own question over a dialog. */
  question?: FooterQuestion;
  onClose: () => void;
  children: ReactNode;
}

function Asking(question: FooterQuestion): ReactNode {
  const { t } = useTranslation();
  const { message, confirmLabel, cancelLabel = t('action.back'), danger, onAnswer } = question;
  // The safe answer lies where the button just pressed was, so a double tap agrees to nothing.
  return (
    <>
      <Banner tone="warning" message={message} />
      <ButtonRow
        buttons={[
          {
            label: confirmLabel,
            variant: danger ? 'danger' : 'primary',
            onPress: () => onAnswer(true),
          },
          { label: cancelLabel, variant: 'secondary', onPress: () => onAnswer(false) },
        ]}
      />
    </>
  );
}

/** A short form in a dialog. Only its Cancel button drops what was typed without asking. */
export function FormDialog(props: FormDialogProps): ReactNode {
  const { title, form, submitLabel, danger, disabled, onClose, children } = props;
  const { t } = useTranslation();
  const [leaving, setLeaving] = useState(false);
  const discard: FooterQuestion = {
    message: t('discard.message'),
    confirmLabel: t('discard.confirm'),
    cancelLabel: t('discard.cancel'),
    danger: true,
    onAnswer: agreed => (agreed ? onClose() : setLeaving(false)),
  };
  const question = leaving ? discard : props.question;
  const leave = (): void => {
    if (form.dirty) setLeaving(true);
    else if (!form.submitting) onClose();
  };
  const buttons = (
    <>
      <Banner tone="bad" message={form.error} />
      <ButtonRow
        buttons={[
          {
            label: t('action.cancel'),
            variant: 'secondary',
            disabled: form.submitting,
            onPress: onClose,
          },
          {
            label: submitLabel,
            variant: danger ? 'danger' : 'primary',
            busy: form.submitting,
            disabled,
            onPress: form.submit,
          },
        ]}
      />
    </>
  );
  return (
    <Dialog
      open
      title={title}
      onClose={leave}
      footer={question ? <Asking {...question} /> : buttons}
    >
      {children}
    </Dialog>
  );
}
