import AsyncStorage from '@react-native-async-storage/async-storage';
import { ApiError } from '@taste-archive/contract';
import { screen } from '@testing-library/react-native';
import { launchImageLibraryAsync, requestMediaLibraryPermissionsAsync } from 'expo-image-picker';
import { getItemAsync } from 'expo-secure-store';
import { Linking } from 'react-native';
import { launch, launchSignedIn, restart, tap, type } from './launch';
import { aMember, aPost, pageOf, standInServer } from './stand-in-server';

const refuse = (code, fields?) => () => Promise.reject(new ApiError(code, { fields }));

test('signing in offers a retry while the server is down, then keeps the token in the keychain alone', async () => {
  const server = standInServer({});
  await launch();
  await type('E-mail address', ' Owl@Example.test');
  await tap('button', 'Send code');
  expect(screen.getByText('Sign-in unavailable, try again')).toBeOnTheScreen();

  const me = aMember({ handle: null });
  server.answers['POST /auth/code'] = { requestId: me.id };
  server.answers['POST /auth/session'] = {
    token: 'new-token',
    expiresAt: '2099-01-01T00:00:00Z',
    me,
  };
  await tap('button', 'Retry');
  await type('Code', '1234 5678');
  await tap('button', 'Sign in');

  expect(server.sent('POST /auth/session')).toMatchObject([{ body: { code: '12345678' } }]);
  expect(screen.getByLabelText('Handle')).toBeOnTheScreen();
  expect(await getItemAsync('session.v1')).toContain('new-token');
  expect(
    JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys())),
  ).not.toContain('new-token');
});

test("the server's refusal of a handle stands beside the field", async () => {
  await launchSignedIn(
    '/',
    { 'PATCH /me': refuse('handle_taken', { handle: 'This handle is taken' }) },
    aMember({ handle: null }),
  );
  await type('Handle', 'Film_Owl');
  await tap('button', 'Continue');
  expect(screen.getByLabelText('Handle')).toHaveDisplayValue('film_owl');
  expect(screen.getByRole('alert')).toHaveTextContent('This handle is taken');
});

test('without photo access the initials stay, with a hint to open settings', async () => {
  requestMediaLibraryPermissionsAsync.mockResolvedValue({ granted: false });
  await launchSignedIn('/settings/profile');
  await tap('button', 'Add a photo');
  expect(screen.getByRole('alert')).toHaveTextContent(/Photo access is off/);
  expect(launchImageLibraryAsync).not.toHaveBeenCalled();

  await tap('button', 'Open settings');
  expect(Linking.openSettings).toHaveBeenCalled();
});

test('a 503 keeps the session and shows cached posts with a toast; a refused token returns to Sign-in', async () => {
  const server = await launchSignedIn('/', { 'GET /feed': pageOf(aPost({ body: 'Seen before' })) });
  expect(server.sent('GET /feed')).toMatchObject([{ authorization: 'Bearer a-token' }]);

  server.answers['GET /feed'] = server.answers['GET /me'] = refuse('unavailable');
  await restart('/');
  expect(screen.getByText('Seen before')).toBeOnTheScreen();
  expect(screen.getByText(/unavailable right now/)).toBeOnTheScreen();

  server.answers['GET /me'] = refuse('unauthorized');
  await restart('/');
  expect(screen.getByRole('button', { name: 'Send code' })).toBeOnTheScreen();
  expect(String(await AsyncStorage.getItem('cache'))).not.toContain('Seen before');
});

test('a release build refuses a server address that is not https', () => {
  const [dev, address] = [globalThis.__DEV__, process.env.EXPO_PUBLIC_SERVER_URL];
  globalThis.__DEV__ = false;
  process.env.EXPO_PUBLIC_SERVER_URL = 'http://server.test';
  try {
    jest.isolateModules(() => expect(() => require('@/device/server-address')).toThrow('https'));
  } finally {
    globalThis.__DEV__ = dev;
    process.env.EXPO_PUBLIC_SERVER_URL = address;
  }
});
