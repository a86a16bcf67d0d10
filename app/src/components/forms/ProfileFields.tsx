import { Onboarding, type Me } from '@taste-archive/contract';
import { useState, type ReactNode } from 'react';
import { Controller, useController, useWatch } from 'react-hook-form';
import type { z } from 'zod';
import { saveProfile } from '@/data/writes/account';
import type { Form } from '@/ui/forms/form';
import { FormText } from '@/ui/forms/FormText';
import { AvatarField } from './AvatarField';
import { useDraftForm, type DraftControls } from './draft-form';
import { GenreField } from './GenreField';

type ProfileForm = Form<z.infer<typeof Onboarding>> &
  DraftControls & { awaitPhoto: (uploaded: Promise<boolean>) => void };

/** Saving waits for a photo that is on its way, and stops if that fails. */
export function useProfileForm(
  { handle, displayName, bio, avatarUrl, favouriteGenres }: Me,
  onSent?: () => void,
): ProfileForm {
  const [photo, setPhoto] = useState<Promise<boolean>>();
  const form = useDraftForm({
    draftKey: 'profile',
    schema: Onboarding,
    initial: { handle: handle ?? '', displayName, bio, avatarUrl, favouriteGenres },
    send: saveProfile,
    onSent,
  });
  return {
    ...form,
    awaitPhoto: (uploaded) => setPhoto(uploaded.finally(() => setPhoto(undefined))),
    async submit() {
      if (!photo || (await photo)) await form.submit();
    },
  };
}

function ProfileAvatar({ form: { control, awaitPhoto } }: { form: ProfileForm }): ReactNode {
  const name = useWatch({ control, name: 'displayName' });
  const { field, fieldState } = useController({ control, name: 'avatarUrl' });
  return (
    <AvatarField
      name={name}
      url={field.value ?? null}
      error={fieldState.error?.message}
      onChange={field.onChange}
      onUploadStart={awaitPhoto}
    />
  );
}

export function ProfileFields({
  form,
  withBio,
}: {
  form: ProfileForm;
  withBio?: boolean;
}): ReactNode {
  return (
    <>
      <ProfileAvatar form={form} />
      <FormText
        form={form}
        name="handle"
        label="Handle"
        hint="How people find you: a–z, 0–9 and _"
        autoCapitalize="none"
        autoCorrect={false}
        autoComplete="username"
        tidy={(text) => text.toLowerCase().trim()}
      />
      <FormText form={form} name="displayName" label="Display name" autoComplete="name" />
      {withBio && <FormText form={form} name="bio" label="Bio" multiline />}
      <Controller
        control={form.control}
        name="favouriteGenres"
        render={({ field, fieldState }) => (
          <GenreField
            picked={field.value}
            error={fieldState.error?.message}
            onChange={field.onChange}
          />
        )}
      />
    </>
  );
}
