import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync, requestMediaLibraryPermissionsAsync } from 'expo-image-picker';
import { openFile } from './files';
import type { PickedFile } from './pick-document';

export { openSettings } from 'expo-linking';

const SIDE = 512;

async function toSquareJpeg(uri: string): Promise<PickedFile> {
  const picture = await ImageManipulator.manipulate(uri).renderAsync();
  const { width, height } = picture;
  const side = Math.min(width, height);
  const square = await ImageManipulator.manipulate(picture)
    .crop({ originX: (width - side) / 2, originY: (height - side) / 2, width: side, height: side })
    .resize({ width: SIDE, height: SIDE })
    .renderAsync();
  const saved = await square.saveAsync({ format: SaveFormat.JPEG, compress: 0.9 });
  return { name: 'avatar.jpg', content: await openFile(saved.uri) };
}

export async function pickAvatar(): Promise<PickedFile | 'denied' | 'cancelled' | 'unreadable'> {
  if (!(await requestMediaLibraryPermissionsAsync()).granted) return 'denied';
  try {
    const { assets } = await launchImageLibraryAsync({ allowsEditing: true, aspect: [1, 1] });
    return assets?.[0] ? await toSquareJpeg(assets[0].uri) : 'cancelled';
  } catch {
    return 'unreadable';
  }
}
