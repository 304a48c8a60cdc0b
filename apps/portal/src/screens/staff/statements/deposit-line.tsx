import type { Currency, Deposit } from '@portal/contract';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Row } from '../../../components/layout';
import { Text } from '../../../components/text';
import { useFormat } from '../../../i18n/format';
import { makeStyles, radius, space } from '../../../theme/theme';

interface DepositLineProps {
  deposit: Pick<Deposit, 'day' | 'amount' | 'text'>;
  unit: Currency;
}

/** A line of the bank's statement, set off as a quotation. */
export function DepositLine({ deposit, unit }: DepositLineProps): ReactNode {
  const format = useFormat();
  return (
    <View style={useStyles().line}>
      <Row spread wrap gap={space.s}>
        <Text variant="label">{format.day(deposit.day)}</Text>
        <Text variant="label">{format.money(deposit.amount, unit)}</Text>
      </Row>
      <Text selectable variant="detail" tone="quiet">
        {deposit.text}
      </Text>
    </View>
  );
}

const useStyles = makeStyles(colours => ({
  line: {
    gap: 2,
    paddingHorizontal: space.m,
    paddingVertical: space.s,
    borderRadius: radius.control,
    backgroundColor: colours.page,
  },
}));
