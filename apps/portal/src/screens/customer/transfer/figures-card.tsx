import { addDays, LIMITS } from '@portal/contract';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Banner } from '../../../components/banner';
import { Card } from '../../../components/card';
import { Field } from '../../../components/field';
import { FieldFrame } from '../../../components/field-frame';
import { Column, Row } from '../../../components/layout';
import { MonthsPicker } from '../../../components/months-picker';
import { Text } from '../../../components/text';
import { useFormat } from '../../../i18n/format';
import { DateInput } from '../../../platform/date-input';
import { space } from '../../../theme/theme';
import { InvoiceTicks } from '../invoice-ticks';
import { chosenTotal, leastMonths, type Payable, typedAmount } from './entries';
import { ReadingMark, ReadingOffer } from './reading-note';
import type { TransferForm } from './use-transfer-form';

export function FiguresCard({ home, form }: { home: Payable; form: TransferForm }): ReactNode {
  const { t } = useTranslation('pay');
  const format = useFormat();
  const { fontScale } = useWindowDimensions();
  const [typingAmount, setTypingAmount] = useState(false);
  const { entries, submitting } = form;
  const amount = form.field('amount');
  const date = form.field('transferDate');
  const reference = form.field('bankReference');

  // A broken rule shows at once, but not for an empty field or an amount that is half typed.
  const early = (name: 'amount' | 'transferDate' | 'bankReference'): string | undefined =>
    entries[name].trim() ? form.problem(name) : undefined;
  const amountError = amount.error ?? (typingAmount ? undefined : early('amount'));
  const dateError = date.error ?? early('transferDate');

  const ticked = chosenTotal(entries, home);
  const typed = typedAmount(entries, home);
  const differs = typed && ticked && typed !== ticked && !form.problem('amount');
  // In pesos or rupiah an amount is too long to share its row on a small phone.
  const amountWidth = Math.max(100, 48 + 10 * String(Math.max(home.balance, ticked)).length);
  return (
    <Card gap={space.m} style={styles.card}>
      {home.openInvoices.length > 0 && (
        <InvoiceTicks
          home={home}
          disabled={submitting}
          value={entries.invoiceIds}
          onChange={invoiceIds => form.choose({ invoiceIds })}
        />
      )}
      <Banner tone="bad" message={form.field('invoiceIds').error} />
      <MonthsPicker
        ahead={home.ahead}
        value={entries.monthsAhead ?? 0}
        least={leastMonths(home)}
        error={form.field('monthsAhead').error}
        disabled={submitting}
        onChange={monthsAhead => form.choose({ monthsAhead })}
      />
      <Row wrap style={styles.pair}>
        {/* A message about the amount is too long for half a row. */}
        <View style={[styles.half, { flexBasis: amountError ? '100%' : amountWidth * fontScale }]}>
          <Field
            {...amount}
            label={t('transfer.amount')}
            error={amountError}
            inputMode={home.currencyDigits ? 'decimal' : 'numeric'}
            editable={!submitting}
            selectTextOnFocus
            onFocus={() => setTypingAmount(true)}
            onBlur={() => setTypingAmount(false)}
          />
          <ReadingMark name="amount" {...{ home, form }} />
        </View>
        <View style={[styles.half, { flexBasis: 164 * fontScale }]}>
          <FieldFrame label={t('transfer.date')} error={dateError}>
            <DateInput
              label={t('transfer.date')}
              value={date.value}
              onChange={date.onChange}
              min={addDays(home.today, -LIMITS.transferAgeDays)}
              max={home.today}
              invalid={Boolean(dateError)}
            />
          </FieldFrame>
          <ReadingMark name="transferDate" {...{ home, form }} />
        </View>
      </Row>
      <ReadingOffer name="amount" {...{ home, form }} />
      <ReadingOffer name="transferDate" {...{ home, form }} />
      {differs ? (
        <Text variant="caption" tone="quiet">
          {t(typed < ticked ? 'transfer.under' : 'transfer.over', {
            total: format.money(ticked, home),
          })}
        </Text>
      ) : null}
      <Column gap={6}>
        <Field
          {...reference}
          label={t('transfer.reference')}
          placeholder={t('transfer.referenceHint')}
          error={reference.error ?? early('bankReference')}
          autoCapitalize="characters"
          autoComplete="off"
          enterKeyHint="done"
          editable={!submitting}
        />
        <ReadingMark name="bankReference" {...{ home, form }} />
      </Column>
      <ReadingOffer name="bankReference" {...{ home, form }} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: space.m },
  pair: { alignItems: 'flex-start' },
  half: { flexGrow: 1, flexShrink: 1, gap: 6 },
});
