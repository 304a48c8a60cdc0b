import type { Home } from '@portal/contract';
import i18next from 'i18next';
import { formatFor } from '../../i18n/format';
import { localeFor } from '../../i18n/i18n';
import { unschedule, withLedger } from './ledger';
import { planReminders, type TimedReminder } from './reminders-plan';
import { tray } from './tray';
import type { TrayNotice } from './types';

function word(reminder: TimedReminder, home: Home): TrayNotice {
  const { key, dueDate, daysBefore, coming, arrears, foreseen } = reminder;
  const t = i18next.getFixedT(null, 'device');
  const format = formatFor(localeFor(i18next.language));
  const date = format.day(dueDate);
  const lines = foreseen
    ? [t('reminder.foreseen', { date })]
    : [
        arrears > 0 && t('reminder.late', { amount: format.money(arrears, home) }),
        t('reminder.due', { amount: format.money(coming, home), date }),
        home.unsettledPayments.some(({ status }) => status === 'pending') &&
          t('reminder.underReview'),
        t('reminder.mayBeOld'),
      ];
  return {
    id: key,
    title: daysBefore ? t('reminder.title', { count: daysBefore }) : t('reminder.today'),
    body: lines.filter(Boolean).join(' '),
    route: '/home',
  };
}

/** Brings the reminders that fire with the app closed up to date. A browser can't schedule any. */
export async function syncReminders(home: Home): Promise<void> {
  const { alarms } = tray;
  if (!alarms) return;
  await withLedger(async ledger => {
    await i18next.loadNamespaces('device');
    // Without permission, iOS takes an alarm and keeps nothing.
    const allowed = (await tray.permission()) === 'granted';
    const plan = (allowed ? planReminders(home, Date.now()) : []).filter(
      ({ key }) => !ledger.reminded.includes(key),
    );
    for (const key of await alarms.waiting())
      if (!plan.some(reminder => reminder.key === key)) await unschedule(ledger, key);
    for (const reminder of plan) {
      const { key, time } = reminder;
      const notice = word(reminder, home);
      const held = ledger.alarms[key];
      if (held?.time === time && held.body === notice.body) continue;
      await alarms.set(notice, time);
      ledger.alarms[key] = { time, body: notice.body };
    }
  });
}
