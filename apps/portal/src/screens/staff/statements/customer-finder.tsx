import type { Branch, Customer } from '@portal/contract';
import { type ReactNode, useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/banner';
import { Choice } from '../../../components/choice';
import { Field } from '../../../components/field';
import { Text } from '../../../components/text';
import { usePagedRead } from '../../../hooks/use-read';
import { customersApi } from '../../../store/staff-customers-api';
import { useBalanceText } from '../parts/use-balance-text';

const MATCHES_SHOWN = 4;
const LONGEST_SEARCH = 100;

interface CustomerFinderProps {
  branch: Branch;
  value: Customer | undefined;
  onChange: (customer: Customer | undefined) => void;
}

/** Searches a branch's customers, and lets one be picked. */
export function CustomerFinder({ branch, value, onChange }: CustomerFinderProps): ReactNode {
  const { t } = useTranslation(['spreadsheets', 'common']);
  const balanceText = useBalanceText();
  const [search, setSearch] = useState('');
  const q = useDeferredValue(search.trim());
  const { data, error } = usePagedRead(
    customersApi.endpoints.customers,
    { q, branchId: branch.id, limit: MATCHES_SHOWN },
    { skip: !q, keepPrevious: true },
  );
  const found = q ? data : undefined;
  const shown = value ? [value] : found;
  return (
    <>
      <Field
        icon="search"
        label={t('deposit.customer')}
        placeholder={t('deposit.search')}
        maxLength={LONGEST_SEARCH}
        value={search}
        onChange={text => {
          setSearch(text);
          onChange(undefined);
        }}
      />
      <Banner tone="bad" message={error?.message} />
      {shown?.length === 0 && <Text tone="quiet">{t('common:noMatch')}</Text>}
      {shown?.[0] && (
        <Choice
          hideLabel
          label={t('deposit.results')}
          value={value?.id}
          options={shown.map(({ id, name, code, balance }) => ({
            value: id,
            label: name,
            detail: t('deposit.standing', { code, balance: balanceText(balance, branch) }),
          }))}
          onChange={id => onChange(shown.find(customer => customer.id === id))}
        />
      )}
    </>
  );
}
