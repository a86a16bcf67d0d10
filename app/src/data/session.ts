import type { Reply } from '@taste-archive/contract';
import { atom, getDefaultStore } from 'jotai';
import { onStoredByOtherTab } from '@/device/other-tabs';
import { secrets } from '@/device/secrets';
import { clearToasts } from '@/device/toast';
import { queryClient, queryKey } from './cache';
import { closeKept, eraseKept, openKept } from './kept';
import { eraseSavedCache, openSavedCache } from './saved-cache';

interface Session {
  token: string;
  memberId: string;
}

const STORAGE_KEY = 'session.v1';
const store = getDefaultStore();

/** Undefined until the device's storage has been read. */
export const sessionAtom = atom<Session | null>();

/** The id of the member who signed in here and has not signed out, even if their token was refused. */
export const deviceOwnerAtom = atom<string>();

export const currentToken = (): string | undefined => store.get(sessionAtom)?.token;

async function openDeviceData({ memberId }: Session): Promise<void> {
  await Promise.all([openSavedCache(memberId), openKept(memberId)]);
  store.set(deviceOwnerAtom, memberId);
}

export async function restoreSession(): Promise<void> {
  const session = JSON.parse((await secrets.getItem(STORAGE_KEY)) ?? 'null') as Session | null;
  if (session) await openDeviceData(session);
  else store.set(deviceOwnerAtom, undefined);
  store.set(sessionAtom, session);
}

export async function startSession({ token, me }: Reply<'POST /auth/session'>): Promise<void> {
  const session = { token, memberId: me.id };
  queryClient.clear();
  clearToasts();
  await Promise.all([
    secrets.setItem(STORAGE_KEY, JSON.stringify(session)),
    openDeviceData(session),
  ]);
  queryClient.setQueryData(queryKey('GET /me'), me);
  store.set(sessionAtom, session);
}

function closeSession(): Promise<void> {
  store.set(sessionAtom, null);
  closeKept();
  clearToasts();
  return eraseSavedCache();
}

/** When the server refuses the token, drafts wait for the same member's return. */
export async function endSession(reason: 'signed out' | 'refused'): Promise<void> {
  const leaver = reason === 'signed out' && store.get(deviceOwnerAtom);
  if (leaver) store.set(deviceOwnerAtom, undefined);
  await Promise.all([closeSession(), secrets.removeItem(STORAGE_KEY), leaver && eraseKept(leaver)]);
}

onStoredByOtherTab((key) => {
  if (key === STORAGE_KEY) void closeSession().then(restoreSession);
});
