export const WEB_APP_URL = location.origin;

// The server serves the built web app. Only the development bundler has an address of its own.
export const SERVER_URL: string = (__DEV__ && process.env.EXPO_PUBLIC_SERVER_URL) || WEB_APP_URL;
