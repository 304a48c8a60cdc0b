import type { ReactNode, Ref } from 'react';
import { ScrollView, type ScrollViewProps, StyleSheet } from 'react-native';
import { useFieldInView } from '../../../platform/keyboard';
import { space } from '../../../theme/theme';

/** A column of cards that scrolls by itself, beside other columns. */
export function Pane(props: ScrollViewProps & { ref?: Ref<ScrollView> }): ReactNode {
  return (
    <ScrollView
      {...useFieldInView()}
      keyboardShouldPersistTaps="handled"
      style={styles.pane}
      contentContainerStyle={styles.content}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  // A scroll view clips, so it reaches out to leave room for shadows and focus rings.
  pane: { flex: 1, marginHorizontal: -space.s },
  content: {
    flexGrow: 1,
    gap: space.m + 2,
    paddingHorizontal: space.s,
    paddingBottom: space.gutter,
  },
});
