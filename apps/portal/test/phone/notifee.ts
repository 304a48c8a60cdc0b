// Notifee's native module. Its JavaScript, which validates every notice, runs for real.
import type { Notification } from '@notifee/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';

const STATUS = { unasked: Platform.OS === 'ios' ? -1 : 0, denied: 0, granted: 1 };
const PRESS = 1;

const empty = () => ({
  permission: 'granted' as keyof typeof STATUS,
  answer: 'granted' as keyof typeof STATUS,
  shown: [] as Notification[],
  alarms: new Map<string, { notification: Notification; time: number }>(),
  /** The notice whose tap started the app. */
  launchedBy: null as Notification | null,
});

export const systemTray = {
  ...empty(),
  reset: () => void Object.assign(systemTray, empty()),
  fire(id: string) {
    systemTray.shown.push(systemTray.alarms.get(id)!.notification);
    systemTray.alarms.delete(id);
  },
  tap(notification: Notification) {
    DeviceEventEmitter.emit('app.notifee.notification-event', {
      type: PRESS,
      detail: { notification },
    });
  },
};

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
  createChannel: async () => {},
  displayNotification: async (notification: Notification) => systemTray.shown.push(notification),
  async createTriggerNotification(notification: Notification, trigger: { timestamp: number }) {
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
