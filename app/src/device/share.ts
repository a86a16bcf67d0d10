import { Platform, Share } from 'react-native';
import { WEB_APP_URL } from './server-address';

export async function shareLink(title: string, path: string): Promise<void> {
  const url = WEB_APP_URL + path;
  await Share.share(Platform.OS === 'ios' ? { title, url } : { title, message: url });
}
