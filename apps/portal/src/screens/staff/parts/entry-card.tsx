import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { ListCard } from '../../../components/card';
import { Row } from '../../../components/layout';
import { Text, type TextTone } from '../../../components/text';
import { space } from '../../../theme/theme';

export interface Entry {
  title: string;
  /** Opposite the title: an amount. */
  figure?: string;
  note: string;
  noteTone?: TextTone;
  /** Opposite the note. */
  pill?: ReactNode;
}

interface EntryCardProps extends Entry {
  selected: boolean;
  onPress: () => void;
}

/** One record of a staff list. */
export function EntryCard(props: EntryCardProps): ReactNode {
  const { title, figure, note, noteTone = 'quiet', pill, selected, onPress } = props;
  return (
    <ListCard {...{ selected, onPress }} aria-current={selected ? 'page' : undefined}>
      <Row spread gap={space.s}>
        <Text variant="label" numberOfLines={2} style={styles.words}>
          {title}
        </Text>
        {figure ? <Text variant="label">{figure}</Text> : null}
      </Row>
      <Row spread gap={space.s}>
        <Text variant="caption" tone={noteTone} style={styles.words}>
          {note}
        </Text>
        {pill}
      </Row>
    </ListCard>
  );
}

const styles = StyleSheet.create({ words: { flex: 1, minWidth: 0 } });
