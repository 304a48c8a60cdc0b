import { memo, type ReactNode, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PagedList } from '../../../components/paged-list';
import type { EmptyProps } from '../../../components/states';
import { useNow } from '../../../hooks/use-now';
import { reveal } from '../../../platform/reveal';
import { EntryCard } from '../parts/entry-card';
import { useListMoney } from '../parts/use-list-money';
import type { ReviewQueue } from './use-review-queue';

const MINUTE_MS = 60_000;

function waitOf(minutes: number): { unit: 'minutes' | 'hours' | 'days'; count: number } {
  const hours = Math.floor(minutes / 60);
  if (hours >= 48) return { unit: 'days', count: Math.floor(hours / 24) };
  return hours >= 1 ? { unit: 'hours', count: hours } : { unit: 'minutes', count: minutes };
}

interface QueueRowProps {
  id: string;
  name: string;
  amount: string;
  minutes: number;
  duplicate: boolean;
  selected: boolean;
  onOpen: (id: string) => void;
}

const QueueRow = memo(function QueueRow(props: QueueRowProps) {
  const { id, name, amount, minutes, duplicate, selected, onOpen } = props;
  const { t } = useTranslation('staff');
  const { unit, count } = waitOf(minutes);
  const wait = count < 1 ? t('review.justIn') : t(`review.waiting.${unit}`, { time: count });
  const row = useRef<View>(null);
  // Only on a change: a long list mounts its rows again as it scrolls.
  const wasSelected = useRef(selected);
  useEffect(() => {
    if (selected && !wasSelected.current) reveal(row.current);
    wasSelected.current = selected;
  }, [selected]);
  return (
    <View ref={row}>
      <EntryCard
        title={name}
        figure={amount}
        note={duplicate ? `${wait} · ${t('review.possibleDuplicate')}` : wait}
        noteTone={duplicate ? 'warning' : 'quiet'}
        selected={selected}
        onPress={() => onOpen(id)}
      />
    </View>
  );
});

interface QueueListProps {
  read: ReviewQueue['read'];
  empty: EmptyProps;
  header?: ReactNode;
  selectedId?: string;
  onOpen: (id: string) => void;
}

export function QueueList({ selectedId, onOpen, ...list }: QueueListProps): ReactNode {
  const money = useListMoney();
  const now = useNow(MINUTE_MS);
  return (
    <PagedList
      {...list}
      renderItem={payment => (
        <QueueRow
          id={payment.id}
          name={payment.customerName ?? ''}
          amount={money(payment.amount, payment)}
          minutes={Math.floor((now - Date.parse(payment.createdAt)) / MINUTE_MS)}
          duplicate={Boolean(payment.possibleDuplicate)}
          selected={payment.id === selectedId}
          onOpen={onOpen}
        />
      )}
    />
  );
}
