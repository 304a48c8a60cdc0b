import type { PaymentDetail } from '@portal/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/banner';
import { useFormat } from '../../../i18n/format';
import { useCardDetail } from '../card/use-card-detail';

/** Why a card payment was cancelled or could not be, and what was refunded of it. */
export function CardNotes({ payment }: { payment: PaymentDetail }): ReactNode {
  const { t } = useTranslation(['card', 'pay']);
  const format = useFormat();
  const { data: detail, error } = useCardDetail(payment);
  const { label, failureReason, events } = payment;
  if (label === 'cancelled') {
    // "You cancelled this payment" waits until it is known to be so.
    if (!detail && !error) return null;
    const why = detail?.outdated ? t('outdated') : t(`pay:failure.${failureReason ?? 'cancelled'}`);
    return <Banner tone="quiet" message={why} />;
  }
  const tooLate = label === 'approved' && events.some(({ kind }) => kind === 'cancel_requested');
  return (
    <>
      {tooLate && <Banner message={t('tooLate')} />}
      {detail?.refunds.map(refund => {
        const made = refund.status === 'refunded' || refund.status === 'recorded';
        const facts = {
          amount: format.money(refund.amount, refund),
          day: format.day(refund.createdOn),
        };
        return (
          <Banner
            key={refund.id}
            icon="corner-up-left"
            message={t(made ? 'refund.made' : 'refund.underWay', facts)}
          />
        );
      })}
    </>
  );
}
