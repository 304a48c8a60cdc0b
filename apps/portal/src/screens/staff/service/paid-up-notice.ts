import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../../components/toast';
import { POLL_MS, useRead } from '../../../hooks/use-read';
import { serviceApi } from '../../../store/service-api';

/** Tells staff, on whatever screen they are, when someone who is off pays up. The tab's badge stays. */
export function PaidUpNotice(): null {
  const { t } = useTranslation('service');
  const waiting = useRead(serviceApi.endpoints.reconnections, undefined, { pollMs: POLL_MS }).data;
  const known = useRef<Set<string>>(undefined);
  useEffect(() => {
    if (!waiting) return;
    const fresh = waiting.items.filter(({ id }) => known.current?.has(id) === false);
    known.current = new Set(waiting.items.map(({ id }) => id));
    if (fresh[0]) showToast(t('paidUp', { count: fresh.length, name: fresh[0].name }), 'brand');
  }, [waiting, t]);
  return null;
}
