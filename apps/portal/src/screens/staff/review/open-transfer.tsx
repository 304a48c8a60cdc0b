import { memo, type ReactNode, useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { Empty, type EmptyProps, Loaded, Loading } from '../../../components/states';
import { useShortcuts } from '../../../hooks/use-shortcuts';
import { useTransferPhoto } from '../billing/transfer-photo';
import { InFront, ReviewDesk } from './review-desk';
import { useKeysOn } from './use-keys-setting';
import type { ReviewQueue } from './use-review-queue';

const PhotoAhead = memo(function PhotoAhead({ id }: { id: string | undefined }) {
  useTransferPhoto(id);
  return null;
});

export function useEmptyQueue(): EmptyProps {
  const { t } = useTranslation('staff');
  return { icon: 'check', tone: 'good', title: t('review.none'), message: t('review.noneHint') };
}

/**
 * The queue's open transfer, with the next one already drawn behind it. Moving on only swaps the
 * two; taking the old one down and drawing another are deferred until that is on screen.
 */
export function OpenTransfer({ queue }: { queue: ReviewQueue }): ReactNode {
  const { openId, upcomingIds, previousId, open } = queue;
  const empty = useEmptyQueue();
  const keys = useKeysOn();
  const [nextId, afterNextId] = upcomingIds;
  useShortcuts({
    j: keys && nextId !== undefined && (() => open(nextId)),
    k: keys && previousId !== undefined && (() => open(previousId)),
  });
  const activeId = useDeferredValue(openId);
  const behindId = useDeferredValue(nextId);
  const aheadId = useDeferredValue(afterNextId);
  if (!openId) {
    return (
      <Loaded read={queue.read}>
        {waiting => (waiting.length || queue.read.hasMore ? <Loading /> : <Empty {...empty} />)}
      </Loaded>
    );
  }
  const drawnIds = [...new Set([activeId ?? openId, behindId ?? openId, openId])];
  return (
    <View style={styles.stage}>
      {drawnIds.map(id => (
        <View
          key={id}
          aria-hidden={id !== openId}
          style={[StyleSheet.absoluteFill, id !== openId && styles.behind]}
        >
          <InFront value={id === openId}>
            <ReviewDesk id={id} active={id === activeId} onDone={queue.advance} onReturn={open} />
          </InFront>
        </View>
      ))}
      <PhotoAhead id={aheadId} />
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, minHeight: 0 },
  // `visibility` keeps a browser's Tab key out of it, and phones ignore it.
  behind: { opacity: 0, pointerEvents: 'none', visibility: 'hidden' } as ViewStyle,
});
