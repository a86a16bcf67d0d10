import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { EyeOffIcon, WifiOffIcon } from './icons';
import { goBack } from './navigation';
import { Notice } from './Notice';
import { Skeleton, type SkeletonShape } from './Skeleton';

interface Props {
  query: Pick<UseQueryResult, 'error' | 'isPaused'> & { refetch: () => unknown };
  shape: SkeletonShape;
  count?: number;
}

export const Unavailable = (): ReactNode => (
  <Notice
    icon={EyeOffIcon}
    title="This is not available"
    detail="It may have been removed, or the link may be wrong."
    action={{ label: 'Go back', onPress: goBack }}
  />
);

/** Stands in for data that has not arrived: its shape, or why it will not come. */
export function Awaiting({ query: { error, isPaused, refetch }, ...skeleton }: Props): ReactNode {
  if (error?.isGone) return <Unavailable />;
  if (isPaused)
    return (
      <Notice
        icon={WifiOffIcon}
        title="Not saved on this device"
        detail="It will load when you are back online."
      />
    );
  if (error)
    return (
      <Notice
        title="This did not load"
        detail={error.message}
        action={{ label: 'Retry', onPress: refetch }}
      />
    );
  return <Skeleton {...skeleton} />;
}
