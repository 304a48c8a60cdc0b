import { amountToText, type Currency, type Customer, LIMITS } from '@portal/contract';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Banner } from '../../../components/banner';
import { Button, IconButton } from '../../../components/button';
import { DetailRow } from '../../../components/detail-row';
import { Field } from '../../../components/field';
import { Column, Row } from '../../../components/layout';
import { Checkbox } from '../../../components/toggles';
import { useRead } from '../../../hooks/use-read';
import { useFormat } from '../../../i18n/format';
import { counterApi } from '../../../store/counter-api';
import { space } from '../../../theme/theme';
import { useBalanceText } from '../parts/use-balance-text';
import { CustomerSearch } from './customer-search';
import { type OtherPart, readSplit, type Split } from './other-parts';
import { useReconnectionText, useWarnings } from './standing-words';

interface PartProps {
  part: OtherPart;
  onChange: (part: OtherPart | undefined) => void;
}

function Part({ part, onChange }: PartProps): ReactNode {
  const { t } = useTranslation('staff');
  const balanceText = useBalanceText();
  const reconnectionText = useReconnectionText();
  const { customer } = part;
  const counter = useRead(counterApi.endpoints.counter, customer.id).data;
  const warnings = useWarnings(counter);
  return (
    <Column gap={space.xs}>
      <Row gap={space.xs}>
        <Column grow>
          <Field
            autoFocus
            selectTextOnFocus
            label={t('split.partOf', { name: customer.name })}
            hint={t('split.standing', {
              code: customer.code,
              balance: balanceText(counter?.balance ?? customer.balance, customer),
            })}
            inputMode="decimal"
            value={part.amount}
            onChange={amount => onChange({ ...part, amount })}
          />
        </Column>
        <IconButton
          icon="x"
          tone="quiet"
          label={t('split.remove', { name: customer.name })}
          onPress={() => onChange(undefined)}
        />
      </Row>
      {warnings.map(({ id, message }) => (
        <Banner key={id} tone="warning" message={message} />
      ))}
      {counter && customer.serviceStatus !== 'active' && (
        <Checkbox
          label={t('split.reconnect', { name: customer.name })}
          detail={reconnectionText(counter)}
          value={part.activateService}
          onChange={activateService => onChange({ ...part, activateService })}
        />
      )}
    </Column>
  );
}

interface SplitPartsProps {
  payer: { id: string; name: string };
  /** The whole payment. Null while it cannot be read. */
  total: number | null;
  unit: Currency;
  value: OtherPart[];
  onChange: (parts: OtherPart[]) => void;
  error?: string;
  /** Starts with the search box open. */
  searching?: boolean;
}

/** Words what is wrong with a split, if anything is. */
export function useSplitProblem(): (
  split: Split,
  total: number,
  payer: string,
) => string | undefined {
  const { t } = useTranslation(['staff', 'problems']);
  return ({ mistake, others, othersTotal }, total, name) => {
    if (mistake)
      return `${mistake.name}: ${t(`problems:${mistake.problem.key}`, { ...mistake.problem.params })}`;
    return others.length > 0 && othersTotal >= total ? t('split.nothingLeft', { name }) : undefined;
  };
}

/** The other customers that a payment is for. The payer gets what is left, so the parts always add up. */
export function SplitParts(props: SplitPartsProps): ReactNode {
  const { payer, total, unit, value, onChange, error } = props;
  const { t } = useTranslation(['staff', 'problems']);
  const format = useFormat();
  const [searching, setSearching] = useState(props.searching ?? false);
  const [refusal, setRefusal] = useState<string>();
  const left = total === null ? null : total - readSplit(value, unit).othersTotal;

  function add(customer: Customer): void {
    const { name, currency, balance, currencyDigits } = customer;
    if (currency !== unit.currency) return setRefusal(t('problems:otherCurrency', { name }));
    setRefusal(undefined);
    setSearching(false);
    const amount = balance > 0 ? amountToText(balance, currencyDigits) : '';
    onChange([...value, { customer, amount, activateService: false }]);
  }

  return (
    <>
      {value.map(part => (
        <Part
          key={part.customer.id}
          part={part}
          onChange={next => onChange(value.flatMap(each => (each === part ? (next ?? []) : each)))}
        />
      ))}
      {value.length > 0 && left !== null && (
        <DetailRow
          label={t('split.left', { name: payer.name })}
          value={format.money(left, unit)}
          tone={left > 0 ? undefined : 'bad'}
        />
      )}
      <Banner tone="bad" message={error} />
      {searching ? (
        <CustomerSearch
          autoFocus
          label={t('split.other')}
          error={refusal}
          except={[payer.id, ...value.map(part => part.customer.id)]}
          onChoose={add}
        />
      ) : (
        value.length < LIMITS.paymentParts - 1 && (
          <Button
            compact
            variant="plain"
            icon="user-plus"
            label={t('split.add')}
            style={styles.add}
            onPress={() => setSearching(true)}
          />
        )
      )}
    </>
  );
}

const styles = StyleSheet.create({ add: { alignSelf: 'flex-start', paddingHorizontal: 0 } });
