import { keep, useKept } from './kept';

const KEY = 'searches';
const MOST = 8;

interface RecentSearches {
  searches: string[];
  remember: (search: string) => void;
  clear: () => void;
}

export function useRecentSearches(): RecentSearches {
  const searches = (useKept(KEY) ?? []) as string[];
  return {
    searches,
    remember(search) {
      if (search) keep(KEY, [...new Set([search, ...searches])].slice(0, MOST));
    },
    clear: () => keep(KEY, undefined),
  };
}
