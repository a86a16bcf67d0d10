import { selectionAsync } from 'expo-haptics';
import { Platform } from 'react-native';

export function tick(): void {
  if (Platform.OS !== 'web') void selectionAsync();
}
