import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Banner } from '@/ui/Banner';
import { SearchIcon } from '@/ui/icons';
import { layout } from '@/ui/layout';

/** Says that results come from a fallback. */
export function SearchNote({ note }: { note: string | undefined }): ReactNode {
  return (
    <View aria-live="polite" style={layout.gutter}>
      {note && <Banner icon={SearchIcon} label={note} />}
    </View>
  );
}
