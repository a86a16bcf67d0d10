import type { ReactNode } from 'react';

export interface PullToRefreshProps {
  refreshing: boolean;
  onRefresh: () => void;
  isAtTop: () => boolean;
  color: string;
  children: ReactNode;
}

/** A phone's list has its own refresh control. */
export const PullToRefresh = ({ children }: PullToRefreshProps): ReactNode => children;
