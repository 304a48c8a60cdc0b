import { type AuditEntry, type Instant, isDay } from '@portal/contract';
import { useTranslation } from 'react-i18next';
import { usePagedRead } from '../../../hooks/use-read';
import { useFormat } from '../../../i18n/format';
import { adminApi } from '../../../store/staff-admin-api';
import { useBranches } from '../branch-choice';
import { useEveryPage } from '../parts/use-every-page';

type Words = Partial<Record<string, string>>;

/** One area's words for the audit log, from its file in `i18n/{language}/audit`. */
interface AuditArea {
  /** By action, with `_` in place of the dot. */
  action: Words;
  /** Labels of recorded fields, beside those that the staff forms have. */
  field?: Words;
  /** Labels of the fields that hold money. */
  amount?: Words;
  /** By field, the words for each of its fixed values. */
  value?: Partial<Record<string, Words>>;
}

const RECORD_FIELDS = ['branchId', 'branchIds', 'planId'];
const INSTANT = /^\d{4}-\d\d-\d\dT[\d:.]+Z$/;

export interface AuditWords {
  /** What was done, without the record's name. */
  deed: string;
  changes: { label: string; value: string }[];
}

/** Words an audit entry. A recorded field that has no label is internal, and is left out. */
export function useAuditWords(): (entry: AuditEntry) => AuditWords {
  const { t } = useTranslation(['audit', 'staff', 'common']);
  const format = useFormat();
  const branches = useBranches().data ?? [];
  const plans = useEveryPage(usePagedRead(adminApi.endpoints.plans, {})).data ?? [];

  const group = { returnObjects: true } as const;
  const shared: AuditArea = {
    action: {},
    field: t('staff:field', group),
    value: {
      role: t('staff:role', group),
      serviceStatus: t('common:serviceStatus', group),
      status: { ...t('common:invoiceStatus', group), ...t('common:paymentStatus', group) },
    },
  };
  const everyArea: AuditArea[] = [...Object.values(t('areas', group)), shared];

  return ({ action, entityName, before, after, unit }) => {
    const key = action.replace('.', '_');
    // Two areas may use one name for different fields, so the action's own area comes first.
    const areas = [...everyArea.filter(area => area.action[key]), ...everyArea];
    const word = (pick: (area: AuditArea) => string | undefined): string | undefined =>
      areas.map(pick).find(Boolean);

    function wordValue(field: string, value: unknown): string {
      if (Array.isArray(value)) return value.map(one => wordValue(field, one)).join(', ');
      if (typeof value === 'boolean') return t(value ? 'yes' : 'no');
      if (typeof value === 'number' && unit && word(area => area.amount?.[field]))
        return format.money(value, unit);
      const text = String(value ?? '');
      if (RECORD_FIELDS.includes(field))
        return [...branches, ...plans].find(({ id }) => id === text)?.name ?? '';
      if (INSTANT.test(text)) return format.dateTime(text as Instant);
      if (isDay(text)) return format.day(text);
      return word(area => area.value?.[field]?.[text]) ?? text;
    }

    const changes = Object.keys(after ?? {}).flatMap(field => {
      const label = word(area => area.field?.[field] ?? area.amount?.[field]);
      if (!label) return [];
      const now = wordValue(field, after?.[field]);
      const was = before && field in before ? wordValue(field, before[field]) : now;
      if (was !== now) return { label, value: `${was || t('blank')} → ${now || t('blank')}` };
      return now && now !== entityName ? { label, value: now } : [];
    });
    return { deed: word(area => area.action[key]) ?? action, changes };
  };
}
