import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { eraseSavedCache } from '@/data/saved-cache';
import { Notice } from '@/ui/Notice';
import { SchemeContext, useSystemScheme } from '@/ui/theme';
import { SCHEMES } from '@/ui/tokens';

/** Starts again without the saved replies, in case one of them was the cause. Drafts stay. */
export function Crashed({ retry }: ErrorBoundaryProps): ReactNode {
  const scheme = useSystemScheme();
  return (
    <SchemeContext value={scheme}>
      <View role="main" style={[styles.page, { backgroundColor: SCHEMES[scheme].background }]}>
        <Notice
          title="Something went wrong"
          detail="Your records and drafts are safe."
          action={{ label: 'Start again', onPress: () => eraseSavedCache().then(retry) }}
        />
      </View>
    </SchemeContext>
  );
}

const styles = StyleSheet.create({ page: { flex: 1, justifyContent: 'center' } });
