import { router, Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsWide } from '@/ui/layout';
import { Gated } from './AccountGate';
import { MainNav } from './MainNav';

/** Pages open over the tabs. In a wide window they keep the rail beside them. */
export function MemberStack(): ReactNode {
  const wide = useIsWide();
  return (
    <Stack
      screenOptions={{ headerShown: false }}
      screenLayout={({ route, children }) =>
        route.name === '(tabs)' ? (
          children
        ) : (
          <Gated>
            <View style={styles.beside}>
              {wide && <MainNav shape="rail" onOpen={({ href }) => router.dismissTo(href)} />}
              {children}
            </View>
          </Gated>
        )
      }
    >
      <Stack.Screen name="(tabs)" />
    </Stack>
  );
}

const styles = StyleSheet.create({ beside: { flex: 1, flexDirection: 'row' } });
