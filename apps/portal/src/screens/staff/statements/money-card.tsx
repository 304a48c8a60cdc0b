import type { ReactNode } from 'react';
import { ListCard } from '../../../components/card';
import { Column, Row } from '../../../components/layout';
import { Text } from '../../../components/text';
import { space } from '../../../theme/theme';

interface MoneyCardProps {
  title: string;
  amount: string;
  note: string;
  pill: ReactNode;
  onPress: () => void;
  children?: ReactNode;
}

/** A claim or a deposit in a list. Its pill moves below a long note. */
export function MoneyCard({
  title,
  amount,
  note,
  pill,
  onPress,
  children,
}: MoneyCardProps): ReactNode {
  return (
    <ListCard onPress={onPress}>
      <Row gap={space.s}>
        <Column grow>
          <Text variant="label">{title}</Text>
        </Column>
        <Text variant="label">{amount}</Text>
      </Row>
      <Row spread wrap gap={space.xs}>
        <Text variant="detail" tone="quiet" style={{ flexShrink: 1 }}>
          {note}
        </Text>
        {pill}
      </Row>
      {children}
    </ListCard>
  );
}
