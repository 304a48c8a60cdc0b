import { reportQuery } from '@portal/contract';
import { Fragment, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Page } from '../../../components/page';
import { Empty, Loaded } from '../../../components/states';
import { Text } from '../../../components/text';
import { useRead } from '../../../hooks/use-read';
import { counterApi } from '../../../store/counter-api';
import { BranchPicker, useBranchId } from '../branch-choice';
import type { StaffScreenProps } from '../routes';
import { PeriodPicker } from './period-picker';
import { ReportCards } from './report-section';

export default function ReportScreen({ route, navigation }: StaffScreenProps<'Report'>): ReactNode {
  const { t } = useTranslation('staff');
  const { from, to } = reportQuery.safeParse(route.params).data ?? {};
  const read = useRead(counterApi.endpoints.report, { from, to, branchId: useBranchId() });
  // The picker stays while another range loads. The last range's figures do not.
  const [today, setToday] = useState(read.data?.today);
  if (read.data && read.data.today !== today) setToday(read.data.today);
  return (
    <Page title={t('report.title')} read={read} width="wide">
      <BranchPicker />
      {today && (
        <PeriodPicker
          today={today}
          value={{ from: from ?? to ?? today, to: to ?? today }}
          onChange={period => navigation.setParams(period)}
        />
      )}
      <Loaded read={read}>
        {report =>
          report.currencies.length === 0 ? (
            <Empty icon="bar-chart-2" title={t('report.none')} message={t('report.noneHint')} />
          ) : (
            report.currencies.map(section => (
              <Fragment key={section.currency}>
                {report.currencies.length > 1 && (
                  <Text variant="title" level={2}>
                    {section.currency}
                  </Text>
                )}
                <ReportCards {...{ report, section }} />
              </Fragment>
            ))
          )
        }
      </Loaded>
    </Page>
  );
}
