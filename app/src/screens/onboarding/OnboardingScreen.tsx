import type { Me } from '@taste-archive/contract';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ProfileFields, useProfileForm } from '@/components/forms/ProfileFields';
import { askToSignOut } from '@/components/sign-out';
import { Button } from '@/ui/Button';
import { Divider } from '@/ui/Divider';
import { layout } from '@/ui/layout';
import { Screen } from '@/ui/Screen';
import { Scroller } from '@/ui/Scroller';

export function OnboardingScreen({ me }: { me: Me }): ReactNode {
  const form = useProfileForm(me);
  return (
    <Screen kind="gate" title="Make it yours">
      <Scroller padded>
        <ProfileFields form={form} />
      </Scroller>
      <Divider />
      <View style={[layout.section, layout.row]}>
        <Button label="Sign out" kind="quiet" onPress={askToSignOut} />
        <Button label="Continue" needsNetwork onPress={form.submit} style={layout.fill} />
      </View>
    </Screen>
  );
}
