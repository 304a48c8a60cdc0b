import type { PaymentFlag } from '@portal/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/banner';
import { useFormat } from '../../../i18n/format';
import { useStaffNavigation } from '../routes';

/** Each flag opens the other payment. None of them blocks a decision. */
export function PaymentFlags({ flags }: { flags: PaymentFlag[] }): ReactNode {
  const { t } = useTranslation(['staff', 'common']);
  const format = useFormat();
  const navigation = useStaffNavigation();
  return flags.map(({ kind, paymentId, customerName, status, createdAt }) => (
    <Banner
      key={`${kind} ${paymentId}`}
      tone="warning"
      message={t(`review.flag.${kind}`, {
        name: customerName,
        date: format.date(createdAt),
        status: t(`common:paymentStatus.${status}`).toLowerCase(),
      })}
      onPress={() => navigation.push('Payment', { id: paymentId })}
    />
  ));
}
