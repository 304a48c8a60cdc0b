import { addDays, dayAt, type Day, dueDateAfter, type Home, type Notice } from '@portal/contract';
import fc from 'fast-check';
import { Linking, Platform } from 'react-native';
import { startI18n } from '../../src/i18n/i18n';
import { forgetDeviceData } from '../../src/platform/files/forget';
import { createPollingChannel } from '../../src/platform/push';
import { syncReminders } from '../../src/platform/push/reminders';
import { planReminders } from '../../src/platform/push/reminders-plan';
import { systemTray } from '../phone/notifee';

beforeAll(() => startI18n('en'));

function owing(dueDates: Day[], changes: object = {}) {
  return {
    customer: { remindersOn: true },
    balance: 2500,
    currency: 'USD',
    currencyDigits: 2,
    utcOffsetMinutes: -300,
    openInvoices: dueDates.map(dueDate => ({ dueDate, remaining: 2500 })),
    today: '2000-01-01',
    plan: { monthlyPrice: 2500 },
    nextBillDate: null,
    unsettledPayments: [],
    ...changes,
  } as unknown as Home;
}

/** A channel over an inbox that the test fills, newest first as the server lists it. */
function channelWithInbox() {
  const items: Notice[] = [];
  const channel = createPollingChannel({
    registerDevice: async () => {},
    fetchInbox: async () => ({ items, nextCursor: null, unreadCount: 0 }),
  });
  const add = (id: string, more: Partial<Notice> = {}) =>
    items.unshift({ id, title: id, body: id, targetRoute: '/home', ...more } as Notice);
  return { channel, add };
}

const shownIds = () => systemTray.shown.map(notice => notice.id);
const soon = addDays(dayAt(Date.now(), 0), 8);

describe('the reminder plan', () => {
  const now = Date.parse('2027-03-12T15:00:00Z');

  it('has the steps still to come, at 09:00 in the branch', () => {
    const plan = planReminders(owing(['2027-03-15', '2027-03-15']), now);
    expect(plan.map(({ key, time }) => [key, new Date(time).toISOString()])).toEqual([
      ['2027-03-15:1', '2027-03-14T14:00:00.000Z'],
      ['2027-03-15:0', '2027-03-15T14:00:00.000Z'],
    ]);
  });

  it.each([{ balance: 0, openInvoices: [] }, { customer: { remindersOn: false } }])(
    'is empty with %j',
    changes => expect(planReminders(owing(['2027-03-20'], changes), now)).toEqual([]),
  );

  it("is in the future, on the branch's right day, distinct and within Android's limit", () => {
    const days = fc.array(fc.integer({ min: -10, max: 90 }), { maxLength: 40, size: 'max' });
    fc.assert(
      fc.property(days, fc.integer({ min: -720, max: 840 }), (offsets, utcOffsetMinutes) => {
        const dueDates = offsets.map(count => addDays('2027-03-12', count));
        const plan = planReminders(owing(dueDates, { utcOffsetMinutes }), now);
        expect(plan.length).toBeLessThanOrEqual(50);
        expect(new Set(plan.map(reminder => reminder.key)).size).toBe(plan.length);
        for (const { time, dueDate, daysBefore } of plan) {
          expect(time).toBeGreaterThan(now);
          expect(addDays(dayAt(time, utcOffsetMinutes), daysBefore)).toBe(dueDate);
        }
      }),
      { seed: 7 },
    );
  });
});

describe('scheduled reminders', () => {
  it('are rebuilt on each sync, and cleared by a payment or a sign-out', async () => {
    await Promise.all([syncReminders(owing([soon])), syncReminders(owing([soon]))]);
    expect([...systemTray.alarms.values()].map(alarm => alarm.notification.title)).toEqual([
      'Your payment is due in 3 days',
      'Your payment is due tomorrow',
      'Your payment is due today',
    ]);
    await syncReminders(owing([], { balance: 0 }));
    expect(systemTray.alarms.size).toBe(0);
    await syncReminders(owing([soon]));
    expect(systemTray.alarms.size).toBe(3);
    await forgetDeviceData();
    expect(systemTray.alarms.size).toBe(0);
  });

  it('go on while a transfer is under review, and say so, with what is late apart', async () => {
    const late = addDays(soon, -30);
    await syncReminders(owing([late, soon], { unsettledPayments: [{ status: 'pending' }] }));
    expect(systemTray.alarms.size).toBe(3);
    expect(systemTray.alarms.get(`${soon}:0`)?.notification.body).toMatch(
      /^\$25\.00 is already late\. \$25\.00 is due on .* Your transfer is under review\./,
    );
  });

  it('reach months that have no invoice yet, and name no amount for them', async () => {
    const nextBillDate = dueDateAfter(addDays(soon, 30), 15);
    await syncReminders(owing([], { balance: 0, nextBillDate, dueDay: 15 }));
    expect(systemTray.alarms.size).toBe(9);
    expect(systemTray.alarms.get(`${nextBillDate}:3`)?.notification.body).not.toContain('$');
  });

  it('are set once permission is given, though Home was read before', async () => {
    systemTray.permission = 'unasked';
    await syncReminders(owing([soon]));
    await syncReminders(owing([soon]));
    expect(systemTray.alarms.size).toBe(0);
    systemTray.permission = 'granted';
    await syncReminders(owing([soon]));
    expect(systemTray.alarms.size).toBe(3);
  });

  it('are set again if the system drops them before their time', async () => {
    await syncReminders(owing([soon]));
    systemTray.alarms.clear();
    await syncReminders(owing([soon]));
    expect(systemTray.alarms.size).toBe(3);
  });

  it("silence the server's notice for a step that has fired", async () => {
    const { channel, add } = channelWithInbox();
    await syncReminders(owing([soon]));
    systemTray.fire(`${soon}:3`);
    add('from-server', { reminderKey: `${soon}:3` });
    await channel.poll();
    expect(shownIds()).toEqual([`${soon}:3`]);
  });

  it("give way to the server's notice when that comes first", async () => {
    const { channel, add } = channelWithInbox();
    await syncReminders(owing([soon]));
    add('from-server', { reminderKey: `${soon}:3` });
    await channel.poll();
    await syncReminders(owing([soon]));
    expect(shownIds()).toEqual(['from-server']);
    expect([...systemTray.alarms.keys()]).toEqual([`${soon}:1`, `${soon}:0`]);
  });
});

describe('the polling channel', () => {
  it('shows each unread notice once, however polls overlap', async () => {
    const { channel, add } = channelWithInbox();
    const handler = jest.fn();
    channel.onMessage(handler);
    add('read', { readAt: '2027-01-01T00:00:00Z' });
    add('first');
    await Promise.all([channel.poll(), channel.poll()]);
    add('second');
    await channel.poll();
    expect(shownIds()).toEqual(['first', 'second']);
    expect(handler).toHaveBeenCalledTimes(2);
  });

  it('shows only the newest three of a backlog', async () => {
    const { channel, add } = channelWithInbox();
    for (const id of 'abcde') add(id);
    await channel.poll();
    await channel.poll();
    expect(shownIds()).toEqual(['c', 'd', 'e']);
  });

  it("keeps a reviewer's words as text", async () => {
    const { channel, add } = channelWithInbox();
    add('rejected', { body: 'Sent <b>25' });
    await channel.poll();
    expect(systemTray.shown[0]?.body).toBe(Platform.OS === 'ios' ? 'Sent <b>25' : 'Sent &lt;b>25');
  });

  it('shows notices with a sound, also on a phone that has the earlier, silent channel', async () => {
    const { channel, add } = channelWithInbox();
    if (Platform.OS === 'android') systemTray.channels.set('account', { id: 'account', name: '' });
    add('approved');
    await channel.poll();
    const { ios, android } = systemTray.shown[0]!;
    const through = Platform.OS === 'ios' ? ios : systemTray.channels.get(android!.channelId!);
    expect(through?.sound).toBe('default');
    expect(systemTray.channels.has('account')).toBe(false);
  });

  it('asks once, then sends the customer to the settings, and still delivers', async () => {
    const { channel, add } = channelWithInbox();
    const handler = jest.fn();
    channel.onMessage(handler);
    Object.assign(systemTray, { permission: 'unasked', answer: 'denied' });
    expect(await channel.permission()).toBe('undecided');
    expect(await channel.requestPermission()).toBe('denied');
    expect(Linking.openSettings).not.toHaveBeenCalled();
    await channel.requestPermission();
    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
    add('approved');
    await channel.poll();
    expect(shownIds()).toEqual([]);
    expect(handler).toHaveBeenCalledTimes(1);
  });
});
