import type { Home } from '@portal/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner } from '../../../components/banner';
import { Button } from '../../../components/button';
import { Text } from '../../../components/text';
import { useFormat } from '../../../i18n/format';
import { makeStyles } from '../../../theme/theme';
import { typedAmount } from './entries';
import type { TransferForm } from './use-transfer-form';

const FIELD_LABELS = [
  ['photo', 'photo.title'],
  ['invoiceIds', 'ticks.title'],
  ['monthsAhead', 'ahead.title'],
  ['amount', 'transfer.amount'],
  ['transferDate', 'transfer.date'],
  ['bankReference', 'transfer.reference'],
] as const;

function UploadBar({ percent }: { percent: number }): ReactNode {
  const { t } = useTranslation('pay');
  const styles = useStyles();
  return (
    <View
      role="progressbar"
      aria-label={t('transfer.upload')}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.sent, { width: `${percent}%` }]} />
    </View>
  );
}

interface SubmitBarProps {
  home: Home;
  form: TransferForm;
  disabled: boolean;
}

export function SubmitBar({ home, form, disabled }: SubmitBarProps): ReactNode {
  const { t } = useTranslation('pay');
  const format = useFormat();
  const amount = typedAmount(form.entries, home);
  const percent = form.progress === undefined ? undefined : Math.floor(form.progress * 100);
  // On a small phone the field at fault may be out of view.
  const faulty = FIELD_LABELS.filter(([name]) => form.field(name).error).map(([, key]) => t(key));

  function label(): string {
    if (percent === 100) return t('transfer.saving');
    if (percent !== undefined) return t('transfer.sending', { percent });
    return amount
      ? t('transfer.submitAmount', { amount: format.money(amount, home) })
      : t('transfer.submit');
  }

  return (
    <>
      <Banner tone="bad" message={form.error} />
      {faulty.length > 0 && (
        <Text variant="detail" tone="bad" align="center">
          {t('transfer.check', { fields: faulty.join(', ') })}
        </Text>
      )}
      {percent !== undefined && <UploadBar percent={percent} />}
      <Button label={label()} busy={form.submitting} disabled={disabled} onPress={form.submit} />
    </>
  );
}

const useStyles = makeStyles(colours => ({
  track: { height: 6, borderRadius: 3, overflow: 'hidden', backgroundColor: colours.line },
  sent: { height: '100%', borderRadius: 3, backgroundColor: colours.fill },
}));
