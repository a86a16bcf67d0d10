import { Platform } from 'react-native';

export function setPageTitle(title: string): void {
  if (Platform.OS === 'web') document.title = title;
}
