import { router } from 'expo-router';

const TAB_ADDRESS = /^\/(upload|search|profile)?$/;

/** A page opens over the current screen. A tab is returned to, rather than opened a second time. */
export function open(href: string): void {
  if (TAB_ADDRESS.test(href) && router.canDismiss()) router.dismissTo(href);
  // Unlike push, this opens one page for a double tap.
  else router.navigate(href);
}

/** A screen that was opened by its address has nothing behind it but Home. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

export function leaveIfDone({ ok }: { ok: boolean }): void {
  if (ok) goBack();
}
