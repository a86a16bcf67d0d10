import type { Me } from '@taste-archive/contract';
import type { ReactNode } from 'react';
import { FormScreen } from '@/components/forms/FormScreen';
import { LoadedForm } from '@/components/forms/LoadedForm';
import { ProfileFields, useProfileForm } from '@/components/forms/ProfileFields';
import { useReply } from '@/data/queries';
import { router } from 'expo-router';
import { Scroller } from '@/ui/Scroller';

const TITLE = 'Edit profile';

export function EditProfileScreen(): ReactNode {
  return (
    <LoadedForm title={TITLE} query={useReply('GET /me', {})}>
      {(me) => <ProfileEditor me={me} />}
    </LoadedForm>
  );
}

function ProfileEditor({ me }: { me: Me }): ReactNode {
  // Not simply back, since the page behind may have the old handle in its address.
  const form = useProfileForm(me, () => router.dismissTo('/profile'));
  return (
    <FormScreen title={TITLE} verb="Save" form={form}>
      <Scroller padded>
        <ProfileFields form={form} withBio />
      </Scroller>
    </FormScreen>
  );
}
