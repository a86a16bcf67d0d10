import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { eraseSavedCache } from '@/data/saved-cache';
import { Notice } from '@/ui/Notice';
import { themedStyles } from '@/ui/theme';

/** Starts again without the saved replies, in case one of them was the cause. Drafts stay. */
export function Crashed({ retry }: ErrorBoundaryProps): ReactNode {
  return (
    <View role="main" style={useStyles().page}>
      <Notice
        title="Something went wrong"
        detail="Your records and drafts are safe."
        action={{ label: 'Start again', onPress: () => eraseSavedCache().then(retry) }}
      />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  page: { flex: 1, justifyContent: 'center', backgroundColor: colors.background },
}));
