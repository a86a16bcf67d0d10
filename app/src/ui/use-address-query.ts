import { useLocalSearchParams } from 'expo-router';

/** The query of the screen's address. A name that stands in it twice gives its first value. */
export const useAddressQuery = (): Record<string, string | undefined> =>
  Object.fromEntries(
    Object.entries(useLocalSearchParams()).map(([name, value]) => [name, [value].flat()[0]]),
  );
