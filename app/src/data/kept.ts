import { atom, getDefaultStore, useAtomValue } from 'jotai';
import { useMemo } from 'react';
import { storage } from '@/device/storage';
import { showToast } from '@/device/toast';

// What one account keeps on this device: drafts and recent searches. Each value is stored by
// itself, so that two browser tabs cannot overwrite each other's.

const store = getDefaultStore();
const keptAtom = atom<Record<string, unknown>>({});
let prefix: string | undefined;

const storedKeys = async (start: string): Promise<string[]> =>
  (await storage.getAllKeys()).filter((key) => key.startsWith(start));

export async function openKept(memberId: string): Promise<void> {
  const start = (prefix = `kept.v1/${memberId}/`);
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

export async function eraseKept(): Promise<void> {
  if (prefix) await storage.multiRemove(await storedKeys(prefix));
}

export const readKept = (): Record<string, unknown> => store.get(keptAtom);

/** Undefined removes the value. */
export function keep(key: string, value: unknown): void {
  if (!prefix) return;
  store.set(keptAtom, { ...readKept(), [key]: value });
  const saving =
    value === undefined
      ? storage.removeItem(prefix + key)
      : storage.setItem(prefix + key, JSON.stringify(value));
  saving.catch(() => showToast('This device could not save your draft'));
}

export const useKept = (key: string): unknown =>
  useAtomValue(useMemo(() => atom((get) => get(keptAtom)[key]), [key]));
