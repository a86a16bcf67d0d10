/** A phone runs one copy of the app, so nothing else changes its storage. */
export function onStoredByOtherTab(_listener: (key: string, value: string | null) => void): void {}
