// Stand-ins for the parts of a phone, from their own libraries where these have one.

process.env.EXPO_PUBLIC_SERVER_URL = 'https://server.test';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));
jest.mock('expo-image-picker', () => ({
  requestMediaLibraryPermissionsAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
}));
jest.mock('expo-secure-store', () => {
  const keychain = new Map();
  return {
    getItemAsync: async (key) => keychain.get(key) ?? null,
    setItemAsync: async (key, value) => keychain.set(key, value),
    deleteItemAsync: async (key) => keychain.delete(key),
  };
});

// Nothing is laid out here, and Legend List draws only what it has measured.
jest.mock('@legendapp/list/react-native', () => ({
  LegendList: class extends require('react-native').FlatList {
    getState() {
      return { scroll: 0 };
    }
  },
}));

require('expo-router/testing-library');
require('react-native-reanimated').useReducedMotion = () => true;
