import type { Customer } from '@portal/contract';
import { type ReactNode, type Ref, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { Banner } from '../../../components/banner';
import { Button } from '../../../components/button';
import { Field } from '../../../components/field';
import { Column } from '../../../components/layout';
import { Loading } from '../../../components/states';
import { ServicePill } from '../../../components/status-pills';
import { Text } from '../../../components/text';
import { usePagedRead } from '../../../hooks/use-read';
import { customersApi } from '../../../store/staff-customers-api';
import { space } from '../../../theme/theme';
import { useSearchText } from '../customers/use-search-text';
import { EntryCard } from '../parts/entry-card';
import { useListMoney } from '../parts/use-list-money';
import { onFreshEnter } from './fresh-enter';

const PAGE = 6;
const STEPS: Record<string, number> = { ArrowDown: 1, ArrowUp: -1 };

interface CustomerSearchProps {
  label: string;
  /** What Enter does while the box is empty. Without it, no keys are explained. */
  hint?: string;
  error?: string;
  autoFocus?: boolean;
  focusRef?: Ref<TextInput>;
  /** Searched for at once, as if it had been typed and entered. */
  entered?: string;
  /** Ids that are not offered. */
  except?: string[];
  onChoose: (customer: Customer) => void;
  onEmptyEnter?: () => void;
}

/** Finds a customer in any of the account's branches. The arrows and Enter choose without leaving the box. */
export function CustomerSearch(props: CustomerSearchProps): ReactNode {
  const { entered, except = [], onChoose, onEmptyEnter, ...field } = props;
  const { t } = useTranslation(['staff', 'common']);
  const money = useListMoney();
  const [text, setText] = useState(entered ?? '');
  const [place, setPlace] = useState(0);
  const [enteredEarly, setEnteredEarly] = useState(Boolean(entered));
  const typed = text.replace(/\s+/g, ' ').trim();
  const paused = useSearchText(text);
  // Text that was entered stays the query, even before the pause in typing has run out.
  const [asked, setAsked] = useState(typed);
  const q = asked === typed ? typed : paused;
  const list = usePagedRead(
    customersApi.endpoints.customers,
    { q, limit: PAGE },
    { skip: !q, keepPrevious: true },
  );
  const matches = typed && q ? list.data?.filter(({ id }) => !except.includes(id)) : undefined;
  const current = list.fresh && q === typed;

  function choose(customer: Customer | undefined): void {
    if (!customer) return;
    setText('');
    onChoose(customer);
  }

  // An Enter that came before the results chooses only a sole match, since nobody has seen the list.
  const answerEarlyEnter = useEffectEvent(() => {
    setEnteredEarly(false);
    if (current && matches?.length === 1) choose(matches[0]);
  });
  const answered = enteredEarly && (current || Boolean(list.error));
  useEffect(() => (answered ? answerEarlyEnter() : undefined), [answered]);

  function enter(): void {
    if (!typed) onEmptyEnter?.();
    else if (current) choose(matches?.[place]);
    else {
      setAsked(typed);
      setEnteredEarly(true);
    }
  }

  return (
    <Column gap={space.s}>
      <Field
        {...field}
        hint={field.hint && typed ? t('counter.enterChooses') : field.hint}
        icon="search"
        placeholder={t('customers.search')}
        inputMode="search"
        autoCapitalize="none"
        maxLength={100}
        value={text}
        onChange={next => {
          setText(next);
          setPlace(0);
          setEnteredEarly(false);
        }}
        onSubmitEditing={onFreshEnter(enter)}
        onKeyPress={event => {
          const step = STEPS[event.nativeEvent.key];
          if (!step || !matches?.length) return;
          event.preventDefault();
          setPlace((place + step + matches.length) % matches.length);
        }}
      />
      <Banner tone="bad" message={typed ? list.error?.message : undefined} onPress={list.refresh} />
      {typed && !matches && !list.error ? <Loading /> : null}
      {current && matches?.length === 0 && <Text tone="quiet">{t('common:noMatch')}</Text>}
      {matches?.map((customer, at) => (
        <EntryCard
          key={customer.id}
          title={customer.name}
          figure={money(customer.balance, customer)}
          note={[customer.code, customer.address ?? customer.phone, customer.branchName]
            .filter(Boolean)
            .join(' · ')}
          pill={
            customer.serviceStatus !== 'active' && <ServicePill status={customer.serviceStatus} />
          }
          selected={at === place}
          onPress={() => choose(customer)}
        />
      ))}
      {matches && list.hasMore && (
        <Button
          variant="plain"
          label={t('common:action.showMore')}
          busy={list.loadingMore}
          onPress={list.loadMore}
        />
      )}
    </Column>
  );
}
