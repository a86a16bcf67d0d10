import { LIMITS } from '@taste-archive/contract';
import { useIsFocused, useNavigation } from 'expo-router';
import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useRecentSearches } from '@/data/recent-searches';
import { layout } from '@/ui/layout';
import { Screen } from '@/ui/Screen';
import { Scroller } from '@/ui/Scroller';
import { SearchField, type SearchFieldHandle } from '@/ui/SearchField';
import { useAddressQuery } from '@/ui/use-address-query';
import { useSettled } from '@/ui/use-settled';
import { ForYou } from './ForYou';
import { RecentSearches } from './RecentSearches';
import { SearchResults } from './SearchResults';

const ADDRESS_PAUSE_MS = 1000;

export function SearchScreen(): ReactNode {
  const params = useAddressQuery();
  const navigation = useNavigation<{ setParams: (params: object) => void }>();
  const [q, setQuery] = useState(params.q?.trim() ?? '');
  const field = useRef<SearchFieldHandle>(null);
  const { remember } = useRecentSearches();
  const focused = useIsFocused();

  // While typing, the address follows more slowly, since browsers limit how often it may change.
  const [typing, setTyping] = useState(false);
  const paused = useSettled(q, ADDRESS_PAUSE_MS);
  const inAddress = (typing ? paused : q) || undefined;
  useEffect(() => {
    if (focused && params.q !== inAddress) navigation.setParams({ q: inAddress });
  }, [navigation, focused, params.q, inAddress]);

  // A search that led somewhere is worth keeping; each half-typed word on the way is not.
  const rememberCurrent = useEffectEvent(() => remember(q));
  useEffect(() => {
    if (!focused) rememberCurrent();
  }, [focused]);

  return (
    <Screen kind="tab" title="Search" untitled>
      <View style={layout.gutter}>
        <SearchField
          label="Works, artists, lists, users"
          ref={field}
          defaultValue={q}
          onSearch={setQuery}
          onFocus={() => setTyping(true)}
          onBlur={() => setTyping(false)}
          onSubmitEditing={({ nativeEvent }) => remember(nativeEvent.text.trim())}
          maxLength={LIMITS.searchQuery}
        />
      </View>
      {q !== '' && <SearchResults q={q} />}
      <Scroller style={q !== '' && styles.putAway}>
        <RecentSearches onPick={(search) => field.current?.search(search)} />
        <ForYou />
      </Scroller>
    </Screen>
  );
}

// Hiding it is quicker than taking it down, which would hold up the next key.
const styles = StyleSheet.create({ putAway: { display: 'none' } });
