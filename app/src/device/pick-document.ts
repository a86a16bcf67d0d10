import { getDocumentAsync } from 'expo-document-picker';
import { openFile } from './files';

export interface PickedFile {
  name: string;
  content: Blob;
}

export async function pickDocument(): Promise<PickedFile | undefined> {
  const picked = (await getDocumentAsync({ base64: false })).assets?.[0];
  return picked && { name: picked.name, content: await openFile(picked.uri) };
}
