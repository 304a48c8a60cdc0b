import type { SpreadsheetQuestion } from '@portal/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/card';
import { Choice } from '../../../components/choice';
import { Text } from '../../../components/text';
import { space } from '../../../theme/theme';
import type { SpreadsheetFile } from './use-spreadsheet-file';

interface QuestionCardProps {
  question: SpreadsheetQuestion;
  onAnswer: SpreadsheetFile['change'];
}

/** A cell that reads two ways, or each distinct value of a column whose meaning is unknown. */
export function QuestionCard({ question, onAnswer }: QuestionCardProps): ReactNode {
  const { t } = useTranslation('spreadsheets');
  const { about, choices, answer, values, row, column, value } = question;
  const options = choices.map(choice => ({ value: choice.answer, label: choice.reading }));
  return (
    <Card title={t(`question.${about}`)} gap={space.m}>
      {values ? (
        <Text variant="detail" tone="quiet">
          {t('question.values', { column })}
        </Text>
      ) : (
        <Choice
          label={t('question.cell', { row, column, value })}
          options={options}
          value={answer}
          onChange={chosen => onAnswer({ [about]: chosen })}
        />
      )}
      {values?.map(one => (
        <Choice
          key={one.key}
          label={t('question.value', { value: one.value, count: one.rows })}
          hint={one.example && t('question.example', { example: one.example })}
          options={options}
          value={one.answer}
          onChange={chosen => onAnswer({ [about]: { [one.key]: chosen } })}
        />
      ))}
    </Card>
  );
}
