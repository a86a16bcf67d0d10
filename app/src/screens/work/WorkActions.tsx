import type { Work } from '@taste-archive/contract';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { reportItem } from '@/components/report';
import { KIND_LABELS } from '@/components/words';
import { KIND_ICONS, openArchiveSheet } from '@/components/work/archive-sheet';
import { useMe } from '@/data/me';
import { Button } from '@/ui/Button';
import { BookmarkIcon, ListPlusIcon, MergeIcon, PenLineIcon } from '@/ui/icons';
import { layout } from '@/ui/layout';
import { MenuButton } from '@/ui/MenuButton';
import { ShareButton } from '@/ui/ShareButton';
import { openListSheet } from './list-sheet';

export function WorkActions({ work }: { work: Work }): ReactNode {
  const archive = work.archived
    ? {
        label: KIND_LABELS[work.archived],
        name: `Archive: ${KIND_LABELS[work.archived]}`,
        icon: KIND_ICONS[work.archived],
      }
    : { label: 'Archive', icon: BookmarkIcon };
  return (
    <View style={layout.buttons}>
      <Button
        label="Write post"
        icon={PenLineIcon}
        href={`/works/${work.id}/compose`}
        style={layout.grow}
      />
      <Button
        {...archive}
        kind="quiet"
        needsNetwork
        onPress={() => openArchiveSheet(work)}
        style={layout.grow}
      />
      <Button
        label="Add to list"
        kind="quiet"
        icon={ListPlusIcon}
        needsNetwork
        onPress={() => openListSheet(work)}
        style={layout.grow}
      />
    </View>
  );
}

export function WorkMenu({ work: { id, title, source } }: { work: Work }): ReactNode {
  const moderator = useMe().role === 'moderator';
  const memberAdded = source === 'member';
  const items = [
    memberAdded && reportItem('work', id),
    moderator &&
      memberAdded && { label: 'Correct', icon: PenLineIcon, href: `/works/${id}/correct` },
    moderator && {
      label: 'Merge into another work',
      icon: MergeIcon,
      href: `/moderation/merge?duplicateId=${id}`,
    },
  ];
  return (
    <>
      <ShareButton title={title} path={`/works/${id}`} />
      {items.some(Boolean) && <MenuButton title="Work" items={items} />}
    </>
  );
}
