import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Page } from '../../../components/page';
import { useIsWide } from '../../../theme/theme';
import type { StaffScreenProps } from '../routes';
import { FailedApprovals } from './failed-approvals';
import { OpenTransfer } from './open-transfer';
import { useReviewQueue } from './use-review-queue';

/** Works through the queue from one transfer on, without the list beside it. */
export default function ReviewItemScreen({
  route,
  navigation,
}: StaffScreenProps<'ReviewItem'>): ReactNode {
  const { t } = useTranslation('staff');
  const queue = useReviewQueue(route.params.id);
  const { openId } = queue;
  useEffect(() => {
    if (openId) navigation.setParams({ id: openId });
  }, [navigation, openId]);
  return (
    <Page title={t('review.title')} width={useIsWide() ? 'full' : 'column'} scroll={false}>
      <FailedApprovals onOpen={queue.open} />
      <OpenTransfer queue={queue} />
    </Page>
  );
}
