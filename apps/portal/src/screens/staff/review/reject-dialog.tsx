import { reasonRequest } from '@portal/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Field } from '../../../components/field';
import { useControlStyles } from '../../../components/field-frame';
import { Column } from '../../../components/layout';
import { Pill } from '../../../components/pill';
import { Text } from '../../../components/text';
import { Touchable } from '../../../components/touchable';
import { useForm } from '../../../hooks/use-form';
import { space } from '../../../theme/theme';
import { FormDialog } from '../parts/form-dialog';
import { useKeysOn } from './use-keys-setting';

const COMMON_REASONS = ['notReceived', 'unreadable', 'duplicate', 'mismatch'] as const;

interface RejectDialogProps {
  reject: (reason: string) => Promise<void>;
  onClose: () => void;
}

export function RejectDialog({ reject, onClose }: RejectDialogProps): ReactNode {
  const { t } = useTranslation('staff');
  const keys = useKeysOn();
  const control = useControlStyles();
  const reasons = COMMON_REASONS.map((name, at) => ({
    text: t(`reject.common.${name}`),
    key: String(at + 1),
  }));
  const form = useForm({
    defaults: { reason: '' },
    schema: reasonRequest,
    // A common reason's number, with nothing else in the field, stands for that reason.
    toInput: ({ reason }) => ({
      reason: reasons.find(({ key }) => keys && key === reason.trim())?.text ?? reason,
    }),
    onSubmit: ({ reason }) => reject(reason).then(onClose),
  });
  const send = (text: string): void => {
    form.set('reason', text);
    form.submit();
  };
  return (
    <FormDialog
      danger
      {...{ form, onClose }}
      title={t('reject.title')}
      submitLabel={t('review.reject')}
    >
      <Text variant="detail" tone="quiet">
        {t('reject.hint')}
      </Text>
      <Column gap={space.s}>
        {reasons.map(({ text, key }) => (
          <Touchable
            key={key}
            disabled={form.submitting}
            onPress={() => send(text)}
            style={control.box}
          >
            <Text variant="detail" style={styles.reason}>
              {text}
            </Text>
            {keys && <Pill tone="quiet" label={key} />}
          </Touchable>
        ))}
      </Column>
      <Field
        label={t('reject.own')}
        hint={keys ? t('reject.byNumber') : undefined}
        {...form.field('reason')}
      />
    </FormDialog>
  );
}

const styles = StyleSheet.create({ reason: { flex: 1, minWidth: 0, paddingVertical: space.s } });
