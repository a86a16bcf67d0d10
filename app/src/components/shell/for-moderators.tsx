import type { ComponentType, ReactNode } from 'react';
import { useMe } from '@/data/me';
import { Unavailable } from '@/ui/Awaiting';
import { Screen } from '@/ui/Screen';

export const forModerators = (ModeratorScreen: ComponentType): ComponentType =>
  function ModeratorsOnly(): ReactNode {
    if (useMe().role === 'moderator') return <ModeratorScreen />;
    return (
      <Screen title="Not available" untitled>
        <Unavailable />
      </Screen>
    );
  };
