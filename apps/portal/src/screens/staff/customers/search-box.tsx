import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Field } from '../../../components/field';
import { useSearchText } from './use-search-text';

interface SearchBoxProps {
  /** Called once the typing has paused. */
  onSearch: (q: string | undefined) => void;
  onEnter?: (typed: string) => void;
}

/** Holds what is being typed, so that a key does not draw the whole list again. */
export function SearchBox({ onSearch, onEnter }: SearchBoxProps): ReactNode {
  const { t } = useTranslation('staff');
  const [text, setText] = useState('');
  const q = useSearchText(text);
  useEffect(() => onSearch(q), [q, onSearch]);
  const enter = text.trim() ? onEnter : undefined;
  return (
    <Field
      hideLabel
      icon="search"
      label={t('customers.search')}
      placeholder={t('customers.searchBy')}
      inputMode="search"
      autoCapitalize="none"
      maxLength={100}
      value={text}
      onChange={setText}
      hint={enter && t('counter.enterRecords')}
      onSubmit={() => enter?.(text)}
    />
  );
}
