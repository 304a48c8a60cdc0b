import type { Branch, Candidate } from '@portal/contract';
import { type ReactNode, useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/banner';
import { Button } from '../../../components/button';
import { Choice } from '../../../components/choice';
import { Field } from '../../../components/field';
import { Text } from '../../../components/text';
import { usePagedRead } from '../../../hooks/use-read';
import { customersApi } from '../../../store/staff-customers-api';
import { useBalanceText } from '../parts/use-balance-text';
import { useClueText } from './use-clue-text';

const MATCHES_PER_PAGE = 20;
const LONGEST_SEARCH = 100;

interface CustomerFinderProps {
  branch: Branch;
  /** Offered until something is typed. */
  candidates: Candidate[];
  value: Candidate | undefined;
  onChange: (customer: Candidate | undefined) => void;
}

/** Offers the customers that a line points at, or searches the branch's, and lets one be picked. */
export function CustomerFinder(props: CustomerFinderProps): ReactNode {
  const { branch, candidates, value, onChange } = props;
  const { t } = useTranslation(['spreadsheets', 'common']);
  const balanceText = useBalanceText();
  const clueText = useClueText();
  const [search, setSearch] = useState('');
  const q = useDeferredValue(search.trim());
  const list = usePagedRead(
    customersApi.endpoints.customers,
    { q, branchId: branch.id, limit: MATCHES_PER_PAGE },
    { skip: !q, keepPrevious: true },
  );
  const found = list.data?.map(({ id, name, code, balance }): Candidate => {
    return { customerId: id, name, code, balance, clues: [] };
  });
  const shown = q ? (value ? [value] : found) : candidates;
  const detailOf = (one: Candidate): string =>
    [t('deposit.standing', { code: one.code, balance: balanceText(one.balance, branch) })]
      .concat(clueText(one) || [])
      .join('\n');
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
      <Banner tone="bad" message={list.error?.message} />
      {q !== '' && shown?.length === 0 && <Text tone="quiet">{t('common:noMatch')}</Text>}
      {shown?.[0] && (
        <Choice
          hideLabel
          label={t(q ? 'deposit.results' : 'deposit.suggested')}
          value={value?.customerId}
          options={shown.map(one => ({
            value: one.customerId,
            label: one.name,
            detail: detailOf(one),
          }))}
          onChange={id => onChange(shown.find(one => one.customerId === id))}
        />
      )}
      {q !== '' && !value && list.hasMore && (
        <Button
          compact
          variant="plain"
          label={t('common:action.showMore')}
          busy={list.loadingMore}
          onPress={list.loadMore}
        />
      )}
    </>
  );
}
