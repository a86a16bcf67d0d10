import { setStringAsync } from 'expo-clipboard';
import { WEB_APP_URL } from './server-address';
import { showToast } from './toast';

export async function shareLink(title: string, path: string): Promise<void> {
  const url = WEB_APP_URL + path;
  // It rejects when the member closes the share sheet.
  if (navigator.canShare?.({ url })) return navigator.share({ title, url }).catch(() => {});
  showToast((await setStringAsync(url)) ? 'Link copied' : url);
}
