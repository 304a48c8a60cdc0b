import type { Page } from '@playwright/test';

/** Headless Chromium has no notification tray, so this one keeps what it is asked to show. */
export async function installTray(page: Page, permission: NotificationPermission) {
  await page.addInitScript(initial => {
    class Tray {
      static permission = initial;
      static shown: Tray[] = [];
      static requestPermission = async () => (Tray.permission = 'granted');
      title: string;
      constructor(title: string) {
        this.title = title;
        Tray.shown.push(this);
      }
      close() {}
    }
    Object.assign(window, { Notification: Tray });
  }, permission);
  return () =>
    page.evaluate(() => (Notification as any).shown.map((one: Notification) => one.title));
}
