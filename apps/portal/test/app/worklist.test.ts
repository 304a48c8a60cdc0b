import type { WorklistRow } from '@portal/contract';
import { isTicked, rowsIn, withAll, withTick } from '../../src/screens/staff/service/selection';

const row = (id: string, fields: Partial<WorklistRow> = {}) =>
  ({
    id,
    name: id,
    holds: [],
    daysLate: 10,
    sector: null,
    lastPayment: null,
    currency: 'USD',
    ...fields,
  }) as WorklistRow;

it('overrules only a hold that staff saw and ticked by itself', () => {
  const [plain, held] = [row('plain'), row('held', { holds: ['promise'] })];
  const ticked = (ticks: Parameters<typeof isTicked>[0]) =>
    [plain, held].map(one => isTicked(ticks, one));
  expect(ticked({})).toEqual([true, false]);
  const none = withAll({}, [plain, held], false);
  expect(ticked(none)).toEqual([false, false]);
  expect(ticked(withAll(none, [plain, held], true))).toEqual([true, false]);
  const overruled = withTick({}, held, true);
  expect(ticked(withAll(overruled, [plain, held], true))).toEqual([true, true]);
  expect(isTicked(overruled, { ...held, holds: ['transfer', 'promise'] })).toBe(false);
});

it('filters by days late and by a sector however it is spelled, and sorts', () => {
  const rows = [
    row('small', {
      arrears: 100,
      sector: 'San José',
      lastPayment: { day: '2026-12-01', amount: 1 },
    }),
    row('large', { arrears: 900, sector: 'san jose', daysLate: 5 }),
    row('recent', { arrears: 500, sector: 'San José', daysLate: 4 }),
    row('elsewhere', { arrears: 700 }),
  ];
  const view = { minDaysLate: 5, sector: 'SAN JOSÉ' };
  const ids = (order: 'daysLate' | 'arrears' | 'lastPayment') =>
    rowsIn(rows, { ...view, order }).map(({ id }) => id);
  expect(ids('daysLate')).toEqual(['small', 'large']);
  expect(ids('arrears')).toEqual(['large', 'small']);
  expect(ids('lastPayment')).toEqual(['large', 'small']);
});
