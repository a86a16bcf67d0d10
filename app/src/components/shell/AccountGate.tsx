import type { Me } from '@taste-archive/contract';
import { useAtomValue } from 'jotai';
import { useEffect, type ComponentType, type ReactNode } from 'react';
import { MemberContext, type Member } from '@/data/me';
import { useReply } from '@/data/queries';
import { sessionAtom } from '@/data/session';
import { Awaiting } from '@/ui/Awaiting';
import { Screen } from '@/ui/Screen';
import { closeSheet } from '@/ui/sheets/sheet';

interface Props {
  SignIn: ComponentType;
  Onboarding: ComponentType<{ me: Me }>;
  PendingDeletion: ComponentType<{ me: Me }>;
  children: ReactNode;
}

/** Stands in front of the address that was asked for, so a visitor lands there after signing in. */
export function AccountGate({ SignIn, ...props }: Props): ReactNode {
  const session = useAtomValue(sessionAtom);
  useEffect(closeSheet, [session]);
  return session ? <SignedIn key={session.token} {...props} /> : <SignIn />;
}

const isOnboarded = (me: Me): me is Member => me.handle !== null;

function SignedIn({ Onboarding, PendingDeletion, children }: Omit<Props, 'SignIn'>): ReactNode {
  const query = useReply('GET /me', {});
  const me = query.data;
  if (!me)
    return (
      <Screen kind="gate" title="Taste Archive">
        <Awaiting query={query} shape="card" />
      </Screen>
    );
  if (me.status !== 'active') return <PendingDeletion me={me} />;
  if (!isOnboarded(me)) return <Onboarding me={me} />;
  return <MemberContext value={me}>{children}</MemberContext>;
}
