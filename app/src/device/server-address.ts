const address: string = process.env.EXPO_PUBLIC_SERVER_URL ?? '';

if (!__DEV__ && !address.startsWith('https://')) {
  throw new Error('A release build needs an https address in EXPO_PUBLIC_SERVER_URL');
}

export const SERVER_URL = new URL(address).origin;

/** Where a shared link leads. */
export const WEB_APP_URL = SERVER_URL;
