import { TrashIcon } from '../icons';
import { confirm } from './confirm';
import type { MenuItem } from './menu';

/** A menu's Delete, which asks first. */
export const deleteItem = (noun: string, onConfirm: () => unknown): MenuItem => ({
  label: 'Delete',
  icon: TrashIcon,
  danger: true,
  onPress: () =>
    confirm({
      title: `Delete this ${noun}?`,
      detail: 'This cannot be undone.',
      verb: 'Delete',
      onConfirm,
    }),
});
