import type { Adjustment } from '@portal/contract';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AdjustmentRow } from '../../../components/adjustment-row';
import { ButtonRow } from '../../../components/button';
import { Column } from '../../../components/layout';
import { usePagedRead, useRead } from '../../../hooks/use-read';
import { creditsApi } from '../../../store/credits-api';
import { customersApi } from '../../../store/staff-customers-api';
import { space } from '../../../theme/theme';
import { useIsOwner } from '../admin/owner-only';
import { PagedRows } from '../parts/paged-rows';
import { GiveCreditDialog, RefundDialog } from './entry-dialogs';
import { canTakeBack, TakeBackDialog } from './take-back-dialog';

/** A customer's credits and refunds, with the actions that make and undo them. */
export function CustomerCredits({ customerId }: { customerId: string }): ReactNode {
  const { t } = useTranslation('credits');
  const owner = useIsOwner();
  const customer = useRead(customersApi.endpoints.customer, customerId).data;
  const adjustments = usePagedRead(creditsApi.endpoints.adjustments, { customerId });
  const [open, setOpen] = useState<'give' | 'refund' | Adjustment>();
  const close = (): void => setOpen(undefined);
  const look = { variant: 'secondary', compact: true } as const;
  return (
    <Column gap={space.s} style={{ paddingTop: space.m }}>
      <ButtonRow
        buttons={[
          { ...look, icon: 'gift', label: t('give.title'), onPress: () => setOpen('give') },
          {
            ...look,
            icon: 'corner-up-left',
            label: t('refund.title'),
            disabled: !customer || customer.balance >= 0,
            onPress: () => setOpen('refund'),
          },
        ]}
      />
      <PagedRows
        read={adjustments}
        empty={{ icon: 'gift', title: t('none') }}
        row={adjustment => (
          <AdjustmentRow
            adjustment={adjustment}
            onPress={canTakeBack(adjustment, owner) ? () => setOpen(adjustment) : undefined}
          />
        )}
      />
      {customer && open === 'give' && <GiveCreditDialog customer={customer} onClose={close} />}
      {customer && open === 'refund' && <RefundDialog customer={customer} onClose={close} />}
      {typeof open === 'object' && <TakeBackDialog adjustment={open} onClose={close} />}
    </Column>
  );
}
