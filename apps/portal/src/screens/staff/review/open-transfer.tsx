import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Empty, type EmptyProps, Loaded, Loading } from '../../../components/states';
import { useShortcuts } from '../../../hooks/use-shortcuts';
import { billingApi } from '../../../store/staff-billing-api';
import { useTransferPhoto } from '../billing/transfer-photo';
import { ReviewDesk } from './review-desk';
import type { ReviewQueue } from './use-review-queue';

/** Holds a transfer and its photo in memory, so that it shows at once when its turn comes. */
function LoadedAhead({ id }: { id: string }): ReactNode {
  billingApi.useStaffPaymentQuery(id, { selectFromResult: () => ({}) });
  useTransferPhoto(id);
  return null;
}

export function useEmptyQueue(): EmptyProps {
  const { t } = useTranslation('staff');
  return { icon: 'check', tone: 'good', title: t('review.none'), message: t('review.noneHint') };
}

/** The queue's open transfer, with the keys that move through the queue. */
export function OpenTransfer({ queue, keys }: { queue: ReviewQueue; keys: boolean }): ReactNode {
  const { openId, upcomingIds, previousId, open } = queue;
  const empty = useEmptyQueue();
  const [nextId] = upcomingIds;
  useShortcuts({
    j: keys && nextId !== undefined && (() => open(nextId)),
    k: keys && previousId !== undefined && (() => open(previousId)),
  });
  if (!openId) {
    return (
      <Loaded read={queue.read}>
        {waiting => (waiting.length || queue.read.hasMore ? <Loading /> : <Empty {...empty} />)}
      </Loaded>
    );
  }
  return (
    <>
      <ReviewDesk key={openId} id={openId} keys={keys} onDone={queue.advance} />
      {upcomingIds.map(id => (
        <LoadedAhead key={id} id={id} />
      ))}
    </>
  );
}
