import type { ExpoConfig } from 'expo/config';

const PAPER = '#FAF7F2';
const NIGHT = '#141311';
const APP_ID = process.env.APP_ID ?? 'app.tastearchive';

// The app would refuse to start, which is better learnt before it reaches a store.
if (process.env.EAS_BUILD && !process.env.EXPO_PUBLIC_SERVER_URL?.startsWith('https://')) {
  throw new Error('Set EXPO_PUBLIC_SERVER_URL to the https address of your server');
}

const config: ExpoConfig = {
  name: 'Taste Archive',
  slug: 'taste-archive',
  scheme: 'tastearchive',
  version: '1.0.0',
  icon: './assets/icon.png',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APP_ID,
    adaptiveIcon: { foregroundImage: './assets/mark.png', backgroundColor: PAPER },
  },
  web: { output: 'single', favicon: './assets/icon.png' },
  plugins: [
    ['expo-router', { sitemap: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/mark.png',
        imageWidth: 200,
        backgroundColor: PAPER,
        dark: { backgroundColor: NIGHT },
      },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: 'Taste Archive uses the photo that you pick as your profile picture.',
        cameraPermission: false,
        microphonePermission: false,
      },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    '@react-native-community/datetimepicker',
  ],
  extra: { eas: { projectId: process.env.EAS_PROJECT_ID } },
};

export default config;
