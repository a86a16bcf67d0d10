import type { ReactNode } from 'react';
import { Unavailable } from '@/ui/Awaiting';
import { Screen } from '@/ui/Screen';

export const NotFoundScreen = (): ReactNode => (
  <Screen title="Not found" untitled>
    <Unavailable />
  </Screen>
);
