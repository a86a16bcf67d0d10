import type { Me } from '@taste-archive/contract';
import { useNavigation } from 'expo-router';
import { useAtomValue } from 'jotai';
import { createContext, use, useEffect, useRef, type ComponentType, type ReactNode } from 'react';
import { MemberContext, type Member } from '@/data/me';
import { useReply } from '@/data/queries';
import { deviceOwnerAtom, sessionAtom } from '@/data/session';
import { useRefreshAfterImport } from '@/data/use-import';
import { Awaiting } from '@/ui/Awaiting';
import { Screen } from '@/ui/Screen';
import { closeSheet } from '@/ui/sheets/sheet';

interface Props {
  SignIn: ComponentType;
  Onboarding: ComponentType<{ me: Me }>;
  PendingDeletion: ComponentType<{ me: Me }>;
  children: ReactNode;
}

type Admission = { member: Member } | { instead: ReactNode };

const AdmissionContext = createContext<Admission>({ instead: null });

const isOnboarded = (me: Me): me is Member => me.handle !== null;

/** The pages that one member had open, and their searches, are not left for the next. */
function useFreshStartForNextMember(): void {
  const navigation = useNavigation<{ reset: (state: object) => void }>();
  const owner = useAtomValue(deviceOwnerAtom);
  const lastOwner = useRef(owner);
  useEffect(() => {
    if (lastOwner.current && lastOwner.current !== owner)
      navigation.reset({ routes: [{ name: '(member)' }] });
    lastOwner.current = owner;
  }, [navigation, owner]);
}

/** Decides what every `Gated` part below it shows. */
export function AccountGate({ SignIn, Onboarding, PendingDeletion, children }: Props): ReactNode {
  const session = useAtomValue(sessionAtom);
  const query = useReply('GET /me', {}, { enabled: Boolean(session) });
  useEffect(closeSheet, [session]);
  useFreshStartForNextMember();
  useRefreshAfterImport();

  function admit(me: Me | undefined): Admission {
    if (!session) return { instead: <SignIn /> };
    if (!me)
      return {
        instead: (
          <Screen kind="gate" title="Taste Archive">
            <Awaiting query={query} shape="card" />
          </Screen>
        ),
      };
    if (me.status !== 'active') return { instead: <PendingDeletion me={me} /> };
    return isOnboarded(me) ? { member: me } : { instead: <Onboarding key={me.id} me={me} /> };
  }

  return <AdmissionContext value={admit(query.data)}>{children}</AdmissionContext>;
}

/**
 * Stands in front of a screen, so a visitor lands there after signing in. It goes inside the
 * navigators, since the address is lost whenever they are not mounted.
 */
export function Gated({ children }: { children: ReactNode }): ReactNode {
  const admission = use(AdmissionContext);
  if ('instead' in admission) return admission.instead;
  return (
    <MemberContext key={admission.member.id} value={admission.member}>
      {children}
    </MemberContext>
  );
}
