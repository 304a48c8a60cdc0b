import { type AuditEntry, isDay } from '@portal/contract';
import { useTranslation } from 'react-i18next';
import { usePagedRead } from '../../../hooks/use-read';
import { useFormat } from '../../../i18n/format';
import { adminApi } from '../../../store/staff-admin-api';
import { useBranches } from '../branch-choice';
import { useEveryPage } from '../parts/use-every-page';

const MONEY_FIELDS = ['amount', 'monthlyPrice', 'remaining', 'openingBalance'];
const RECORD_FIELDS = ['branchId', 'branchIds', 'planId'];
const DAY_FIELDS = [
  'dueDate',
  'firstDueDate',
  'periodStart',
  'periodEnd',
  'day',
  'firstDay',
  'lastDay',
];

export interface AuditWords {
  title: string;
  changes: { label: string; value: string }[];
}

/** Words an audit entry. A recorded field that has no label is internal, and is left out. */
export function useAuditWords(): (entry: AuditEntry) => AuditWords {
  const { t } = useTranslation(['staff', 'common']);
  const format = useFormat();
  const branches = useBranches().data ?? [];
  const plans = useEveryPage(usePagedRead(adminApi.endpoints.plans, {})).data ?? [];

  const group = { returnObjects: true } as const;
  const labels: Partial<Record<string, string>> = t('field', group);
  const actions: Partial<Record<string, string>> = t('audit.action', group);
  const choices: Partial<Record<string, Partial<Record<string, string>>>> = {
    state: t('audit.deposit', group),
    role: t('role', group),
    serviceStatus: t('common:serviceStatus', group),
    status: { ...t('common:invoiceStatus', group), ...t('common:paymentStatus', group) },
  };

  function wordValue(field: string, value: unknown, unit: AuditEntry['unit']): string {
    if (Array.isArray(value)) return value.map(one => wordValue(field, one, unit)).join(', ');
    if (typeof value === 'boolean') return t(value ? 'audit.yes' : 'audit.no');
    if (typeof value === 'number' && unit && MONEY_FIELDS.includes(field))
      return format.money(value, unit);
    const text = String(value ?? '');
    if (RECORD_FIELDS.includes(field))
      return [...branches, ...plans].find(({ id }) => id === text)?.name ?? '';
    if (DAY_FIELDS.includes(field) && isDay(text)) return format.day(text);
    return choices[field]?.[text] ?? text;
  }

  return ({ action, entityName, before, after, unit }) => {
    const deed = actions[action.replace('.', '_')] ?? action;
    const changes = Object.keys(after ?? {}).flatMap(field => {
      const label = labels[field];
      const now = wordValue(field, after?.[field], unit);
      const was = before && field in before ? wordValue(field, before[field], unit) : now;
      const blank = t('audit.blank');
      if (!label) return [];
      if (was !== now) return { label, value: `${was || blank} → ${now || blank}` };
      return now && now !== entityName ? { label, value: now } : [];
    });
    return { title: entityName ? `${deed}: ${entityName}` : deed, changes };
  };
}
