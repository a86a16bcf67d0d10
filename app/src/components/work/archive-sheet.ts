import { ArchiveKind, type Work } from '@taste-archive/contract';
import { archiveWork, unarchiveWork } from '@/data/writes/archive';
import { explainOffline, isOnline } from '@/device/online';
import { ClockIcon, EyeIcon, HeartIcon, TrashIcon } from '@/ui/icons';
import { openMenu } from '@/ui/sheets/menu';
import { KIND_LABELS } from '../words';

export const KIND_ICONS = { liked: HeartIcon, later: ClockIcon, seen: EyeIcon };

const KIND_DETAILS = {
  liked: 'One of your favourites',
  later: 'To come back to',
  seen: 'Kept without a verdict',
};

export function openArchiveSheet(work: Work): void {
  if (!isOnline()) return explainOffline();
  openMenu(work.title, [
    ...ArchiveKind.options.map((kind) => ({
      label: KIND_LABELS[kind],
      detail: KIND_DETAILS[kind],
      icon: KIND_ICONS[kind],
      checked: work.archived === kind,
      onPress: () => archiveWork(work, kind),
    })),
    work.archived !== null && {
      label: 'Remove',
      icon: TrashIcon,
      danger: true,
      onPress: () => unarchiveWork(work),
    },
  ]);
}
