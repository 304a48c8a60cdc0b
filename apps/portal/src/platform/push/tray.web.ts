import type { NoticePermission, Tray } from './types';

/** Safari on iOS has no Notification API until the site is added to the home screen. */
function permission(): NoticePermission {
  if (!('Notification' in window)) return 'unsupported';
  return Notification.permission === 'default' ? 'undecided' : Notification.permission;
}

const shown: Notification[] = [];
let reportTap: Parameters<Tray['watchTaps']>[0] | undefined;

export const tray: Tray = {
  permission: async () => permission(),

  async requestPermission() {
    if (permission() === 'undecided') await Notification.requestPermission();
    return permission();
  },

  async show({ id, title, body, ...data }) {
    const options = { body, tag: id, data, icon: '/icons/icon-192.png' };
    try {
      const notification = new Notification(title, options);
      notification.onclick = () => {
        window.focus();
        notification.close();
        reportTap?.(data);
      };
      shown.push(notification);
    } catch {
      // Phones' browsers refuse the constructor. Their taps arrive through notice-click.js.
      const worker = await navigator.serviceWorker.getRegistration();
      await worker?.showNotification(title, options);
    }
  },

  watchTaps(onTap) {
    reportTap = onTap;
    navigator.serviceWorker?.addEventListener('message', ({ data }) => {
      if (data?.openedNotice) onTap(data.openedNotice);
    });
  },

  async clear() {
    const worker = await navigator.serviceWorker?.getRegistration();
    const fromWorker = (await worker?.getNotifications?.()) ?? [];
    for (const notification of [...shown.splice(0), ...fromWorker]) notification.close();
  },

  alarms: null,
};
