import type { CounterMethod } from '@portal/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useControlStyles } from '../../../components/field-frame';
import { Icon } from '../../../components/icon';
import { Row } from '../../../components/layout';
import { Text } from '../../../components/text';
import { Touchable } from '../../../components/touchable';
import { makeStyles, space } from '../../../theme/theme';

const ICONS = { cash: 'dollar-sign', transfer: 'repeat', terminal: 'credit-card' } as const;
const METHODS = Object.keys(ICONS) as CounterMethod[];

interface MethodChoiceProps {
  value: CounterMethod;
  onChange: (method: CounterMethod) => void;
}

export function MethodChoice({ value, onChange }: MethodChoiceProps): ReactNode {
  const { t } = useTranslation('staff');
  const control = useControlStyles();
  const styles = useStyles();
  return (
    <Row wrap role="radiogroup" aria-label={t('payment.method')} gap={space.s} style={styles.row}>
      {METHODS.map(method => {
        const chosen = method === value;
        return (
          <Touchable
            key={method}
            role="radio"
            aria-checked={chosen}
            onPress={() => onChange(method)}
            style={[control.box, styles.option, chosen && styles.chosen]}
          >
            <Icon
              name={chosen ? 'check' : ICONS[method]}
              size={18}
              tone={chosen ? 'brand' : 'quiet'}
            />
            <Text variant="label" align="center" tone={chosen ? 'brand' : 'text'}>
              {t(`counter.method.${method}`)}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = makeStyles(colours => ({
  row: { alignItems: 'stretch' },
  option: {
    flexGrow: 1,
    flexDirection: 'column',
    justifyContent: 'center',
    gap: 2,
    paddingHorizontal: 6,
    paddingVertical: space.s,
  },
  chosen: { borderColor: colours.fill, backgroundColor: colours.brandTint },
}));
