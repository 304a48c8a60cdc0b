import type { Notice, NoticeKind } from '@portal/contract';
import { type ReactNode, useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '../../../components/button';
import { ListCard } from '../../../components/card';
import { IconDisc, type IconName } from '../../../components/icon';
import { Column, Row } from '../../../components/layout';
import { Page } from '../../../components/page';
import { PagedList } from '../../../components/paged-list';
import { TabsContext } from '../../../components/shell';
import { Text } from '../../../components/text';
import { showToast } from '../../../components/toast';
import { usePagedRead } from '../../../hooks/use-read';
import { useUnreadCount } from '../../../hooks/use-unread-count';
import { useFormat } from '../../../i18n/format';
import { accountApi } from '../../../store/account-api';
import type { Tone } from '../../../theme/palette';
import { makeStyles, useIsCramped } from '../../../theme/theme';

const LOOKS: Record<NoticeKind, { name: IconName; tone: Tone }> = {
  payment_approved: { name: 'check-circle', tone: 'good' },
  payment_rejected: { name: 'x-circle', tone: 'bad' },
  reminder: { name: 'clock', tone: 'warning' },
  overdue: { name: 'alert-circle', tone: 'bad' },
  outage: { name: 'wifi-off', tone: 'warning' },
  account_changed: { name: 'dollar-sign', tone: 'brand' },
  invoice_issued: { name: 'file-text', tone: 'brand' },
  status_changed: { name: 'wifi', tone: 'brand' },
};

function NoticeCard({ notice, onPress }: { notice: Notice; onPress: () => void }): ReactNode {
  const { t } = useTranslation('account');
  const format = useFormat();
  const styles = useStyles();
  const cramped = useIsCramped();
  const unread = !notice.readAt;
  return (
    <ListCard onPress={onPress}>
      <Row style={styles.row}>
        {!cramped && <IconDisc {...LOOKS[notice.kind]} />}
        <Column grow gap={2}>
          <Text variant={unread ? 'strong' : 'body'}>{notice.title}</Text>
          <Text variant="detail" tone={unread ? 'text' : 'quiet'}>
            {notice.body}
          </Text>
          <Text variant="caption" tone="quiet">
            {format.dateTime(notice.createdAt)}
          </Text>
        </Column>
        {unread && <View accessible role="img" aria-label={t('inbox.unread')} style={styles.dot} />}
      </Row>
    </ListCard>
  );
}

export default function InboxScreen(): ReactNode {
  const { t } = useTranslation('account');
  const tabs = useContext(TabsContext);
  const read = usePagedRead(accountApi.endpoints.inbox, undefined);
  const [markRead, marking] = accountApi.useMarkReadMutation();
  const count = useUnreadCount();

  function open(notice: Notice): void {
    if (!notice.readAt) void markRead({ ids: [notice.id] });
    tabs?.openPath(notice.targetRoute);
  }

  async function markAll(): Promise<void> {
    const { error } = await markRead({});
    if (error?.message) showToast(error.message, 'bad');
  }

  return (
    <Page
      scroll={false}
      title={t('inbox.title')}
      subtitle={count ? t('inbox.count', { count }) : undefined}
      read={read}
      action={
        count > 0 && (
          <IconButton
            filled
            icon="check"
            label={t('inbox.markAll')}
            busy={marking.isLoading}
            onPress={markAll}
          />
        )
      }
    >
      <PagedList
        read={read}
        empty={{ icon: 'bell', title: t('inbox.empty'), message: t('inbox.emptyHint') }}
        renderItem={notice => <NoticeCard notice={notice} onPress={() => open(notice)} />}
      />
    </Page>
  );
}

const useStyles = makeStyles(colours => ({
  row: { alignItems: 'flex-start' },
  dot: { width: 10, height: 10, marginTop: 6, borderRadius: 5, backgroundColor: colours.fill },
}));
