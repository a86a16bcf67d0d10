import { atom, getDefaultStore, useAtomValue } from 'jotai';
import { useMemo } from 'react';
import { onStoredByOtherTab } from '@/device/other-tabs';
import { storage } from '@/device/storage';
import { showToast } from '@/device/toast';

// What one account keeps on this device: drafts and recent searches. Each value is stored by
// itself, so that two browser tabs cannot overwrite each other's.

const store = getDefaultStore();
const keptAtom = atom<Record<string, unknown>>({});
let prefix: string | undefined;

const prefixOf = (memberId: string): string => `kept.v1/${memberId}/`;

const storedKeys = async (start: string): Promise<string[]> =>
  (await storage.getAllKeys()).filter((key) => key.startsWith(start));

export async function openKept(memberId: string): Promise<void> {
  const start = (prefix = prefixOf(memberId));
  const stored = await storage.multiGet(await storedKeys(start));
  store.set(
    keptAtom,
    Object.fromEntries(
      stored.map(([key, json]) => [key.slice(start.length), JSON.parse(String(json))]),
    ),
  );
}

export function closeKept(): void {
  prefix = undefined;
  store.set(keptAtom, {});
}

export async function eraseKept(memberId: string): Promise<void> {
  await storage.multiRemove(await storedKeys(prefixOf(memberId)));
}

export const readKept = (): Record<string, unknown> => store.get(keptAtom);

const hold = (key: string, value: unknown): void =>
  store.set(keptAtom, { ...readKept(), [key]: value });

onStoredByOtherTab((key, json) => {
  if (prefix && key.startsWith(prefix))
    hold(key.slice(prefix.length), json === null ? undefined : JSON.parse(json));
});

/** Undefined removes the value. */
export function keep(key: string, value: unknown): void {
  if (!prefix) return;
  hold(key, value);
  const saving =
    value === undefined
      ? storage.removeItem(prefix + key)
      : storage.setItem(prefix + key, JSON.stringify(value));
  saving.catch(() => showToast('This device could not save your draft'));
}

export const useAllKept = (): Record<string, unknown> => useAtomValue(keptAtom);

export const useKept = (key: string): unknown =>
  useAtomValue(useMemo(() => atom((get) => get(keptAtom)[key]), [key]));

/** Unlike `useKept`, it does not redraw a form at every key that changes its draft. */
export const useIsKept = (key: string): boolean =>
  useAtomValue(useMemo(() => atom((get) => get(keptAtom)[key] !== undefined), [key]));
