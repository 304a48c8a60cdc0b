import type { Currency, ImportChange, ImportDifference, ImportDoubt } from '@portal/contract';
import { Fragment, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ButtonRow } from '../../../components/button';
import { Card } from '../../../components/card';
import { Choice } from '../../../components/choice';
import { DetailRow } from '../../../components/detail-row';
import { Divider } from '../../../components/layout';
import { Text } from '../../../components/text';
import { Checkbox } from '../../../components/toggles';
import { useBalanceText } from '../parts/use-balance-text';
import type { ImportChoices } from './use-import-choices';

const ROWS_AT_A_TIME = 10;
const look = { compact: true, variant: 'secondary' } as const;

function Rows<Item extends { row: number }>(props: {
  items: Item[];
  draw: (item: Item) => ReactNode;
}): ReactNode {
  const { t } = useTranslation();
  const [count, setCount] = useState(ROWS_AT_A_TIME);
  return (
    <>
      {props.items.slice(0, count).map(item => (
        <Fragment key={item.row}>
          <Divider />
          {props.draw(item)}
        </Fragment>
      ))}
      {props.items.length > count && (
        <Button
          compact
          variant="plain"
          label={t('action.showMore')}
          onPress={() => setCount(2 * count)}
        />
      )}
    </>
  );
}

function Differences({ differences }: { differences: ImportDifference[] }): ReactNode {
  const { t } = useTranslation(['spreadsheets', 'staff']);
  return differences.map(({ field, here, inFile, updatable }) => (
    <DetailRow
      key={field}
      label={field === 'debt' ? t('staff:field.balance') : t(`customerField.${field}`)}
      tone={updatable ? undefined : 'quiet'}
      value={
        updatable
          ? [here, inFile].filter(Boolean).join(' → ')
          : t('changes.stays', { here, inFile })
      }
    />
  ));
}

interface ChangesProps {
  changed: ImportChange[];
  choices: ImportChoices;
}

/** Customers who are here and read otherwise in the file. */
export function ChangesCard({ changed, choices }: ChangesProps): ReactNode {
  const { t } = useTranslation('spreadsheets');
  if (changed.length === 0) return null;
  return (
    <Card title={t('changes.title', { count: changed.length })}>
      <Text variant="detail" tone="quiet">
        {t('changes.hint')}
      </Text>
      {changed.filter(({ update }) => update).length > 1 && (
        <ButtonRow
          buttons={[
            { ...look, label: t('changes.all'), onPress: () => choices.tick(changed, true) },
            { ...look, label: t('changes.none'), onPress: () => choices.tick(changed, false) },
          ]}
        />
      )}
      <Rows
        items={changed}
        draw={change => (
          <>
            <Checkbox
              label={change.name}
              detail={`${t('changes.row', { row: change.row })} · ${change.code}`}
              disabled={!change.update}
              value={change.update !== null && choices.isTicked(change)}
              onChange={ticked => choices.tick([change], ticked)}
            />
            <Differences differences={change.differences} />
          </>
        )}
      />
    </Card>
  );
}

interface DoubtsProps {
  doubts: ImportDoubt[];
  unit: Currency;
  choices: ImportChoices;
}

function Doubt({
  doubt,
  unit,
  choices,
}: Omit<DoubtsProps, 'doubts'> & { doubt: ImportDoubt }): ReactNode {
  const { t } = useTranslation('spreadsheets');
  const balanceText = useBalanceText();
  const { row, name, phone, other, clue, update, asNew } = doubt;
  const who = (...facts: (string | null)[]): string => facts.filter(Boolean).join(' · ');
  const balance = balanceText(doubt.openingBalance, unit);
  return (
    <>
      <DetailRow label={t('changes.row', { row })} value={who(name, phone)} />
      <DetailRow
        label={other.row === null ? t('doubts.here') : t('changes.row', { row: other.row })}
        value={who(other.name, other.phone, other.code)}
      />
      <Differences differences={doubt.differences} />
      <Choice
        label={t(`doubts.clue.${clue}`, { name })}
        options={[
          {
            value: 'same',
            label: t('doubts.same'),
            detail: t(update ? 'doubts.updates' : 'doubts.leavesOut'),
          },
          {
            value: 'different',
            label: t('doubts.different'),
            detail: asNew ? t('doubts.adds', { balance }) : t('doubts.cannotAdd'),
          },
        ]}
        value={choices.answerTo(doubt)}
        onChange={answer => choices.answer([doubt], answer)}
      />
    </>
  );
}

/** Rows that may be someone who is here already, or in another row. */
export function DoubtsCard({ doubts, ...rest }: DoubtsProps): ReactNode {
  const { t } = useTranslation('spreadsheets');
  if (doubts.length === 0) return null;
  return (
    <Card title={t('doubts.title', { count: doubts.length })}>
      {doubts.length > 1 && (
        <ButtonRow
          buttons={(['same', 'different'] as const).map(answer => ({
            ...look,
            label: t(`doubts.all.${answer}`),
            onPress: () => rest.choices.answer(doubts, answer),
          }))}
        />
      )}
      <Rows items={doubts} draw={doubt => <Doubt doubt={doubt} {...rest} />} />
    </Card>
  );
}
