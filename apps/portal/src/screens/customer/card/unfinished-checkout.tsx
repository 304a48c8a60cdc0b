import type { PaymentSummary } from '@portal/contract';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/banner';
import { Button, ButtonRow } from '../../../components/button';
import { Column } from '../../../components/layout';
import { Checkout } from '../../../platform/checkout';
import { cardsApi } from '../../../store/cards-api';
import { space } from '../../../theme/theme';
import { useCustomerNavigation } from '../routes';

interface UnfinishedCheckoutProps {
  payment: PaymentSummary;
  /** The processor never gave it a sheet, so it can only be cancelled. */
  unopened?: boolean;
  /** Called when the payment's own page opens. */
  onLeave?: () => void;
}

/** The two ways on from a card payment whose checkout was left: back into it, or out of it. */
export default function UnfinishedCheckout(props: UnfinishedCheckoutProps): ReactNode {
  const { id, checkoutUrl } = props.payment;
  const { t } = useTranslation(['pay', 'card']);
  const navigation = useCustomerNavigation();
  const [cancel, { isLoading, error }] = cardsApi.useCancelCardPaymentMutation();
  const [openUrl, setOpenUrl] = useState<string>();

  // Only the processor knows how it ended, even after a cancellation, and that page asks it.
  function showOutcome(): void {
    setOpenUrl(undefined);
    navigation.navigate('Payment', { id });
    props.onLeave?.();
  }

  // Its card may be with the bank. The payment's own page says, and offers what is still possible.
  if (checkoutUrl === null && !props.unopened && !openUrl)
    return <Button variant="secondary" label={t('card:see')} onPress={showOutcome} />;
  return (
    <Column gap={space.s}>
      <Banner tone="bad" message={error?.message} />
      <ButtonRow
        buttons={[
          checkoutUrl !== null && {
            label: t('card.continue'),
            busy: openUrl !== undefined,
            disabled: isLoading,
            onPress: () => setOpenUrl(checkoutUrl),
          },
          {
            label: t('card.cancel'),
            variant: 'secondary',
            busy: isLoading,
            onPress: () => void cancel({ id }).then(({ data }) => data && showOutcome()),
          },
        ]}
      />
      {openUrl ? <Checkout url={openUrl} paymentId={id} onClose={showOutcome} /> : null}
    </Column>
  );
}
