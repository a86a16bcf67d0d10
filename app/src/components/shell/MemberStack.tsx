import { router, Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsWide } from '@/ui/layout';
import { MainNav } from './MainNav';

/** Pages open over the tabs. In a wide window they keep the rail beside them. */
export function MemberStack(): ReactNode {
  const wide = useIsWide();
  return (
    <Stack
      screenOptions={{ headerShown: false }}
      screenLayout={({ route, children }) => (
        <View style={styles.beside}>
          {wide && route.name !== '(tabs)' && (
            <MainNav shape="rail" onOpen={({ href }) => router.dismissTo(href)} />
          )}
          {children}
        </View>
      )}
    >
      <Stack.Screen name="(tabs)" />
    </Stack>
  );
}

const styles = StyleSheet.create({ beside: { flex: 1, flexDirection: 'row' } });
