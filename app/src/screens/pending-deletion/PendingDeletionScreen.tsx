import type { Me } from '@taste-archive/contract';
import type { ReactNode } from 'react';
import { formatDay } from '@/components/dates';
import { askToSignOut } from '@/components/sign-out';
import { downloadData, keepAccount } from '@/data/writes/account';
import { Button } from '@/ui/Button';
import { Screen } from '@/ui/Screen';
import { Scroller } from '@/ui/Scroller';
import { Text } from '@/ui/Text';

export function PendingDeletionScreen({ me }: { me: Me }): ReactNode {
  return (
    <Screen kind="gate" title="Deletion pending">
      <Scroller padded>
        {me.eraseAt && (
          <Text variant="prose">
            Your account and everything in it will be erased on {formatDay(me.eraseAt)}.
          </Text>
        )}
        <Text tone="muted">Until then nobody else can see it, and you can change your mind.</Text>
        <Button label="Keep my account" needsNetwork onPress={keepAccount} />
        <Button label="Download my data" kind="quiet" needsNetwork onPress={downloadData} />
        <Button label="Sign out" kind="quiet" onPress={askToSignOut} />
      </Scroller>
    </Screen>
  );
}
