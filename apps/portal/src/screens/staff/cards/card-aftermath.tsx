import type { PaymentDetail, StandInEvent } from '@portal/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/banner';
import { ButtonRow } from '../../../components/button';
import { Card } from '../../../components/card';
import { Text } from '../../../components/text';
import { showToast } from '../../../components/toast';
import { useRead } from '../../../hooks/use-read';
import { cardDeskApi } from '../../../store/card-desk-api';
import { cardsApi } from '../../../store/cards-api';
import { RefundsCard } from './refunds-card';

function StandInCard({ id, events }: { id: string; events: StandInEvent[] }): ReactNode {
  const { t } = useTranslation('cardDesk');
  const [play, { isLoading, error }] = cardDeskApi.usePlayStandInMutation();
  return (
    <Card title={t('standIn.title')}>
      <Text variant="detail" tone="quiet">
        {t('standIn.hint')}
      </Text>
      <Banner tone="bad" message={error?.message} />
      <ButtonRow
        buttons={events.map(event => ({
          label: t(`standIn.${event}`),
          variant: 'secondary',
          compact: true,
          disabled: isLoading,
          onPress: () =>
            void play({ id, event }).then(({ data }) => data && showToast(t('standIn.done'))),
        }))}
      />
    </Card>
  );
}

/** A card payment's refunds and, in a sandbox, the mishaps that can be tried on it. */
export function CardAftermath({ payment }: { payment: PaymentDetail }): ReactNode {
  const read = useRead(cardsApi.endpoints.cardDetail, payment.id);
  const { data: detail } = read;
  if (!detail)
    return <Banner tone="warning" message={read.error?.message} onPress={read.refresh} />;
  const { standInEvents: events = [] } = detail;
  return (
    <>
      <RefundsCard payment={payment} detail={detail} />
      {events.length > 0 && <StandInCard id={payment.id} events={events} />}
    </>
  );
}
