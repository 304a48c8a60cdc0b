import type { PaymentDetail, ProofCheck, ProofVerdict } from '@portal/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/banner';
import { Card } from '../../../components/card';
import { DetailRow } from '../../../components/detail-row';
import { Pill, type PillProps } from '../../../components/pill';
import { Text } from '../../../components/text';
import { useFormat } from '../../../i18n/format';
import { readingWords } from '../../../i18n/reading-words';
import { proofsApi } from '../../../store/proofs-api';
import { PROOF_FIELDS } from '../../../store/transfer-draft';
import { PaymentFlags } from '../billing/payment-flags';

const LOOKS: Record<ProofVerdict, Omit<PillProps, 'label'>> = {
  agrees: { tone: 'good', icon: 'check' },
  differs: { tone: 'bad', icon: 'alert-triangle' },
  unread: { tone: 'quiet' },
};

function Verdicts({ check, payment }: { check: ProofCheck; payment: PaymentDetail }): ReactNode {
  const { t } = useTranslation('proof');
  const format = useFormat();
  const { read, verdicts } = check;
  const all = Object.values(verdicts);
  if (all.every(verdict => verdict === 'unread'))
    return <Banner tone="quiet" icon="eye" message={t('check.illegible')} />;
  const shown = readingWords(read, payment, format);
  return (
    <Card spacing="tight" role="group" aria-label={t('check.title')}>
      {all.includes('differs') ? (
        <Banner tone="bad" message={t('check.disagrees')} />
      ) : (
        <Text variant="label">{t('check.title')}</Text>
      )}
      {PROOF_FIELDS.map(field => (
        <DetailRow key={field} label={t(`check.field.${field}`)}>
          <Pill
            label={t(`check.${verdicts[field]}`, { value: shown[field] })}
            {...LOOKS[verdicts[field]]}
          />
        </DetailRow>
      ))}
      <DetailRow label={t('check.field.account')}>
        <Pill label={t(`check.account.${verdicts.account}`)} {...LOOKS[verdicts.account]} />
      </DetailRow>
      <Text variant="caption" tone="quiet">
        {t('check.caution')}
      </Text>
    </Card>
  );
}

/** The photo against the claim, field by field. It decides nothing, and nothing waits for it. */
export function ProofCheckCard({ payment }: { payment: PaymentDetail }): ReactNode {
  const { t } = useTranslation('proof');
  const skip = payment.receiptPhotoKey === null;
  const {
    currentData: check,
    isFetching,
    refetch,
  } = proofsApi.useProofCheckQuery(payment.id, { skip });
  if (skip) return null;
  if (!check) {
    const message = t(isFetching ? 'check.reading' : 'check.failed');
    return (
      <Banner
        tone="quiet"
        icon="image"
        message={message}
        onPress={isFetching ? undefined : refetch}
      />
    );
  }
  const known = payment.review?.flags ?? [];
  const fresh = check.flags.filter(
    flag =>
      !known.some(({ kind, paymentId }) => kind === flag.kind && paymentId === flag.paymentId),
  );
  return (
    <>
      <Verdicts check={check} payment={payment} />
      <PaymentFlags flags={fresh} />
    </>
  );
}
