import { type Customer, moveRequest, type PaymentDetail } from '@portal/contract';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/banner';
import { ButtonRow, IconButton } from '../../../components/button';
import { Card } from '../../../components/card';
import { Field } from '../../../components/field';
import { ListRow } from '../../../components/list-row';
import { Text } from '../../../components/text';
import { showToast } from '../../../components/toast';
import { useForm } from '../../../hooks/use-form';
import { useRead } from '../../../hooks/use-read';
import { useFormat } from '../../../i18n/format';
import { counterApi } from '../../../store/counter-api';
import { space } from '../../../theme/theme';
import { useIsOwner } from '../admin/owner-only';
import { CustomerSearch } from '../counter/customer-search';
import { FormDialog } from '../parts/form-dialog';
import { useStaffNavigation } from '../routes';
import { type CorrectionProps, ReverseDialog } from './reverse-dialog';

function MoveDialog({
  payment,
  facts,
  onClose,
}: CorrectionProps & { payment: PaymentDetail }): ReactNode {
  const { t } = useTranslation('staff');
  const navigation = useStaffNavigation();
  const [move] = counterApi.useMovePaymentMutation();
  const form = useForm({
    defaults: { customerId: null as Customer | null, reason: t('move.usualReason') as string },
    schema: moveRequest,
    toInput: ({ customerId, reason }) => ({ customerId: customerId?.id, reason }),
    problems: ({ customerId }) => ({ customerId: customerId ? undefined : t('move.choose') }),
    async onSubmit(request) {
      const moved = await move({ id: payment.id, ...request }).unwrap();
      showToast(t('move.done', { name: moved.customerName }));
      onClose();
      navigation.push('Payment', { id: moved.id });
    },
  });
  const { value: chosen, onChange, error } = form.field('customerId');
  return (
    <FormDialog
      {...{ form, onClose }}
      title={t('move.title')}
      submitLabel={t('move.submit', facts)}
    >
      <Text tone="quiet">{t('move.effect', facts)}</Text>
      {chosen ? (
        <>
          <ListRow
            icon="user"
            title={chosen.name}
            subtitle={`${chosen.code} · ${chosen.branchName}`}
            action={
              <IconButton
                icon="x"
                tone="quiet"
                label={t('move.other')}
                onPress={() => onChange(null)}
              />
            }
          />
          <Banner tone="bad" message={error} />
        </>
      ) : (
        <CustomerSearch
          label={t('move.right')}
          error={error}
          except={[payment.customerId]}
          onChoose={onChange}
        />
      )}
      <Field label={t('field.reason')} hint={t('move.reasonHint')} {...form.field('reason')} />
    </FormDialog>
  );
}

function WhomToAsk(): ReactNode {
  const { t } = useTranslation('staff');
  const owners = useRead(counterApi.endpoints.owners, undefined).data?.items;
  const names = owners?.map(({ displayName }) => displayName).join(', ');
  return <Text tone="quiet">{names ? t('reverse.ask', { names }) : t('reverse.askAnOwner')}</Text>;
}

/** Moves or reverses an approved payment. Its dialogs outlive the card, to show who was first. */
export function CorrectionsCard({ payment }: { payment: PaymentDetail }): ReactNode {
  const { t } = useTranslation('staff');
  const format = useFormat();
  const owner = useIsOwner();
  const [open, setOpen] = useState<'move' | 'reverse'>();
  const facts = { amount: format.money(payment.amount, payment), name: payment.customerName };
  const dialog = { payment, facts, onClose: () => setOpen(undefined) };
  return (
    <>
      {payment.label === 'approved' && (
        <Card title={t('reverse.card')} gap={space.m}>
          {owner ? (
            <ButtonRow
              buttons={[
                payment.method !== 'card' && {
                  variant: 'secondary',
                  label: t('move.title'),
                  onPress: () => setOpen('move'),
                },
                { variant: 'danger', label: t('reverse.open'), onPress: () => setOpen('reverse') },
              ]}
            />
          ) : (
            <WhomToAsk />
          )}
        </Card>
      )}
      {open === 'move' && <MoveDialog {...dialog} />}
      {open === 'reverse' && <ReverseDialog {...dialog} />}
    </>
  );
}
