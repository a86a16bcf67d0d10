import type { Me } from '@taste-archive/contract';
import { createContext, use } from 'react';

export type Member = Me & { handle: string };

export const MemberContext = createContext<Member | undefined>(undefined);

/** The signed-in member, on any screen behind the account gate. */
export function useMe(): Member {
  const me = use(MemberContext);
  if (!me) throw new Error('useMe needs the account gate above it');
  return me;
}
