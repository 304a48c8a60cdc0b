import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useAnnounce } from '../platform/announce';
import { makeStyles, radius, size, space } from '../theme/theme';
import { Text } from './text';

export interface FrameProps {
  label: string;
  /** Keeps the label for screen readers only. */
  hideLabel?: boolean;
  hint?: string;
  error?: string;
}

interface FieldFrameProps extends FrameProps {
  /** The id of the hint or error, for the control's `aria-describedby`. */
  noteId?: string;
  children: ReactNode;
}

/** The label above a control, and its hint or error below. */
export function FieldFrame(props: FieldFrameProps): ReactNode {
  const { label, hideLabel, hint, error, noteId, children } = props;
  useAnnounce(error);
  return (
    <View style={useControlStyles().frame}>
      {!hideLabel && <Text variant="label">{label}</Text>}
      {children}
      {error ? (
        <Text id={noteId} role="alert" aria-live="polite" variant="detail" tone="bad">
          {error}
        </Text>
      ) : null}
      {hint && !error ? (
        <Text id={noteId} variant="caption" tone="quiet">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

/** The box that text fields, selects and date fields share. */
export const useControlStyles = makeStyles(colours => ({
  frame: { gap: 6 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    minHeight: size.control,
    paddingHorizontal: space.l,
    borderWidth: 1,
    borderRadius: radius.control,
    borderColor: colours.line,
    backgroundColor: colours.surface,
  },
  focused: { borderColor: colours.fill, boxShadow: `0 0 0 1px ${colours.fill}` },
  invalid: { borderColor: colours.bad },
}));
