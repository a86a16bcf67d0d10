import type { Reply } from '@taste-archive/contract';
import { atom, getDefaultStore } from 'jotai';
import { secrets } from '@/device/secrets';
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

export const currentToken = (): string | undefined => store.get(sessionAtom)?.token;

const openDeviceData = ({ memberId }: Session): Promise<unknown> =>
  Promise.all([openSavedCache(memberId), openKept(memberId)]);

export async function restoreSession(): Promise<void> {
  const session = JSON.parse((await secrets.getItem(STORAGE_KEY)) ?? 'null') as Session | null;
  if (session) await openDeviceData(session);
  store.set(sessionAtom, session);
}

export async function startSession({ token, me }: Reply<'POST /auth/session'>): Promise<void> {
  const session = { token, memberId: me.id };
  queryClient.clear();
  await Promise.all([
    secrets.setItem(STORAGE_KEY, JSON.stringify(session)),
    openDeviceData(session),
  ]);
  queryClient.setQueryData(queryKey('GET /me'), me);
  store.set(sessionAtom, session);
}

/** When the server refuses the token, drafts wait for the same member's return. */
export async function endSession(reason: 'signed out' | 'refused'): Promise<void> {
  store.set(sessionAtom, null);
  await Promise.all([
    secrets.removeItem(STORAGE_KEY),
    eraseSavedCache(),
    reason === 'signed out' && eraseKept(),
  ]);
  closeKept();
}
