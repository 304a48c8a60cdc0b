import { type ReactNode, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { focusFirstField } from '../platform/first-field';
import { useFieldInView } from '../platform/keyboard';
import { warnBeforeLeaving } from '../platform/leave-warning';
import { keys } from '../platform/shortcuts';
import { makeStyles, radius, size, space } from '../theme/theme';
import { IconButton } from './button';
import { Text } from './text';
import { useOwnPress } from './use-own-press';

export interface DialogProps {
  open: boolean;
  title: string;
  /**
   * Called by the close button, the backdrop, Escape and Android's Back. Leave it out for what is
   * shown only once: then only the dialog's own buttons close it, and a reload asks first.
   */
  onClose?: () => void;
  children?: ReactNode;
  /** Stays in view under the content, which scrolls. */
  footer?: ReactNode;
}

export function Dialog({ open, ...props }: DialogProps): ReactNode {
  return open && <OpenDialog {...props} />;
}

function OpenDialog({ title, onClose, children, footer }: Omit<DialogProps, 'open'>): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const fieldInView = useFieldInView();
  const frame = useRef<View>(null);
  const pressBackdrop = useOwnPress(onClose);
  const shownOnce = !onClose;
  useEffect(() => (shownOnce ? warnBeforeLeaving() : undefined), [shownOnce]);
  // What is typed just after a dialog closes was meant for the dialog.
  useEffect(() => keys.rest, []);
  return (
    <Modal
      transparent
      statusBarTranslucent
      aria-label={title}
      onRequestClose={() => onClose?.()}
      onShow={() => focusFirstField(frame.current)}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <View
          ref={frame}
          style={[
            styles.dialog,
            { marginTop: insets.top + space.l, marginBottom: insets.bottom + space.l },
          ]}
        >
          <View style={styles.head}>
            <Text variant="heading" level={2} style={styles.title}>
              {title}
            </Text>
            {onClose && (
              <IconButton icon="x" tone="quiet" label={t('action.close')} onPress={onClose} />
            )}
          </View>
          <ScrollView
            {...fieldInView}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.body}
          >
            {children}
          </ScrollView>
          {footer && <View style={styles.body}>{footer}</View>}
        </View>
        {/* Last, so that a browser's first focus goes to the dialog and not to this. */}
        <Pressable aria-hidden tabIndex={-1} onPress={pressBackdrop} style={styles.backdrop} />
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = makeStyles(colours => ({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.l,
    backgroundColor: colours.scrim,
  },
  backdrop: { position: 'absolute', inset: 0 },
  dialog: {
    zIndex: 1,
    flexShrink: 1,
    width: '100%',
    maxWidth: 460,
    borderRadius: radius.card,
    backgroundColor: colours.card,
  },
  head: {
    minHeight: size.touch + 2 * space.s,
    flexDirection: 'row',
    alignItems: 'center',
    padding: space.s,
    paddingLeft: space.gutter,
  },
  title: { flex: 1, minWidth: 0 },
  body: {
    gap: space.m,
    paddingHorizontal: space.gutter,
    paddingTop: 2,
    paddingBottom: space.gutter,
  },
}));
