import type { Customer, WorklistRow } from '@portal/contract';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/banner';
import { Button } from '../../../components/button';
import { Card } from '../../../components/card';
import { DetailRow } from '../../../components/detail-row';
import { Row } from '../../../components/layout';
import { ShareMessage } from '../../../components/share-message';
import { usePortal } from '../../../hooks/use-portal';
import { useRead } from '../../../hooks/use-read';
import { useFormat } from '../../../i18n/format';
import { serviceApi } from '../../../store/service-api';
import { space } from '../../../theme/theme';
import { PromiseDialog } from './promise-dialog';
import { useHoldsText } from './use-holds-text';

/** A reminder, or news of a suspension, which states arrears apart from what is coming. */
function ShareStanding({ customer, arrears }: { customer: Customer; arrears: number }): ReactNode {
  const { t } = useTranslation('service');
  const format = useFormat();
  const portal = usePortal();
  const { name, balance, nextDueDate, serviceStatus, statusCause } = customer;
  if (!portal || !nextDueDate || balance <= 0) return null;
  const off = serviceStatus !== 'active' && statusCause === 'unpaid' && arrears > 0;
  const money = (amount: number): string => format.money(amount, customer);
  const day = format.day(nextDueDate, 'long');
  const sentences = [
    t('share.greeting', { name, provider: portal.providerName }),
    off && t(`share.${serviceStatus}`, { amount: money(arrears) }),
    !off && t(arrears ? 'share.late' : 'share.due', { amount: money(arrears || balance), day }),
    arrears > 0 && balance > arrears && t('share.coming', { amount: money(balance - arrears) }),
    t('share.payAt', { address: `${portal.publicUrl}/home` }),
  ];
  return (
    <ShareMessage
      compact
      label={t(off ? 'share.suspension' : 'share.reminder')}
      text={sentences.filter(Boolean).join(' ')}
    />
  );
}

function Arrears({ standing }: { standing: WorklistRow }): ReactNode {
  const { t } = useTranslation('service');
  const amount = useFormat().money(standing.arrears, standing);
  // The promise has a row of its own.
  const others = standing.holds.filter(hold => hold !== 'promise');
  const holds = useHoldsText()({ ...standing, holds: others, promisedDate: null });
  return (
    <>
      <DetailRow
        label={t('standing.arrears')}
        value={
          standing.arrears
            ? `${amount} · ${t('list.daysLate', { count: standing.daysLate })}`
            : amount
        }
        tone={standing.arrears ? 'bad' : undefined}
      />
      <Banner tone="warning" message={holds} />
    </>
  );
}

/** For a customer who owes or is off: why, what is late, their promise, and a message to send them. */
export function StandingCard({ customer }: { customer: Customer }): ReactNode {
  const { t } = useTranslation('service');
  const format = useFormat();
  const { id, balance, serviceStatus, statusCause, promisedDate } = customer;
  const settled = balance <= 0 && serviceStatus === 'active';
  const read = useRead(serviceApi.endpoints.standing, id, { skip: settled });
  const [promising, setPromising] = useState(false);
  if (settled) return null;
  const standing = read.data;
  return (
    <Card>
      {serviceStatus !== 'active' && (
        <DetailRow label={t('status.cause')} value={t(`cause.${statusCause ?? 'unsaid'}`)} />
      )}
      {standing && <Arrears standing={standing} />}
      {standing?.arrears === 0 && statusCause === 'unpaid' && (
        <Banner tone="good" message={t('standing.waiting')} />
      )}
      {balance > 0 && (
        <>
          <DetailRow label={t('promise.day')} value={promisedDate && format.day(promisedDate)} />
          <Row wrap gap={space.s}>
            <Button
              compact
              variant="secondary"
              icon="calendar"
              label={t('promise.title')}
              onPress={() => setPromising(true)}
            />
            {standing && read.fresh && (
              <ShareStanding customer={customer} arrears={standing.arrears} />
            )}
          </Row>
        </>
      )}
      {promising && <PromiseDialog customer={customer} onClose={() => setPromising(false)} />}
    </Card>
  );
}
