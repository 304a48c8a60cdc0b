import type { BillingChange } from '@portal/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/banner';
import { DetailRow } from '../../../components/detail-row';
import { Column, Divider } from '../../../components/layout';
import type { Read } from '../../../components/read';
import { Loaded } from '../../../components/states';
import { Checkbox } from '../../../components/toggles';
import type { FieldBinding } from '../../../hooks/use-form';
import { useFormat } from '../../../i18n/format';
import { space } from '../../../theme/theme';

function Difference({ bill }: { bill: BillingChange }): ReactNode {
  const { t } = useTranslation('staff');
  const format = useFormat();
  if (bill.credits.length === 0) return <Banner message={t('prorate.nothing')} />;
  return (
    <Column gap={space.xs}>
      {(['credits', 'charges'] as const).flatMap(kind =>
        bill[kind].map(({ periodStart, periodEnd, amount }) => (
          <DetailRow
            key={kind + periodStart}
            label={t(`prorate.${kind}`, {
              days: `${format.day(periodStart, 'short')} – ${format.day(periodEnd, 'short')}`,
            })}
            value={format.money(kind === 'credits' ? -amount : amount, bill)}
          />
        )),
      )}
      <Divider />
      <DetailRow
        label={t(bill.total < 0 ? 'prorate.less' : 'prorate.more')}
        value={format.money(Math.abs(bill.total), bill)}
      />
    </Column>
  );
}

interface PlanChangeProps extends FieldBinding<boolean> {
  bill: Read<BillingChange>;
}

/** Offers a new price from today, and shows what that credits and bills before it is saved. */
export function PlanChange({ bill, ...tick }: PlanChangeProps): ReactNode {
  const { t } = useTranslation('staff');
  return (
    <>
      <Checkbox label={t('prorate.label')} detail={t('prorate.hint')} {...tick} />
      {tick.value && <Loaded read={bill}>{data => <Difference bill={data} />}</Loaded>}
    </>
  );
}
