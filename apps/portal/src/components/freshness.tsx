import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../i18n/format';
import { Banner } from './banner';
import type { Read } from './read';

/** Says how old the data on screen is, once the server has failed to give newer. */
export function Freshness({ read }: { read: Read<unknown> }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { data, error, updatedAt } = read;
  if (data === undefined || !error || !updatedAt) return null;
  const today = new Date(updatedAt).toDateString() === new Date().toDateString();
  const when = today
    ? t('freshness.today', { time: format.time(updatedAt) })
    : format.dateTime(updatedAt);
  return error.status === 0 ? (
    <Banner tone="warning" icon="wifi-off" message={t('freshness.offline', { when })} />
  ) : (
    <Banner tone="warning" message={t('freshness.failed', { when })} />
  );
}
