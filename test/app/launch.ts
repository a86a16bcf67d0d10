import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { act, cleanup, fireEvent, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { setItemAsync } from 'expo-secure-store';
import { getDefaultStore } from 'jotai';
import { toast } from 'sonner-native';
import { endSession, sessionAtom } from '@/data/session';
import { eraseSavedCache } from '@/data/saved-cache';
import { aMember, pageOf, standInServer } from './stand-in-server';

export const pass = (milliseconds = 1000) => act(() => jest.advanceTimersByTimeAsync(milliseconds));

export async function launch(initialUrl = '/') {
  renderRouter('app/src/app', { initialUrl });
  await pass();
  await pass();
}

/** Starts the app on a phone where a member has signed in before. */
export async function launchSignedIn(url, answers = {}, me = aMember()) {
  const server = standInServer({
    'GET /me': me,
    'GET /feed': pageOf(),
    'GET /activity/unread': { unread: false },
    ...answers,
  });
  await setItemAsync('session.v1', JSON.stringify({ token: 'a-token', memberId: me.id }));
  await launch(url);
  return server;
}

async function quit() {
  cleanup();
  toast.dismiss();
  const disk = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  await eraseSavedCache();
  await jest.advanceTimersByTimeAsync(5000);
  await AsyncStorage.multiSet(disk);
  getDefaultStore().set(sessionAtom, undefined);
}

/** Forgets all that is in memory, and starts from what is on the phone's disk. */
export async function restart(url) {
  await pass(2000);
  await quit();
  await launch(url);
}

export async function setConnected(isConnected) {
  await act(async () => NetInfo.addEventListener.mock.lastCall?.[0]({ isConnected }));
}

export async function tap(role, name) {
  fireEvent.press(screen.getByRole(role, { name }));
  await pass();
}

export async function type(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await pass();
}

afterEach(async () => {
  await quit();
  await endSession('signed out');
  await AsyncStorage.clear();
  getDefaultStore().set(sessionAtom, undefined);
  await setConnected(true);
});
