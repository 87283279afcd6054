// Part of the service worker: passes a tap on one of its notifications to the app.
self.addEventListener('notificationclick', (event) => {
  event.notification.close();
  event.waitUntil(
    self.clients.matchAll({ type: 'window' }).then((windows) => {
      const app = windows.find(({ url }) => new URL(url).pathname.startsWith('/app'));
      app?.postMessage({ tapped: event.notification.data });
      return app ? app.focus() : self.clients.openWindow('/app');
    }),
  );
});
