export const openFile = async (uri: string): Promise<Blob> => (await fetch(uri)).blob();

export function saveFile(name: string, mimeType: string, bytes: ArrayBuffer): Promise<void> {
  const href = URL.createObjectURL(new Blob([bytes], { type: mimeType }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  return Promise.resolve();
}
