import type { ListItem } from '@taste-archive/contract';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Cover } from '@/components/cover/Cover';
import { moveItem, removeItem, restoreItem } from '@/data/writes/lists';
import { showToast } from '@/device/toast';
import { IconButton } from '@/ui/IconButton';
import { ArrowDownIcon, ArrowUpIcon, TrashIcon } from '@/ui/icons';
import { layout } from '@/ui/layout';
import { Tappable } from '@/ui/Tappable';
import { Text } from '@/ui/Text';
import { space } from '@/ui/tokens';
import { openNoteSheet } from './note-sheet';

interface Props {
  listId: string;
  item: ListItem;
  position: number;
  isLast: boolean;
}

const SMALL = { size: 18, tone: 'muted' } as const;

export const EditableItem = memo(function EditableItem({
  listId,
  item,
  position,
  isLast,
}: Props): ReactNode {
  const { title } = item.work;
  const note = item.note ?? 'Add a note';

  async function remove(): Promise<void> {
    if ((await removeItem(listId, item)).ok)
      showToast(`Removed ${title}`, {
        label: 'Undo',
        onPress: () => restoreItem(listId, item, position),
      });
  }

  return (
    <View role="group" aria-label={`${position + 1}. ${title}`} style={[layout.row, styles.item]}>
      <Cover work={item.work} width={40} />
      <View style={styles.words}>
        <Text variant="heading" numberOfLines={1}>
          {position + 1}. {title}
        </Text>
        <View style={styles.controls}>
          <Tappable
            aria-label={item.note ? `Note: ${note}` : note}
            onPress={() => openNoteSheet(listId, item)}
            style={layout.fill}
          >
            <Text variant="small" tone={item.note ? 'ink' : 'muted'} numberOfLines={1}>
              {note}
            </Text>
          </Tappable>
          <IconButton label="Remove" glyph={TrashIcon} {...SMALL} onPress={remove} />
          <IconButton
            label="Move up"
            glyph={ArrowUpIcon}
            {...SMALL}
            disabled={position === 0}
            onPress={() => moveItem(listId, item, position - 1)}
          />
          <IconButton
            label="Move down"
            glyph={ArrowDownIcon}
            {...SMALL}
            disabled={isLast}
            onPress={() => moveItem(listId, item, position + 1)}
          />
        </View>
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  item: { flex: 1, paddingLeft: space.l },
  words: { flex: 1, paddingTop: space.m },
  controls: { flexDirection: 'row' },
});
