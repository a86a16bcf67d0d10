import type { ReactNode } from 'react';
import { EmailCodeForms } from '@/components/forms/EmailCodeForms';
import { useMe } from '@/data/me';
import { changeEmail, requestEmailCode } from '@/data/writes/account';
import { showToast } from '@/device/toast';
import { goBack } from '@/ui/navigation';
import { Screen } from '@/ui/Screen';
import { Scroller } from '@/ui/Scroller';
import { Text } from '@/ui/Text';

function finish(): void {
  showToast('Your e-mail address is changed');
  goBack();
}

export function ChangeEmailScreen(): ReactNode {
  return (
    <Screen title="Change e-mail">
      <Scroller padded>
        <Text tone="muted">
          You now sign in with {useMe().email}. It will be told of the change.
        </Text>
        <EmailCodeForms
          emailLabel="New e-mail address"
          verb="Change e-mail"
          requestCode={requestEmailCode}
          answerCode={changeEmail}
          onProved={finish}
        />
      </Scroller>
    </Screen>
  );
}
