// Notifee's native module. Its JavaScript, which validates every notice, runs for real.
import type { AndroidChannel, Notification } from '@notifee/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';

const STATUS = { unasked: Platform.OS === 'ios' ? -1 : 0, denied: 0, granted: 1 };
const PRESS = 1;

const empty = () => ({
  permission: 'granted' as keyof typeof STATUS,
  answer: 'granted' as keyof typeof STATUS,
  shown: [] as Notification[],
  alarms: new Map<string, { notification: Notification; time: number }>(),
  channels: new Map<string, AndroidChannel>(),
  /** The notice whose tap started the app. */
  launchedBy: null as Notification | null,
});

export const systemTray = {
  ...empty(),
  reset: () => void Object.assign(systemTray, empty()),
  /** Moves the clock to an alarm's time, and shows it. */
  fire(id: string) {
    const { notification, time } = systemTray.alarms.get(id)!;
    jest.spyOn(Date, 'now').mockReturnValue(time);
    systemTray.shown.push(notification);
    systemTray.alarms.delete(id);
  },
  tap(notification: Notification) {
    DeviceEventEmitter.emit('app.notifee.notification-event', {
      type: PRESS,
      detail: { notification },
    });
  },
};

afterEach(() => {
  if (jest.isMockFunction(Date.now)) jest.mocked(Date.now).mockRestore();
});

const getNotificationSettings = async () => ({
  authorizationStatus: STATUS[systemTray.permission],
});

export const NotifeeApiModule = {
  ANDROID_API_LEVEL: 35,
  getNotificationSettings,
  requestPermission() {
    systemTray.permission = systemTray.answer;
    return getNotificationSettings();
  },
  // Android keeps the sound that a channel was first made with.
  async createChannel(channel: AndroidChannel) {
    if (!systemTray.channels.has(channel.id)) systemTray.channels.set(channel.id, channel);
  },
  deleteChannel: async (id: string) => systemTray.channels.delete(id),
  displayNotification: async (notification: Notification) => systemTray.shown.push(notification),
  async createTriggerNotification(notification: Notification, trigger: { timestamp: number }) {
    // Without permission, iOS holds no alarm and reports no error.
    if (Platform.OS === 'ios' && systemTray.permission !== 'granted') return;
    systemTray.alarms.set(notification.id!, { notification, time: trigger.timestamp });
  },
  getTriggerNotificationIds: async () => [...systemTray.alarms.keys()],
  cancelTriggerNotification: async (id: string) => systemTray.alarms.delete(id),
  cancelAllNotificationsWithIds: async (ids: string[]) =>
    ids.map(id => systemTray.alarms.delete(id)),
  async cancelAllNotifications() {
    systemTray.shown = [];
    systemTray.alarms.clear();
  },
  getInitialNotification: async () =>
    systemTray.launchedBy && { notification: systemTray.launchedBy },
};
