import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

export const openFile = (uri: string): Promise<Blob> => Promise.resolve(new File(uri));

/** Offers the file in the share sheet, from where it can be saved or sent. */
export async function saveFile(name: string, mimeType: string, bytes: ArrayBuffer): Promise<void> {
  const file = new File(Paths.cache, name);
  file.write(new Uint8Array(bytes));
  await shareAsync(file.uri, { mimeType });
}
