import { AGES, type FigureQuery, reportFigure, type ReportRow } from '@portal/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/banner';
import { Button } from '../../../components/button';
import { Page } from '../../../components/page';
import { PagedList } from '../../../components/paged-list';
import { useLoadBytes } from '../../../hooks/use-load-bytes';
import { usePagedRead } from '../../../hooks/use-read';
import { useFormat } from '../../../i18n/format';
import { counterApi } from '../../../store/counter-api';
import { separatorIn } from '../import/export-card';
import { useDownload } from '../import/use-download';
import { EntryCard } from '../parts/entry-card';
import type { StaffScreenProps } from '../routes';
import { useAction } from '../spreadsheets/use-action';

const AS_OF_TODAY: string[] = [...AGES, 'creditHeld'];

function exportPath(query: FigureQuery, locale: string): string {
  const given = Object.entries({ ...query, separator: separatorIn(locale) });
  const pairs = given.flatMap(([name, value]) =>
    value ? `${name}=${encodeURIComponent(value)}` : [],
  );
  return `/report/export?${pairs.join('&')}`;
}

export default function ReportRowsScreen({
  route: { params: query },
  navigation,
}: StaffScreenProps<'ReportRows'>): ReactNode {
  const { t } = useTranslation(['staff', 'common']);
  const format = useFormat();
  const loadBytes = useLoadBytes();
  const download = useDownload();
  const action = useAction();
  const read = usePagedRead(counterApi.endpoints.reportRows, query);
  // An address may have been typed with no figure, or a wrong one. The server then says so.
  const { figure, from, to, method, takenBy } = { ...query };
  const known = reportFigure.safeParse(figure).data;
  const title = t(known ? `report.figure.${known}` : 'report.title');
  const days = read.data && from && to && !AS_OF_TODAY.includes(figure) ? [from, to] : [];
  const subtitle = [
    [...new Set(days)].map(day => format.day(day)).join(' – '),
    read.data && method && t(`common:method.${method}`),
    takenBy && read.data?.[0]?.staffName,
  ];

  const save = async (): Promise<unknown> =>
    download(
      `${[title, ...new Set(days)].join(' ')}.csv`,
      'text/csv',
      await loadBytes(exportPath(query, format.locale)),
    );

  function open({ kind, recordId: id, customerId }: ReportRow): void {
    if (kind === 'payment') navigation.push('Payment', { id });
    else if (kind === 'invoice') navigation.push('Invoice', { id });
    else if (customerId) navigation.push('Customer', { id: customerId });
    else navigation.push('Statements');
  }

  return (
    <Page
      {...{ title, read }}
      scroll={false}
      subtitle={subtitle.filter(Boolean).join(' · ')}
      action={
        <Button
          compact
          variant="secondary"
          icon="download"
          label={t('report.export')}
          disabled={!read.data?.length}
          busy={Boolean(action.busy)}
          onPress={() => action.run('export', save)}
        />
      }
    >
      <Banner tone="bad" message={action.error} />
      <PagedList
        read={read}
        empty={{ icon: 'list', title: t('report.noRows'), message: t('report.noRowsHint') }}
        renderItem={row => (
          <EntryCard
            title={row.customerName ?? row.detail ?? ''}
            figure={format.money(row.amount, row)}
            note={[
              format.day(row.day, 'short'),
              row.figure !== figure && t(`report.figure.${row.figure}`),
              row.method && t(`common:method.${row.method}`),
              row.customerName && row.detail,
              row.staffName,
            ]
              .filter(Boolean)
              .join(' · ')}
            selected={false}
            onPress={() => open(row)}
          />
        )}
      />
    </Page>
  );
}
