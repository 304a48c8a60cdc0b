import type { Candidate } from '@portal/contract';
import { useTranslation } from 'react-i18next';

/** Says why a line looks like a customer's. */
export function useClueText(): (candidate: Candidate) => string {
  const { t } = useTranslation('spreadsheets');
  return ({ clues }) => clues.map(({ kind, value }) => t(`clue.${kind}`, { value })).join(' · ');
}
