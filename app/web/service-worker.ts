import {
  cleanupOutdatedCaches,
  createHandlerBoundToURL,
  precacheAndRoute,
  type PrecacheEntry,
} from 'workbox-precaching';
import { NavigationRoute, registerRoute } from 'workbox-routing';

// Keeps the app's own files, so that it opens offline. Members' data never passes through it.

declare const APP_FILES: PrecacheEntry[];
declare const self: { skipWaiting(): Promise<void> };

void self.skipWaiting();
cleanupOutdatedCaches();
precacheAndRoute(APP_FILES);
registerRoute(
  new NavigationRoute(createHandlerBoundToURL('/index.html'), {
    denylist: [/^\/(api|media|health)\b/],
  }),
);
