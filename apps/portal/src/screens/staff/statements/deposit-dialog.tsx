import type { Branch, Customer, Deposit, PaymentDetail } from '@portal/contract';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/banner';
import { Button } from '../../../components/button';
import { Dialog } from '../../../components/dialog';
import { Column } from '../../../components/layout';
import { ListRow } from '../../../components/list-row';
import { showToast } from '../../../components/toast';
import { Checkbox } from '../../../components/toggles';
import { useRead } from '../../../hooks/use-read';
import { useFormat } from '../../../i18n/format';
import { statementsApi } from '../../../store/statements-api';
import { space } from '../../../theme/theme';
import { useAction } from '../spreadsheets/use-action';
import { CustomerFinder } from './customer-finder';
import { DepositLine } from './deposit-line';

interface DepositDialogProps {
  branch: Branch;
  deposit: Deposit;
  /** Whether the deposit is set aside now. */
  aside: boolean;
  onClose: () => void;
}

/** Settles an unclaimed deposit: as a customer's new transfer, as one already recorded, or as nobody's. */
export function DepositDialog({ branch, deposit, aside, onClose }: DepositDialogProps): ReactNode {
  const { t } = useTranslation(['spreadsheets', 'common']);
  const format = useFormat();
  const action = useAction();
  const [customer, setCustomer] = useState<Customer>();
  const [separate, setSeparate] = useState(false);
  const [record] = statementsApi.useRecordDepositMutation();
  const [assign] = statementsApi.useAssignDepositMutation();
  const [setAside] = statementsApi.useSetDepositAsideMutation();
  const { id } = deposit;
  const claims =
    useRead(statementsApi.endpoints.depositClaims, { id, customerId: customer?.id }).data?.items ??
    [];
  const amount = format.money(deposit.amount, branch);

  const settle = (name: string, work: () => Promise<string>) => (): void =>
    action.run(name, async () => {
      const outcome = await work();
      onClose();
      showToast(outcome);
    });
  const credited = ({ customerName }: PaymentDetail): string =>
    t('deposit.credited', { amount, name: customerName });

  const footer = (
    <Column gap={space.s}>
      <Banner tone="bad" message={action.error} />
      <Button
        label={t('deposit.record', { amount })}
        disabled={!customer || (claims.length > 0 && !separate)}
        busy={action.busy === 'record'}
        onPress={settle('record', () =>
          record({ id, customerId: customer?.id ?? '', separate })
            .unwrap()
            .then(credited),
        )}
      />
      <Button
        compact
        variant="plain"
        label={t(aside ? 'deposit.putBack' : 'deposit.setAside')}
        busy={action.busy === 'aside'}
        onPress={settle('aside', async () => {
          await setAside({ id, aside: !aside }).unwrap();
          return t(aside ? 'deposit.wasPutBack' : 'deposit.wasSetAside');
        })}
      />
    </Column>
  );
  return (
    <Dialog open title={t('deposit.title')} onClose={onClose} footer={footer}>
      <DepositLine deposit={deposit} unit={branch} />
      <CustomerFinder
        branch={branch}
        value={customer}
        onChange={chosen => {
          setCustomer(chosen);
          setSeparate(false);
        }}
      />
      {claims.length > 0 && (
        <Banner tone="warning" message={t('deposit.resembles', { count: claims.length })} />
      )}
      {claims.map(({ id: paymentId, customerName, status, transferDate, bankReference }) => (
        <Column key={paymentId} gap={0}>
          <ListRow
            title={customerName}
            subtitle={`${t(`common:paymentStatus.${status}`)} · ${format.day(transferDate)} · ${bankReference}`}
          />
          <Button
            compact
            variant="secondary"
            label={t(`deposit.match.${status}`)}
            busy={action.busy === paymentId}
            onPress={settle(paymentId, async () => {
              const payment = await assign({ id, paymentId }).unwrap();
              return status === 'pending' ? credited(payment) : t('deposit.matched');
            })}
          />
        </Column>
      ))}
      {claims.length > 0 && customer && (
        <Checkbox label={t('deposit.separate')} value={separate} onChange={setSeparate} />
      )}
    </Dialog>
  );
}
