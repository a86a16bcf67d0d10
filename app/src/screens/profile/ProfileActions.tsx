import type { User } from '@taste-archive/contract';
import type { ReactNode } from 'react';
import { reportItem } from '@/components/report';
import { setBlocked } from '@/data/writes/people';
import { IconButton } from '@/ui/IconButton';
import { BanIcon, SettingsIcon } from '@/ui/icons';
import { MenuButton } from '@/ui/MenuButton';
import { leaveIfDone } from '@/ui/navigation';
import { ShareButton } from '@/ui/ShareButton';
import { confirm } from '@/ui/sheets/confirm';

export function ProfileActions({
  user: { id, handle, displayName },
  own,
}: {
  user: User;
  own: boolean;
}): ReactNode {
  const askToBlock = (): void =>
    confirm({
      title: `Block ${displayName}?`,
      detail:
        'You will not see each other anywhere, and any follows between you end. They are not told.',
      verb: 'Block',
      onConfirm: () => setBlocked(id, true).then(leaveIfDone),
    });
  return (
    <>
      <ShareButton title={displayName} path={`/users/${handle}`} />
      {own ? (
        <IconButton label="Settings" glyph={SettingsIcon} href="/settings" />
      ) : (
        <MenuButton
          title="Profile"
          items={[
            reportItem('user', id),
            { label: 'Block', icon: BanIcon, danger: true, onPress: askToBlock },
          ]}
        />
      )}
    </>
  );
}
