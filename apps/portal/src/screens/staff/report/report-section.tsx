import {
  AGES,
  DEPOSIT_FIGURES,
  type FigureQuery,
  MOVEMENT_SIGNS,
  MOVEMENTS,
  type Report,
  type ReportFigure,
  type ReportSection,
  TAKINGS,
} from '@portal/contract';
import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Banner } from '../../../components/banner';
import { Card } from '../../../components/card';
import { Column, Divider, Row } from '../../../components/layout';
import { Pill } from '../../../components/pill';
import { Text } from '../../../components/text';
import { useAccount } from '../../../hooks/use-account';
import { useFormat } from '../../../i18n/format';
import { space } from '../../../theme/theme';
import { useBranchId } from '../branch-choice';
import { useStaffNavigation } from '../routes';
import { FigureRow } from './figure-row';
import { TakingsChart } from './takings-chart';

type Filter = Pick<FigureQuery, 'method' | 'takenBy' | 'branchId'>;

interface Look {
  label?: string;
  strong?: boolean;
  inset?: boolean;
  /** Whether the figure adds to the card's total or takes from it. */
  sign?: number;
}

/** The figures of one currency. */
export function ReportCards({
  report,
  section,
}: {
  report: Report;
  section: ReportSection;
}): ReactNode {
  const { t } = useTranslation(['staff', 'common']);
  const format = useFormat();
  const navigation = useStaffNavigation();
  const account = useAccount();
  const branchId = useBranchId();
  const { from, to } = report;
  const { currency, movements, difference } = section;

  function row(figure: ReportFigure, amount: number, look: Look = {}, filter?: Filter): ReactNode {
    const { label = t(`report.figure.${figure}`), sign, ...rest } = look;
    const mark = sign && amount ? (sign > 0 ? '+' : '−') : '';
    const query = { figure, currency, from, to, branchId, ...filter };
    return (
      <FigureRow
        key={JSON.stringify(query)}
        {...rest}
        label={label}
        value={mark + format.money(amount, section)}
        onPress={() => navigation.push('ReportRows', query)}
      />
    );
  }

  const methods = (rows: ReportSection['byMethod'], filter?: Filter, inset?: boolean): ReactNode =>
    rows.map(({ method, amount }) =>
      row('takings', amount, { label: t(`common:method.${method}`), inset }, { ...filter, method }),
    );
  const group = (title: string, rows: ReactNode): ReactNode => (
    <>
      <Text variant="label" level={3} style={styles.group}>
        {title}
      </Text>
      {rows}
    </>
  );
  const mine = section.byStaff.find(({ staffId }) => staffId === account?.id);
  const me = { takenBy: account?.id };
  const agrees = difference === 0;

  return (
    <Row wrap gap={space.m + 2} style={styles.columns}>
      <Column gap={space.m + 2} style={styles.column}>
        {(mine || account?.role !== 'owner') && (
          <Card gap={0} title={t('report.mine')}>
            {methods(mine?.byMethod ?? [], me)}
            {row('takings', mine?.amount ?? 0, { label: t('report.total'), strong: true }, me)}
          </Card>
        )}
        <Card gap={0} title={t('report.figure.takings')}>
          {TAKINGS.map(each => row(each, movements[each], { sign: -MOVEMENT_SIGNS[each] }))}
          <Divider />
          {row('takings', section.takings, { label: t('report.total'), strong: true })}
          <TakingsChart period={report} section={section} />
          {section.byMethod.length > 0 && group(t('report.byMethod'), methods(section.byMethod))}
          {section.byStaff.length > 0 &&
            group(
              t('report.byStaff'),
              section.byStaff.map(({ staffId, name, amount, byMethod }) => {
                const filter = { takenBy: staffId ?? 'nobody' };
                return (
                  <Fragment key={filter.takenBy}>
                    {row('takings', amount, { label: name ?? t('report.processor') }, filter)}
                    {staffId && methods(byMethod, filter, true)}
                  </Fragment>
                );
              }),
            )}
          {section.byBranch.length > 1 &&
            group(
              t('report.byBranch'),
              section.byBranch.map(({ name, amount, ...filter }) =>
                row('takings', amount, { label: name }, filter),
              ),
            )}
        </Card>
      </Column>
      <Column gap={space.m + 2} style={styles.column}>
        <Card
          gap={0}
          title={t('report.debt')}
          action={
            <Pill
              tone={agrees ? 'good' : 'bad'}
              label={t(agrees ? 'report.ties' : 'report.differs')}
            />
          }
        >
          {row('openingDebt', section.openingDebt, { strong: true })}
          {MOVEMENTS.map(each => row(each, movements[each], { sign: MOVEMENT_SIGNS[each] }))}
          <Divider />
          {row('closingDebt', section.closingDebt, { strong: true })}
          {!agrees && (
            <Banner
              tone="warning"
              message={t('report.difference', {
                amount: format.money(Math.abs(difference), section),
              })}
            />
          )}
        </Card>
        <Card gap={0} title={t('report.ages', { day: format.day(report.today, 'short') })}>
          {AGES.map(age => row(age, section.debts[age]))}
          {row('creditHeld', section.creditHeld, { sign: -1 })}
        </Card>
        <Card gap={0} title={t('report.deposits')}>
          {DEPOSIT_FIGURES.map(each => row(each, section.deposits[each]))}
        </Card>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  columns: { alignItems: 'flex-start', alignContent: 'flex-start' },
  column: { flexGrow: 1, flexShrink: 1, flexBasis: 320, minWidth: 0 },
  group: { marginTop: space.l },
});
