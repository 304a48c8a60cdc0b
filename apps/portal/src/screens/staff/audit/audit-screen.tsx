import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/card';
import { DetailRow } from '../../../components/detail-row';
import { Page } from '../../../components/page';
import { PagedList } from '../../../components/paged-list';
import { Text } from '../../../components/text';
import { usePagedRead } from '../../../hooks/use-read';
import { useFormat } from '../../../i18n/format';
import { adminApi } from '../../../store/staff-admin-api';
import { space } from '../../../theme/theme';
import { forOwners } from '../admin/owner-only';
import { useAuditWords } from './use-audit-words';

function AuditScreen(): ReactNode {
  const { t } = useTranslation('staff');
  const format = useFormat();
  const read = usePagedRead(adminApi.endpoints.auditLog, undefined);
  const wordsOf = useAuditWords();
  return (
    <Page title={t('audit.title')} read={read} scroll={false}>
      <PagedList
        read={read}
        empty={{ icon: 'list', title: t('audit.none') }}
        renderItem={entry => {
          const { title, changes } = wordsOf(entry);
          // A browser's keyboard scrolls a list only through something in it that takes the focus.
          return (
            <Card role="article" tabIndex={0} spacing="tight" gap={space.xs}>
              <Text variant="label">{title}</Text>
              <Text variant="caption" tone="quiet">
                {`${entry.actorName ?? t('audit.server')} · ${format.dateTime(entry.at)}`}
              </Text>
              {changes.map((change, at) => (
                <DetailRow key={at} {...change} />
              ))}
              <DetailRow label={t('field.reason')} value={entry.reason} />
            </Card>
          );
        }}
      />
    </Page>
  );
}

export default forOwners(AuditScreen);
