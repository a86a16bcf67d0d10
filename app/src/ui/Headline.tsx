import type { ReactNode } from 'react';
import { useContentWidth } from './layout';
import { Text } from './Text';

/** The name of what a page is about, set smaller when it is long. The screen's title says it to screen readers. */
export function Headline({ children }: { children: string }): ReactNode {
  const crowding = children.length / useContentWidth();
  const variant = crowding < 0.07 ? 'display' : crowding < 0.2 ? 'title' : 'heading';
  return (
    <Text aria-hidden variant={variant}>
      {children}
    </Text>
  );
}
