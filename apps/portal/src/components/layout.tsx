import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { makeStyles, space } from '../theme/theme';

interface GroupProps extends ViewProps {
  gap?: number;
  /** Takes the room that its row or column has left, and may shrink. */
  grow?: boolean;
}

export function Column({ gap = space.m, grow, style, ...rest }: GroupProps): ReactNode {
  return <View style={[{ gap }, grow && styles.grow, style]} {...rest} />;
}

interface RowProps extends GroupProps {
  /** Pushes the first and last child to the edges. */
  spread?: boolean;
  wrap?: boolean;
}

export function Row({ spread, wrap, style, ...rest }: RowProps): ReactNode {
  return (
    <Column style={[styles.row, spread && styles.spread, wrap && styles.wrap, style]} {...rest} />
  );
}

export function Divider(): ReactNode {
  return <View style={useLine().line} />;
}

const styles = StyleSheet.create({
  grow: { flex: 1, minWidth: 0 },
  row: { flexDirection: 'row', alignItems: 'center' },
  spread: { justifyContent: 'space-between' },
  wrap: { flexWrap: 'wrap', alignContent: 'center' },
});

const useLine = makeStyles(colours => ({ line: { height: 1, backgroundColor: colours.line } }));
