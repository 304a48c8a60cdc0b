import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Button } from '../../../components/button';
import { Column, Row } from '../../../components/layout';
import { Page, RefreshButton } from '../../../components/page';
import { Text } from '../../../components/text';
import { Switch } from '../../../components/toggles';
import { keys } from '../../../platform/shortcuts';
import { space } from '../../../theme/theme';
import { BranchPicker } from '../branch-choice';
import type { StaffScreenProps } from '../routes';
import { FailedApprovals } from './failed-approvals';
import { OpenTransfer, useEmptyQueue } from './open-transfer';
import { QueueList } from './queue-list';
import { useKeysSetting } from './use-keys-setting';
import { useReviewQueue } from './use-review-queue';

/** The rail, the queue, a readable photo and the figures need this much side by side. */
const THREE_PANES_FROM = 1180;

export default function ReviewScreen({ navigation }: StaffScreenProps<'Review'>): ReactNode {
  const { t } = useTranslation('staff');
  const queue = useReviewQueue();
  const empty = useEmptyQueue();
  const setting = useKeysSetting();
  const { read } = queue;
  const title = t('review.title');
  const statements = (
    <Button
      compact
      variant="secondary"
      icon="file-text"
      label={t('review.statements')}
      onPress={() => navigation.navigate('Statements')}
    />
  );

  if (useWindowDimensions().width < THREE_PANES_FROM) {
    const openItem = (id: string): void => navigation.navigate('ReviewItem', { id });
    return (
      <Page {...{ title, read }} scroll={false}>
        <BranchPicker />
        <FailedApprovals onOpen={openItem} />
        <QueueList {...{ read, empty }} header={statements} onOpen={openItem} />
      </Page>
    );
  }
  return (
    <Page title={title} hideTitle width="full" scroll={false}>
      <View style={styles.split}>
        <Column gap={space.s} style={styles.queue}>
          <Row spread>
            <Text variant="title" level={1}>
              {title}
            </Text>
            <RefreshButton read={read} />
          </Row>
          <BranchPicker />
          <Column grow>
            {read.data?.length ? (
              <QueueList {...{ read, empty }} selectedId={queue.openId} onOpen={queue.open} />
            ) : null}
          </Column>
          {statements}
          {keys.hasShortcuts && (
            <Switch
              label={t('review.keys')}
              detail={t('review.keysHint')}
              value={setting.on}
              onChange={setting.set}
            />
          )}
        </Column>
        <Column grow>
          <FailedApprovals onOpen={queue.open} />
          <OpenTransfer queue={queue} />
        </Column>
      </View>
    </Page>
  );
}

const styles = StyleSheet.create({
  split: { flex: 1, minHeight: 0, flexDirection: 'row', gap: space.gutter },
  queue: { width: 260, paddingBottom: space.m },
});
