import type { Claim, Currency } from '@portal/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/banner';
import { Button } from '../../../components/button';
import { Column } from '../../../components/layout';
import { ListRow } from '../../../components/list-row';
import { useFormat } from '../../../i18n/format';
import { space } from '../../../theme/theme';

interface SameMoneyProps {
  claims: Claim[];
  /** What remains of the deposit. */
  remaining: number;
  unit: Currency;
  busy: string | undefined;
  onMatch: (claim: Claim) => void;
}

/** Recorded transfers that may be this deposit. Any that it can back has a button to match it. */
export function SameMoney({ claims, remaining, unit, busy, onMatch }: SameMoneyProps): ReactNode {
  const { t } = useTranslation(['spreadsheets', 'common']);
  const format = useFormat();
  if (claims.length === 0) return null;
  return (
    <>
      <Banner tone="warning" message={t('deposit.resembles', { count: claims.length })} />
      {claims.map(claim => {
        const { id, customerName, status, amount, transferDate, bankReference } = claim;
        const facts = [
          t(`common:paymentStatus.${status}`),
          format.day(transferDate),
          bankReference,
        ];
        const short = { amount: format.money(amount - remaining, unit) };
        return (
          <Column key={id} gap={space.s}>
            <ListRow
              title={`${customerName} · ${format.money(amount, unit)}`}
              subtitle={facts.filter(Boolean).join(' · ')}
            />
            {amount > remaining && (
              <Banner tone="quiet" message={t(`deposit.short.${status}`, short)} />
            )}
            {(status === 'approved' || amount <= remaining) && (
              <Button
                compact
                variant="secondary"
                label={t(`deposit.match.${status}`)}
                busy={busy === id}
                onPress={() => onMatch(claim)}
              />
            )}
          </Column>
        );
      })}
    </>
  );
}
