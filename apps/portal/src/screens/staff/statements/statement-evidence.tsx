import type { Deposit, Evidence, PaymentDetail } from '@portal/contract';
import { type ReactNode, Suspense } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/banner';
import { Button } from '../../../components/button';
import { Card } from '../../../components/card';
import { useConfirm } from '../../../components/confirm';
import { Column } from '../../../components/layout';
import { Text } from '../../../components/text';
import { showToast } from '../../../components/toast';
import { useRead } from '../../../hooks/use-read';
import { useFormat } from '../../../i18n/format';
import { statementsApi } from '../../../store/statements-api';
import { space } from '../../../theme/theme';
import { useStaffNavigation } from '../routes';
import { useAction } from '../spreadsheets/use-action';
import { DepositLine } from './deposit-line';
import { VerdictPill } from './verdict-pill';

interface EvidenceProps {
  payment: PaymentDetail;
  /** Approving with a suggested line also sets the service to active. */
  activateService?: boolean;
  /** Called when the reviewer approves the transfer with one of the suggested lines. */
  onApproved?: () => void;
}

function Suggestions({
  payment,
  activateService,
  onApproved,
  suggestions,
}: EvidenceProps & Pick<Evidence, 'suggestions'>): ReactNode {
  const { t } = useTranslation('spreadsheets');
  const format = useFormat();
  const confirm = useConfirm();
  const action = useAction();
  const [assign] = statementsApi.useAssignDepositMutation();
  const facts = { name: payment.customerName, amount: format.money(payment.amount, payment) };

  async function approveWith({ id, text }: Deposit): Promise<void> {
    const agreed = await confirm({
      title: t('evidence.confirmTitle', facts),
      message: t('evidence.confirm', { text }),
      confirmLabel: t('evidence.approve'),
    });
    if (!agreed) return;
    const request = { id, paymentId: payment.id, activateService } as const;
    await assign({ ...request, expectedStatus: 'pending' }).unwrap();
    showToast(t('deposit.credited', facts));
    onApproved?.();
  }

  return (
    <>
      <Banner tone="bad" message={action.error} />
      {suggestions.map(({ deposit, doubt }, at) => (
        <Column key={deposit.id} gap={space.xs}>
          {doubt !== suggestions[at - 1]?.doubt && (
            <Text variant="detail" tone="warning">
              {t(`doubt.${doubt}`)}
            </Text>
          )}
          <DepositLine deposit={deposit} unit={payment} />
          {deposit.remaining >= payment.amount && (
            <Button
              compact
              variant="plain"
              label={t('evidence.approveWith')}
              busy={action.busy === deposit.id}
              onPress={() => action.run(deposit.id, () => approveWith(deposit))}
            />
          )}
        </Column>
      ))}
    </>
  );
}

function EvidenceCard(props: EvidenceProps): ReactNode {
  const { payment } = props;
  const { t } = useTranslation('spreadsheets');
  const format = useFormat();
  const navigation = useStaffNavigation();
  const { data: evidence, error, refresh } = useRead(statementsApi.endpoints.evidence, payment.id);
  const pending = payment.status === 'pending';
  if (!evidence) {
    return (
      error && pending && <Banner tone="warning" message={t('evidence.failed')} onPress={refresh} />
    );
  }
  const { backedBy, exact, used, returned, suggestions, statementsThrough } = evidence;
  const line = backedBy ?? exact;
  if (!line && !(pending && statementsThrough)) return null;
  return (
    <Card
      spacing="tight"
      gap={space.s}
      title={t('evidence.title')}
      action={!backedBy && <VerdictPill findings={evidence} />}
    >
      {line?.returnedOn && <Banner tone="bad" message={t('evidence.returned')} />}
      {line && <DepositLine deposit={line} unit={payment} />}
      {returned.map(deposit => (
        <Column key={deposit.id} gap={space.xs}>
          <Banner tone="bad" message={t('evidence.returned')} />
          <DepositLine deposit={deposit} unit={payment} />
        </Column>
      ))}
      {used.map(({ paymentId, ...deposit }) => (
        <Column key={deposit.id} gap={space.xs}>
          <Banner
            tone="bad"
            message={t(paymentId ? 'evidence.used' : 'evidence.usedElsewhere')}
            onPress={paymentId ? () => navigation.push('Payment', { id: paymentId }) : undefined}
          />
          <DepositLine deposit={deposit} unit={payment} />
        </Column>
      ))}
      <Suggestions {...props} suggestions={suggestions} />
      {!line && statementsThrough && (
        <Text variant="caption" tone="quiet">
          {t('statements.through', { day: format.day(statementsThrough) })}
        </Text>
      )}
    </Card>
  );
}

/** What the bank's statements say about a transfer. It draws nothing in a branch that has none. */
export function StatementEvidence(props: EvidenceProps): ReactNode {
  // Its text loads on first use, which must not blank the page around it.
  return <Suspense>{props.payment.method === 'transfer' && <EvidenceCard {...props} />}</Suspense>;
}
