import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/banner';
import { useRead } from '../../../hooks/use-read';
import { cardDeskApi } from '../../../store/card-desk-api';

interface CardReadinessProps {
  /** As the branch form has them now, saved or not. */
  currency: string;
  cardEnabled: boolean;
}

/** Says whether cards really work in a branch, and what is missing if not. */
export function CardReadiness({ currency, cardEnabled }: CardReadinessProps): ReactNode {
  const { t } = useTranslation('cardDesk');
  const { data, error, refresh } = useRead(cardDeskApi.endpoints.cardReadiness, { currency });
  if (error) return <Banner tone="warning" message={t('readiness.retry')} onPress={refresh} />;
  if (!data) return <Banner tone="quiet" icon="clock" message={t('readiness.checking')} />;

  const { name, problems, standIn, tested, refunds } = data;
  if (problems.length > 0) {
    return problems.map(({ kind, detail }) => (
      <Banner
        key={kind}
        tone="warning"
        message={t(`readiness.problem.${kind}`, { name, detail })}
      />
    ));
  }
  if (standIn) return <Banner message={t('readiness.standIn')} />;
  const answers = cardEnabled ? 'works' : 'off';
  const state = t(`readiness.${tested ? answers : 'untested'}`, { name });
  return (
    <Banner
      tone={tested && cardEnabled ? 'good' : 'brand'}
      message={refunds ? state : `${state} ${t('readiness.byHand')}`}
    />
  );
}
