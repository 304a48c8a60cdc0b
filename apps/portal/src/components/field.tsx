import { type ReactNode, type Ref, useId, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, TextInput, type TextInputProps, View } from 'react-native';
import { makeStyles, size, space, typography, useTheme } from '../theme/theme';
import { IconButton } from './button';
import { FieldFrame, type FrameProps, useControlStyles } from './field-frame';
import { Icon, type IconName } from './icon';

export interface FieldProps extends FrameProps, Omit<TextInputProps, 'onChange' | 'style'> {
  value: string;
  onChange: (value: string) => void;
  /** Called on Enter. */
  onSubmit?: () => void;
  focusRef?: Ref<TextInput>;
  icon?: IconName;
  /** Masks the text, with a button that shows it. */
  secret?: boolean;
}

export function Field(props: FieldProps): ReactNode {
  const { label, hideLabel, hint, error, onChange, onSubmit, focusRef, icon, secret, ...input } =
    props;
  const { t } = useTranslation();
  const { colours } = useTheme();
  const control = useControlStyles();
  const styles = useStyles();
  const noteId = useId();
  const [focused, setFocused] = useState(false);
  const [revealed, setRevealed] = useState(false);
  return (
    <FieldFrame {...{ label, hideLabel, hint, error, noteId }}>
      <View
        style={[
          control.box,
          secret && styles.withButton,
          input.readOnly && styles.readOnly,
          Boolean(error) && control.invalid,
          focused && control.focused,
        ]}
      >
        {icon && <Icon name={icon} size={18} tone="quiet" />}
        <TextInput
          ref={focusRef}
          aria-label={label}
          aria-invalid={Boolean(error)}
          aria-describedby={error || hint ? noteId : undefined}
          placeholderTextColor={colours.quiet}
          secureTextEntry={secret && !revealed}
          autoCapitalize={secret ? 'none' : undefined}
          autoCorrect={false}
          // On a phone, leaving the field puts the keyboard away; in a browser it would lose the caret.
          blurOnSubmit={Platform.OS !== 'web' && !input.multiline}
          onChangeText={onChange}
          onSubmitEditing={() => onSubmit?.()}
          {...input}
          onFocus={event => {
            setFocused(true);
            input.onFocus?.(event);
          }}
          onBlur={event => {
            setFocused(false);
            input.onBlur?.(event);
          }}
          style={[styles.input, input.multiline && styles.multiline]}
        />
        {secret && (
          <IconButton
            icon={revealed ? 'eye-off' : 'eye'}
            tone="quiet"
            label={t(revealed ? 'action.hide' : 'action.show', { label })}
            onPress={() => setRevealed(!revealed)}
          />
        )}
      </View>
    </FieldFrame>
  );
}

const useStyles = makeStyles(colours => ({
  input: {
    ...typography.body,
    flex: 1,
    minWidth: 0,
    minHeight: size.control - 2,
    padding: 0,
    color: colours.text,
    // The box around it shows the focus.
    outlineWidth: 0,
  },
  multiline: { minHeight: 88, paddingVertical: space.m, textAlignVertical: 'top' },
  readOnly: { borderColor: colours.quietTint, backgroundColor: colours.quietTint },
  withButton: { paddingRight: 2 },
}));
