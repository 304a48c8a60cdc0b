import type { Home } from '@portal/contract';
import i18next from 'i18next';
import { formatFor } from '../../i18n/format';
import { localeFor } from '../../i18n/i18n';
import { unschedule, withLedger } from './ledger';
import { planReminders, type Reminder } from './reminders-plan';
import { tray } from './tray';
import type { TrayNotice } from './types';

function word({ key, dueDate, daysBefore }: Reminder, home: Home): TrayNotice {
  const t = i18next.getFixedT(null, 'device');
  const format = formatFor(localeFor(i18next.language));
  return {
    id: key,
    title: daysBefore ? t('reminder.title', { count: daysBefore }) : t('reminder.today'),
    body: t('reminder.body', {
      balance: format.money(home.balance, home),
      date: format.day(dueDate),
    }),
    route: '/home',
  };
}

/** Replaces the reminders that fire with the app closed. A browser can't schedule any. */
export async function syncReminders(home: Home): Promise<void> {
  const { alarms } = tray;
  if (!alarms) return;
  await withLedger(async ledger => {
    await i18next.loadNamespaces('device');
    for (const key of ledger.scheduled) await unschedule(ledger, key);
    for (const reminder of planReminders(home, Date.now())) {
      if (ledger.reminded.includes(reminder.key)) continue;
      await alarms.set(word(reminder, home), reminder.time);
      ledger.scheduled.push(reminder.key);
    }
  });
}
