// Part of the service worker: has the browser send API calls past it, where it can. Otherwise each would wait for the
// worker to wake, and a page that keeps calling would keep the old worker from giving way to a new release.
self.addEventListener('install', (event) => {
  event.addRoutes?.({ condition: { requestMode: 'cors', requestDestination: '' }, source: 'network' });
});
