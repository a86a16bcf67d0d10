export function keepOfflineCopy(): void {
  // A private window may refuse it, and the app then works online only.
  if (!__DEV__) navigator.serviceWorker?.register('/service-worker.js').catch(() => {});
}
