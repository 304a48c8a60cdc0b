import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Choice, type ChoiceProps } from './choice';
import { Dialog } from './dialog';
import { Field } from './field';
import { FieldFrame, useControlStyles } from './field-frame';
import { Icon } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

const SEARCH_FROM = 9;
const MOST_SHOWN = 60;

export const fold = (text: string): string =>
  text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/_/g, ' ')
    .toLowerCase();

interface ChoiceDialogProps<Value> extends ChoiceProps<Value> {
  onClose: () => void;
}

/** The options in a dialog that closes on a choice. A long list gains a search box. */
export function ChoiceDialog<Value extends string | number>(
  props: ChoiceDialogProps<Value>,
): ReactNode {
  const { label, options, value, onChange, onClose } = props;
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const wanted = fold(search.trim());
  const matches = options.filter(one => fold(`${one.label} ${one.detail ?? ''}`).includes(wanted));
  const choose = (chosen: Value): void => {
    onClose();
    onChange(chosen);
  };
  return (
    <Dialog open title={label} onClose={onClose}>
      {options.length >= SEARCH_FROM && (
        <Field
          hideLabel
          icon="search"
          label={t('action.search')}
          placeholder={t('action.search')}
          value={search}
          onChange={setSearch}
          onSubmit={() => matches[0] && choose(matches[0].value)}
        />
      )}
      {matches.length ? (
        <Choice
          hideLabel
          {...{ label, value }}
          options={matches.slice(0, MOST_SHOWN)}
          onChange={choose}
        />
      ) : (
        <Text tone="quiet">{t('noMatch')}</Text>
      )}
      {matches.length > MOST_SHOWN && (
        <Text variant="detail" tone="quiet">
          {t('searchForMore')}
        </Text>
      )}
    </Dialog>
  );
}

interface SelectProps<Value> extends ChoiceProps<Value> {
  placeholder?: string;
  disabled?: boolean;
}

export function Select<Value extends string | number>(props: SelectProps<Value>): ReactNode {
  const { label, hideLabel, hint, error, options, value, placeholder, disabled } = props;
  const { t } = useTranslation();
  const control = useControlStyles();
  const [open, setOpen] = useState(false);
  const chosen = options.find(option => option.value === value);
  const shown = chosen?.label ?? placeholder ?? t('action.choose');
  return (
    <FieldFrame {...{ label, hideLabel, hint, error }}>
      <Touchable
        aria-label={`${label}: ${shown}`}
        aria-haspopup="dialog"
        disabled={disabled}
        onPress={() => setOpen(true)}
        style={[control.box, Boolean(error) && control.invalid]}
      >
        <Text tone={chosen ? 'text' : 'quiet'} style={styles.value}>
          {shown}
        </Text>
        <Icon name="chevron-down" />
      </Touchable>
      {open && <ChoiceDialog {...props} onClose={() => setOpen(false)} />}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({ value: { flex: 1, minWidth: 0, paddingVertical: 8 } });
