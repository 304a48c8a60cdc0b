import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PagedList } from '../../../components/paged-list';
import type { EmptyProps } from '../../../components/states';
import { useNow } from '../../../hooks/use-now';
import { EntryCard } from '../parts/entry-card';
import { useListMoney } from '../parts/use-list-money';
import type { ReviewQueue } from './use-review-queue';

const MINUTE_MS = 60_000;

function waitOf(minutes: number): { unit: 'minutes' | 'hours' | 'days'; count: number } {
  const hours = Math.floor(minutes / 60);
  if (hours >= 48) return { unit: 'days', count: Math.floor(hours / 24) };
  return hours >= 1 ? { unit: 'hours', count: hours } : { unit: 'minutes', count: minutes };
}

interface QueueListProps {
  read: ReviewQueue['read'];
  empty: EmptyProps;
  selectedId?: string;
  onOpen: (id: string) => void;
}

export function QueueList({ read, empty, selectedId, onOpen }: QueueListProps): ReactNode {
  const { t } = useTranslation('staff');
  const money = useListMoney();
  const now = useNow(MINUTE_MS);
  return (
    <PagedList
      {...{ read, empty }}
      renderItem={payment => {
        const minutes = Math.floor((now - Date.parse(payment.createdAt)) / MINUTE_MS);
        const { unit, count } = waitOf(minutes);
        const wait = count < 1 ? t('review.justIn') : t(`review.waiting.${unit}`, { time: count });
        return (
          <EntryCard
            title={payment.customerName ?? ''}
            figure={money(payment.amount, payment)}
            note={payment.possibleDuplicate ? `${wait} · ${t('review.possibleDuplicate')}` : wait}
            noteTone={payment.possibleDuplicate ? 'warning' : 'quiet'}
            selected={payment.id === selectedId}
            onPress={() => onOpen(payment.id)}
          />
        );
      }}
    />
  );
}
