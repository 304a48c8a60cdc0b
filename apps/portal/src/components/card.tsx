import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { makeStyles, radius, space } from '../theme/theme';
import { Row } from './layout';
import { Text } from './text';
import { Touchable } from './touchable';

/** `tight` suits a crowded screen, and `rows` a card of ListRows, which have padding of their own. */
export type CardSpacing = 'usual' | 'tight' | 'rows';

interface CardProps extends ViewProps {
  title?: string;
  /** Sits opposite the title: a pill or a small button. */
  action?: ReactNode;
  gap?: number;
  spacing?: CardSpacing;
}

export function Card({
  title,
  action,
  spacing = 'usual',
  gap = spacing === 'tight' ? space.xs : space.s,
  style,
  children,
  ...rest
}: CardProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.card, styles[spacing], { gap }, style]} {...rest}>
      {title !== undefined && (
        <Row spread wrap gap={space.s}>
          <Text variant="heading" level={2} style={styles.title}>
            {title}
          </Text>
          {action}
        </Row>
      )}
      {children}
    </View>
  );
}

interface ListCardProps extends ViewProps {
  /** Without it, the card only frames its content, such as a ListRow. */
  onPress?: () => void;
  selected?: boolean;
}

/** The smaller card that holds one item of a list. */
export function ListCard({ onPress, selected, style, ...rest }: ListCardProps): ReactNode {
  const styles = useStyles();
  const look = [styles.card, styles.item, selected && styles.selected];
  if (!onPress) return <View style={[look, style]} {...rest} />;
  return <Touchable onPress={onPress} style={[look, styles.pressable, style]} {...rest} />;
}

const useStyles = makeStyles(colours => ({
  card: {
    padding: space.gutter,
    borderRadius: radius.card,
    backgroundColor: colours.card,
    boxShadow: `0 2px 4px ${colours.shadow}`,
  },
  usual: {},
  tight: { paddingVertical: space.m },
  rows: { paddingVertical: space.s },
  title: { flexShrink: 1, minWidth: 0 },
  item: {
    paddingHorizontal: space.l - 2,
    paddingVertical: space.s - 2,
    borderRadius: radius.control,
    borderWidth: 2,
    borderColor: colours.card,
  },
  pressable: { paddingVertical: space.l - 2, gap: space.xs },
  selected: { borderColor: colours.fill },
}));
