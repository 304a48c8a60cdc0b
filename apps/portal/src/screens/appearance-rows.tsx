import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../components/button';
import type { Option } from '../components/choice';
import { Divider } from '../components/layout';
import { ListRow } from '../components/list-row';
import { ChoiceDialog } from '../components/select';
import { useOpenPart } from '../hooks/use-early-input';
import { useAppDispatch, useAppSelector } from '../hooks/use-store';
import { type Preferences, preferencesChanged } from '../store/preferences';

const ICONS = { language: 'globe', theme: 'moon' } as const;

interface PickerProps {
  name: keyof Preferences;
  /** A small button in place of a list row, for the pages before sign-in. */
  compact?: boolean;
}

export function PreferencePicker({ name, compact }: PickerProps): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const value = useAppSelector(state => state.preferences[name]);
  const [open, setOpen] = useOpenPart(name);
  const choices: { [Name in keyof Preferences]: Option<Preferences[Name]>[] } = {
    // Each language is named in itself, so that its speakers can find it.
    language: [
      { value: 'system', label: t('appearance.system') },
      { value: 'en', label: 'English' },
      { value: 'es', label: 'Español' },
    ],
    theme: [
      { value: 'system', label: t('appearance.system'), icon: 'smartphone' },
      { value: 'light', label: t('appearance.light'), icon: 'sun' },
      { value: 'dark', label: t('appearance.dark'), icon: 'moon' },
    ],
  };
  const options: Option<string>[] = choices[name];
  const label = t(`appearance.${name}`);
  const opener = { icon: ICONS[name], onPress: () => setOpen(true) };
  return (
    <>
      {compact ? (
        <Button compact variant="plain" label={label} {...opener} />
      ) : (
        <ListRow
          title={label}
          subtitle={options.find(one => one.value === value)?.label}
          {...opener}
        />
      )}
      {open && (
        <ChoiceDialog
          {...{ label, options, value }}
          onChange={chosen => dispatch(preferencesChanged({ [name]: chosen }))}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}

/** The language and theme rows of a settings card. */
export function AppearanceRows(): ReactNode {
  return (
    <>
      <PreferencePicker name="language" />
      <Divider />
      <PreferencePicker name="theme" />
    </>
  );
}
