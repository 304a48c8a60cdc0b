import notifee, {
  AndroidImportance,
  AuthorizationStatus,
  EventType,
  TriggerType,
  type Event,
  type Notification,
  type NotificationSettings,
} from '@notifee/react-native';
import i18next from 'i18next';
import { Linking, Platform } from 'react-native';
import { brand } from '../../config/brand';
import { storageKey } from '../../config/storage-keys';
import { readStored, writeStored } from '../storage';
import type { NoticePermission, OpenedNotice, Tray, TrayNotice } from './types';

const ASKED_KEY = storageKey('noticesAsked');

/** Android reads its notices as HTML. */
function asText(text: string): string {
  return Platform.OS === 'android' ? text.replace(/&/g, '&amp;').replace(/</g, '&lt;') : text;
}

async function toNotification({ id, title, body, ...data }: TrayNotice): Promise<Notification> {
  await i18next.loadNamespaces('device');
  // A channel's sound can never be changed, so the first release's silent one is replaced.
  await notifee.deleteChannel('account');
  const channelId = await notifee.createChannel({
    id: 'notices',
    sound: 'default',
    name: i18next.t('device:noticeChannel'),
    importance: AndroidImportance.HIGH,
  });
  return {
    id,
    title: asText(title),
    body: asText(body),
    data,
    android: {
      channelId,
      // Android 7 has no channels.
      sound: 'default',
      smallIcon: 'ic_notification',
      color: brand.colour,
      pressAction: { id: 'default' },
    },
    ios: { sound: 'default' },
  };
}

async function toPermission(settings: NotificationSettings): Promise<NoticePermission> {
  if (settings.authorizationStatus === AuthorizationStatus.NOT_DETERMINED) return 'undecided';
  if (settings.authorizationStatus !== AuthorizationStatus.DENIED) return 'granted';
  // Android 13 reports "denied" before it has asked.
  const mayAsk = Platform.OS === 'android' && Platform.Version >= 33;
  return mayAsk && !(await readStored(ASKED_KEY)) ? 'undecided' : 'denied';
}

export const tray: Tray = {
  permission: async () => toPermission(await notifee.getNotificationSettings()),

  async requestPermission() {
    if ((await tray.permission()) === 'denied') {
      await Linking.openSettings();
      return 'denied';
    }
    await writeStored(ASKED_KEY, true);
    return toPermission(await notifee.requestPermission());
  },

  async show(notice) {
    await notifee.displayNotification(await toNotification(notice));
  },

  watchTaps(onTap) {
    // A cold start reports its tap twice: as an event and as the initial notification.
    let lastId: string | undefined;
    const open = (notification?: Notification) => {
      if (!notification?.data?.route || notification.id === lastId) return;
      lastId = notification.id;
      const { route, noticeId } = notification.data as Partial<OpenedNotice>;
      onTap({ route: String(route), noticeId });
    };
    const onEvent = async ({ type, detail }: Event) => {
      if (type === EventType.PRESS) open(detail.notification);
    };
    notifee.onForegroundEvent(onEvent);
    notifee.onBackgroundEvent(onEvent);
    void notifee.getInitialNotification().then(initial => open(initial?.notification));
  },

  clear: () => notifee.cancelAllNotifications(),

  alarms: {
    async set(notice, timestamp) {
      // Without `alarmManager`, Android uses WorkManager, which needs no exact-alarm permission.
      const trigger = { type: TriggerType.TIMESTAMP, timestamp } as const;
      await notifee.createTriggerNotification(await toNotification(notice), trigger);
    },
    waiting: () => notifee.getTriggerNotificationIds(),
    cancel: id => notifee.cancelTriggerNotification(id),
  },
};
