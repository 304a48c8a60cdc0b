import BottomSheet, {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, useWindowDimensions, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { makeStyles, size, space } from '../theme/theme';
import { IconButton } from './button';
import { Row } from './layout';
import { Text } from './text';

export interface SheetBodyProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

// The library's own parts announce themselves in English, as sliders. The close button serves.
function Backdrop(props: BottomSheetBackdropProps): ReactNode {
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      accessibilityHint={null}
    />
  );
}

function Handle(): ReactNode {
  return <View style={useStyles().handle} />;
}

function Background(): ReactNode {
  return <View style={useStyles().background} />;
}

export default function SheetBody({ title, onClose, children }: SheetBodyProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const margin = Math.max(0, (useWindowDimensions().width - size.column) / 2);
  return (
    <Modal transparent statusBarTranslucent aria-label={title} onRequestClose={onClose}>
      <GestureHandlerRootView testID="sheet" style={styles.root}>
        <BottomSheet
          enablePanDownToClose
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          topInset={insets.top + space.xl}
          backdropComponent={Backdrop}
          backgroundComponent={Background}
          handleComponent={Handle}
          onClose={onClose}
          style={{ marginHorizontal: margin }}
        >
          <BottomSheetScrollView keyboardShouldPersistTaps="handled">
            <View style={[styles.content, { paddingBottom: insets.bottom + space.gutter }]}>
              <Row spread>
                <Text variant="heading" level={2} style={styles.root}>
                  {title}
                </Text>
                <IconButton icon="x" tone="quiet" label={t('action.close')} onPress={onClose} />
              </Row>
              {children}
            </View>
          </BottomSheetScrollView>
        </BottomSheet>
      </GestureHandlerRootView>
    </Modal>
  );
}

const useStyles = makeStyles(colours => ({
  root: { flex: 1 },
  background: {
    position: 'absolute',
    inset: 0,
    borderTopLeftRadius: space.xl,
    borderTopRightRadius: space.xl,
    backgroundColor: colours.card,
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginTop: space.m,
    borderRadius: 2,
    backgroundColor: colours.line,
  },
  content: { gap: space.m, paddingHorizontal: space.gutter },
}));
