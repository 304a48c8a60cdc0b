import type { Counter, Customer } from '@portal/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Banner } from '../../../components/banner';
import { Button } from '../../../components/button';
import { Column, Row } from '../../../components/layout';
import { Page } from '../../../components/page';
import { useDiscardGuard } from '../../../hooks/use-discard-guard';
import { useRead } from '../../../hooks/use-read';
import { useFormat } from '../../../i18n/format';
import { counterApi } from '../../../store/counter-api';
import { customersApi } from '../../../store/staff-customers-api';
import { space, useIsWide } from '../../../theme/theme';
import { PhotoCard } from '../../customer/transfer/photo-card';
import { useReceiptPhoto } from '../../customer/transfer/use-receipt-photo';
import { PageOnceLoaded } from '../parts/form-screen';
import { type StaffScreenProps, useStaffNavigation } from '../routes';
import { PayerCard, PurposeCard } from './account-cards';
import { MoneyCard } from './money-card';
import { useWarnings } from './standing-words';
import { useRecordPayment } from './use-record-payment';

function RecordForm({ customer, latest }: { customer: Customer; latest: Counter }): ReactNode {
  const { t } = useTranslation('staff');
  const format = useFormat();
  const navigation = useStaffNavigation();
  const wide = useIsWide();
  const warnings = useWarnings(latest);
  const recording = useRecordPayment(customer, latest, ({ id }, change) =>
    navigation.popTo('Counter', { paid: id, change: change ? `${change}` : undefined }),
  );
  const { form, draft } = recording;
  const source = useReceiptPhoto(photo => form.set('photo', photo), !form.submitting);
  const entered = Object.values(form.values).some(value => value?.length ?? value);
  useDiscardGuard(entered && !form.submitting);

  const payer = (
    <>
      <PayerCard {...{ customer, recording }} />
      {warnings.map(({ id, message }) => (
        <Banner
          key={id}
          tone="warning"
          message={message}
          onPress={() => navigation.push('Payment', { id })}
        />
      ))}
    </>
  );
  const money = <MoneyCard recording={recording} unit={customer} />;
  const purpose = <PurposeCard {...{ customer, recording }} />;
  const picture = (
    <>
      <PhotoCard
        field={form.field('photo')}
        source={source}
        proof={recording.proof}
        disabled={form.submitting}
      />
      {form.values.photo && (
        <Button
          compact
          variant="plain"
          label={t('counter.removePicture')}
          disabled={form.submitting}
          onPress={() => form.set('photo', null)}
        />
      )}
    </>
  );
  const amount = draft.total && format.money(draft.total, customer);
  const footer = (
    <>
      <Banner tone="bad" message={form.error} />
      <Button
        label={amount ? t(`counter.submit.${draft.method}`, { amount }) : t('counter.title')}
        busy={form.submitting}
        disabled={source.preparing}
        onPress={form.submit}
      />
    </>
  );
  return (
    <Page title={t('counter.title')} width={wide ? 'wide' : 'column'} footer={footer}>
      <Row gap={space.gutter} style={styles.columns}>
        <Column grow>
          {payer}
          {!wide && money}
          {purpose}
          {!wide && picture}
        </Column>
        {wide && (
          <Column grow>
            {money}
            {picture}
          </Column>
        )}
      </Row>
    </Page>
  );
}

export default function RecordPaymentScreen({
  route,
}: StaffScreenProps<'RecordPayment'>): ReactNode {
  // The form's other text loads now, so that attaching a picture never blanks it.
  const { t } = useTranslation(['staff', 'pay', 'proof']);
  const { id } = route.params;
  const customerRead = useRead(customersApi.endpoints.customer, id);
  const counterRead = useRead(counterApi.endpoints.counter, id);
  return (
    <PageOnceLoaded title={t('counter.title')} read={customerRead}>
      {customer => (
        <PageOnceLoaded title={t('counter.title')} read={counterRead}>
          {latest => <RecordForm key={id} {...{ customer, latest }} />}
        </PageOnceLoaded>
      )}
    </PageOnceLoaded>
  );
}

const styles = StyleSheet.create({ columns: { alignItems: 'flex-start' } });
