/* global self */
// Part of the service worker: opens the screen that a tapped notice refers to.
self.addEventListener('notificationclick', event => {
  const openedNotice = event.notification.data;
  event.notification.close();
  event.waitUntil(
    self.clients.matchAll({ type: 'window', includeUncontrolled: true }).then(([page]) => {
      if (!page) return self.clients.openWindow(openedNotice.route);
      page.postMessage({ openedNotice });
      return page.focus();
    }),
  );
});
