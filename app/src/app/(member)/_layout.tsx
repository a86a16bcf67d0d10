import type { ReactNode } from 'react';
import { AccountGate } from '@/components/shell/AccountGate';
import { MemberStack } from '@/components/shell/MemberStack';
import { OnboardingScreen } from '@/screens/onboarding/OnboardingScreen';
import { PendingDeletionScreen } from '@/screens/pending-deletion/PendingDeletionScreen';
import { SignInScreen } from '@/screens/sign-in/SignInScreen';

export default function MemberLayout(): ReactNode {
  return (
    <AccountGate
      SignIn={SignInScreen}
      Onboarding={OnboardingScreen}
      PendingDeletion={PendingDeletionScreen}
    >
      <MemberStack />
    </AccountGate>
  );
}
