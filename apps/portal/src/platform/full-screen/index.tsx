import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, View, type ModalProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../../components/button';
import { Text } from '../../components/text';
import { makeStyles, space } from '../../theme/theme';

interface BarProps {
  title: string;
  subtitle?: string;
  /** Called by the close button, Escape and Android's Back. */
  onClose(): void;
}

export function FullScreenBar({ title, subtitle, onClose }: BarProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={[styles.bar, { paddingTop: useSafeAreaInsets().top + space.xs }]}>
      <View style={styles.fill}>
        <Text variant="strong" level={2}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" tone="quiet" numberOfLines={1} ellipsizeMode="head">
            {subtitle}
          </Text>
        ) : null}
      </View>
      <IconButton icon="x" tone="text" label={t('action.close')} onPress={onClose} />
    </View>
  );
}

type FullScreenProps = BarProps & Pick<ModalProps, 'children' | 'visible' | 'onDismiss'>;

/** Covers the app with the camera, a photo or the processor's page, under a bar that closes it. */
export function FullScreen({
  children,
  visible = true,
  onDismiss,
  ...bar
}: FullScreenProps): ReactNode {
  const styles = useStyles();
  const paddingBottom = useSafeAreaInsets().bottom;
  return (
    <Modal
      statusBarTranslucent
      visible={visible}
      onDismiss={onDismiss}
      aria-label={bar.title}
      onRequestClose={bar.onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.screen}>
        <FullScreenBar {...bar} />
        <View style={[styles.fill, { paddingBottom }]}>{children}</View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = makeStyles(colours => ({
  screen: { flex: 1, backgroundColor: colours.surface },
  fill: { flex: 1, minHeight: 0 },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingBottom: space.xs,
    paddingLeft: space.gutter,
    paddingRight: space.s,
    borderBottomWidth: 1,
    borderColor: colours.line,
    backgroundColor: colours.surface,
  },
}));
