/** The value is null when the key was removed. */
export function onStoredByOtherTab(listener: (key: string, value: string | null) => void): void {
  addEventListener('storage', ({ key, newValue }) => key && listener(key, newValue));
}
