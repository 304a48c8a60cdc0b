import type { AuditEntry } from '@portal/contract';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/button';
import { Card } from '../../../components/card';
import { DetailRow } from '../../../components/detail-row';
import { Page } from '../../../components/page';
import { PagedList } from '../../../components/paged-list';
import { Text } from '../../../components/text';
import { usePagedRead } from '../../../hooks/use-read';
import { useFormat } from '../../../i18n/format';
import { auditApi } from '../../../store/audit-api';
import { space } from '../../../theme/theme';
import { forOwners } from '../admin/owner-only';
import { AuditFilters, filterOf, NO_CHOICES } from './audit-filters';
import { type AuditWords, useAuditWords } from './use-audit-words';

interface EntryProps {
  entry: AuditEntry;
  words: AuditWords;
  /** Given where an entry stands for its whole bulk action. */
  onOpenBulk?: (bulkId: string) => void;
}

function Entry({ entry, words: { deed, changes }, onOpenBulk }: EntryProps): ReactNode {
  const { t } = useTranslation(['audit', 'staff']);
  const format = useFormat();
  const { bulk, entityName, customerName } = entry;
  const whole = bulk && onOpenBulk;
  const subject = whole ? t('bulk', { count: bulk.count }) : entityName;
  const byline = [
    entry.actorName ?? t('server'),
    format.dateTime(entry.at),
    bulk && !whole && t('partOfBulk', { count: bulk.count }),
  ];
  // A browser's keyboard scrolls a list only through something in it that takes the focus.
  return (
    <Card role="article" tabIndex={0} spacing="tight" gap={space.xs}>
      <Text variant="label">{subject ? `${deed}: ${subject}` : deed}</Text>
      <Text variant="caption" tone="quiet">
        {byline.filter(Boolean).join(' · ')}
      </Text>
      {!whole && customerName !== entityName && (
        <DetailRow label={t('staff:field.customer')} value={customerName} />
      )}
      {!whole && changes.map((change, at) => <DetailRow key={at} {...change} />)}
      <DetailRow label={t('staff:field.reason')} value={entry.reason} />
      {whole && (
        <Button
          compact
          variant="secondary"
          label={t('showBulk', { count: bulk.count })}
          onPress={() => onOpenBulk(bulk.id)}
        />
      )}
    </Card>
  );
}

function AuditScreen(): ReactNode {
  const { t } = useTranslation(['audit', 'staff']);
  const [choices, setChoices] = useState(NO_CHOICES);
  const [bulkId, setBulkId] = useState<string>();
  const read = usePagedRead(auditApi.endpoints.auditLog, bulkId ? { bulkId } : filterOf(choices));
  const wordsOf = useAuditWords();
  const onOpenBulk = bulkId || choices.customer ? undefined : setBulkId;
  return (
    <Page title={t('staff:audit.title')} read={read} scroll={false}>
      <PagedList
        read={read}
        header={
          bulkId ? (
            <Button
              compact
              variant="secondary"
              icon="chevron-left"
              label={t('showAll')}
              onPress={() => setBulkId(undefined)}
            />
          ) : (
            <AuditFilters value={choices} onChange={setChoices} />
          )
        }
        empty={
          Object.values(choices).some(Boolean)
            ? { icon: 'search', title: t('noMatch'), message: t('noMatchHint') }
            : { icon: 'list', title: t('none') }
        }
        renderItem={entry => <Entry {...{ entry, onOpenBulk }} words={wordsOf(entry)} />}
      />
    </Page>
  );
}

export default forOwners(AuditScreen);
