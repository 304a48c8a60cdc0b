import type { PaymentFlag } from '@portal/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/banner';
import { useFormat } from '../../../i18n/format';
import { useStaffNavigation } from '../routes';

/** A flag opens the other payment, if the reviewer may see it. None of them blocks a decision. */
export function PaymentFlags({ flags }: { flags: PaymentFlag[] }): ReactNode {
  const { t } = useTranslation(['proof', 'common']);
  const format = useFormat();
  const navigation = useStaffNavigation();
  return flags.map(({ kind, paymentId, customerName, label, createdOn }) => (
    <Banner
      key={`${kind} ${paymentId}`}
      tone="warning"
      message={t(`flag.${kind}`, {
        name: customerName,
        date: createdOn && format.day(createdOn),
        status: label && t(`common:paymentStatus.${label}`).toLowerCase(),
      })}
      onPress={paymentId ? () => navigation.push('Payment', { id: paymentId }) : undefined}
    />
  ));
}
