import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { uploadAvatar } from '@/data/writes/account';
import { openSettings, pickAvatar } from '@/device/pick-avatar';
import type { PickedFile } from '@/device/pick-document';
import { Button } from '@/ui/Button';
import { FieldError } from '@/ui/FieldError';
import { CameraIcon } from '@/ui/icons';
import { layout } from '@/ui/layout';
import { Avatar } from '../person/Avatar';

const PROBLEMS = {
  denied: 'Photo access is off, so your initials stay. Open settings to allow it.',
  unreadable: 'This file is not a picture that can be read. Try a JPEG or PNG.',
  cancelled: undefined,
};

interface Props {
  name: string;
  url: string | null;
  error?: string;
  onChange: (url: string | null) => void;
  /** It is given whether the upload succeeds. */
  onUploadStart: (done: Promise<boolean>) => void;
}

export function AvatarField({ name, url, error, onChange, onUploadStart }: Props): ReactNode {
  const [problem, setProblem] = useState<keyof typeof PROBLEMS>();
  const [uploading, setUploading] = useState(false);

  async function upload(file: PickedFile): Promise<boolean> {
    setUploading(true);
    const outcome = await uploadAvatar(file, () => onUploadStart(upload(file)));
    setUploading(false);
    if (outcome.ok) onChange(outcome.reply.url);
    return outcome.ok;
  }

  async function choose(): Promise<void> {
    setProblem(undefined);
    const picked = await pickAvatar();
    if (typeof picked === 'string') setProblem(picked);
    else onUploadStart(upload(picked));
  }

  return (
    <View style={layout.stack}>
      <View style={layout.row}>
        <Avatar name={name || 'You'} url={url} size={72} />
        <View style={[layout.buttons, layout.fill]}>
          <Button
            label={url ? 'Change photo' : 'Add a photo'}
            kind="quiet"
            icon={CameraIcon}
            busy={uploading}
            needsNetwork
            onPress={() => void choose()}
          />
          {url && (
            <Button
              label="Remove"
              name="Remove photo"
              kind="quiet"
              onPress={() => onChange(null)}
            />
          )}
        </View>
      </View>
      <FieldError message={(problem && PROBLEMS[problem]) ?? error} />
      {problem === 'denied' && (
        <Button label="Open settings" kind="quiet" onPress={openSettings} style={layout.start} />
      )}
    </View>
  );
}
