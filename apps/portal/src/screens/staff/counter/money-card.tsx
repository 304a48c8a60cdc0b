import { type Currency, LIMITS } from '@portal/contract';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PixelRatio, StyleSheet, View } from 'react-native';
import { Card } from '../../../components/card';
import { Field } from '../../../components/field';
import { Row } from '../../../components/layout';
import { Text } from '../../../components/text';
import { useFormat } from '../../../i18n/format';
import { space, useIsWide } from '../../../theme/theme';
import { DayField } from '../parts/day-field';
import { onFreshEnter } from './fresh-enter';
import { MethodChoice } from './method-choice';
import type { Recording } from './use-record-payment';

/** How much was paid, how and when. */
export function MoneyCard({
  recording,
  unit,
}: {
  recording: Recording;
  unit: Currency;
}): ReactNode {
  const { t } = useTranslation(['staff', 'proof']);
  const format = useFormat();
  const { form, draft, picture, change } = recording;
  const { values } = form;
  const cash = draft.method === 'cash';
  // At a desk, Enter records the amount as filled in. On a phone, a keyboard would cover the form.
  const wide = useIsWide();
  const [first] = useState(wide && (draft.amountText ? 'handed' : 'amount'));
  const [opening, setOpening] = useState(true);
  const focusOf = (name: typeof first): object => ({
    autoFocus: opening && first === name,
    onFocus: () => setOpening(false),
  });
  const enter = { onSubmitEditing: wide ? onFreshEnter(form.submit) : undefined };
  const fromPicture = (typed: unknown, read: unknown): string | undefined =>
    typed === null && read ? t('proof:reading.read') : undefined;
  return (
    <Card gap={space.m}>
      <MethodChoice value={draft.method} onChange={method => form.set('method', method)} />
      <Row wrap style={styles.pair}>
        <View style={styles.half}>
          <Field
            selectTextOnFocus
            label={`${t('field.amount')} (${unit.currency})`}
            hint={fromPicture(values.amount, picture?.amount)}
            inputMode="decimal"
            {...form.field('amount')}
            {...enter}
            {...focusOf('amount')}
            value={draft.amountText}
          />
        </View>
        {cash && (
          <View style={styles.half}>
            <Field
              label={t('counter.handed')}
              placeholder={t('counter.exact')}
              inputMode="decimal"
              {...form.field('handed')}
              {...enter}
              {...focusOf('handed')}
            />
          </View>
        )}
      </Row>
      {change !== undefined && (
        <Row spread wrap role="status" aria-live="polite">
          <Text variant="strong">{t('counter.change')}</Text>
          <Text variant="title" tone="good">
            {format.money(change, unit)}
          </Text>
        </Row>
      )}
      <Row wrap style={styles.pair}>
        <View style={styles.half}>
          <DayField
            label={t('counter.paidOn')}
            hint={fromPicture(values.paidOn, picture?.transferDate)}
            {...form.field('paidOn')}
            value={draft.paidOn}
          />
        </View>
        <View style={styles.half}>
          <Field
            label={t(`counter.reference.${draft.method}`)}
            hint={
              fromPicture(values.bankReference, picture?.bankReference) ??
              t(draft.method === 'transfer' ? 'counter.referenceHint' : 'optional')
            }
            autoCapitalize="characters"
            maxLength={LIMITS.bankReference}
            {...form.field('bankReference')}
            {...enter}
            value={draft.bankReference}
          />
        </View>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  pair: { alignItems: 'flex-start' },
  half: { flexGrow: 1, flexShrink: 1, flexBasis: 145 * PixelRatio.getFontScale(), minWidth: 0 },
});
