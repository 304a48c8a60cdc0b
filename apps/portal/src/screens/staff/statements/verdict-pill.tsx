import type { Findings } from '@portal/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pill } from '../../../components/pill';

const LOOKS = {
  exact: { tone: 'good', icon: 'check' },
  returned: { tone: 'bad', icon: 'alert-triangle' },
  used: { tone: 'bad', icon: 'alert-triangle' },
  suggested: { tone: 'warning', icon: 'help-circle' },
  none: { tone: 'quiet' },
} as const;

function verdictOf({ exact, returned, used, suggestions }: Findings): keyof typeof LOOKS {
  if (exact) return 'exact';
  if (returned.length > 0) return 'returned';
  if (used.length > 0) return 'used';
  return suggestions.length > 0 ? 'suggested' : 'none';
}

/** What the statements say about a pending transfer, in a word or two. */
export function VerdictPill({ findings }: { findings: Findings }): ReactNode {
  const { t } = useTranslation('spreadsheets');
  const verdict = verdictOf(findings);
  return <Pill label={t(`verdict.${verdict}`)} {...LOOKS[verdict]} />;
}
