import type { WorkType } from '@taste-archive/contract';
import type { ReactNode } from 'react';
import { SearchIcon } from '@/ui/icons';
import { Notice } from '@/ui/Notice';

/** What happens to a work once it is added: a post about it, or a place in a list. By default, its page opens. */
export type AfterAdding = { then?: 'compose'; listId?: string };

interface Props extends AfterAdding {
  title: string;
  type?: WorkType;
  nothingFound?: boolean;
}

export function MissingWork({ nothingFound, ...params }: Props): ReactNode {
  const query = new URLSearchParams(Object.entries(params).filter(([, value]) => value));
  return (
    <Notice
      icon={nothingFound ? SearchIcon : undefined}
      title={nothingFound ? `Nothing found for “${params.title}”` : 'Not the one you meant?'}
      detail="Anyone can add a work that is missing."
      action={{ label: 'Add a work', kind: 'quiet', href: `/works/new?${query.toString()}` }}
    />
  );
}
