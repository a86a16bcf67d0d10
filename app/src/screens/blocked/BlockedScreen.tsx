import type { User } from '@taste-archive/contract';
import type { ReactNode } from 'react';
import { UserAvatar } from '@/components/person/Avatar';
import { reportItem } from '@/components/report';
import { usePages } from '@/data/queries';
import { setBlocked } from '@/data/writes/people';
import { Button } from '@/ui/Button';
import { BanIcon } from '@/ui/icons';
import { MediaRow } from '@/ui/MediaRow';
import { goBack } from '@/ui/navigation';
import { Notice } from '@/ui/Notice';
import { PagedList, type RowKind } from '@/ui/PagedList';
import { Screen } from '@/ui/Screen';
import { openMenu } from '@/ui/sheets/menu';

const ROWS: RowKind<User> = {
  shape: 'round',
  keyOf: ({ id }) => id,
  render: (user) => (
    <MediaRow
      onPress={() => openMenu(user.displayName, [reportItem('user', user.id)])}
      picture={<UserAvatar user={user} size={44} />}
      title={user.displayName}
      titleVariant="label"
      detail={`@${user.handle}`}
      trailing={
        <Button
          key={user.id}
          label="Unblock"
          name={`Unblock ${user.displayName}`}
          kind="quiet"
          needsNetwork
          onPress={() => setBlocked(user.id, false)}
        />
      }
    />
  ),
};

export function BlockedScreen(): ReactNode {
  return (
    <Screen title="Blocked users">
      <PagedList
        query={usePages('GET /blocks', {})}
        rows={ROWS}
        empty={
          <Notice
            icon={BanIcon}
            title="You have blocked nobody"
            detail="Block is in the menu of any profile."
            action={{ label: 'Go back', kind: 'quiet', onPress: goBack }}
          />
        }
      />
    </Screen>
  );
}
