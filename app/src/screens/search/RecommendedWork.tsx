import type { Recommendation } from '@taste-archive/contract';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Cover } from '@/components/cover/Cover';
import { describeWork } from '@/components/words';
import { archiveWork, unarchiveWork } from '@/data/writes/archive';
import { setDismissed } from '@/data/writes/works';
import { showToast } from '@/device/toast';
import { Chip } from '@/ui/Chip';
import { IconButton } from '@/ui/IconButton';
import { XIcon } from '@/ui/icons';
import { Tappable } from '@/ui/Tappable';
import { Text } from '@/ui/Text';
import { space } from '@/ui/tokens';

const WIDTH = 108;

export const RecommendedWork = memo(function RecommendedWork({
  work,
  reason,
}: Recommendation): ReactNode {
  async function keepForLater(): Promise<void> {
    if (!(await archiveWork(work, 'later')).ok) return;
    showToast(`${work.title} is in Later`, {
      label: 'Undo',
      onPress: () => unarchiveWork({ ...work, archived: 'later' }),
    });
  }

  async function dismiss(): Promise<void> {
    if (!(await setDismissed(work.id, true)).ok) return;
    showToast(`${work.title} will not be suggested again`, {
      label: 'Undo',
      onPress: () => setDismissed(work.id, false),
    });
  }

  return (
    <View role="group" aria-label={work.title} style={styles.tile}>
      <Tappable
        href={`/works/${work.id}`}
        aria-label={`${work.title}, ${describeWork(work)}. ${reason}`}
        style={styles.link}
      >
        <View style={styles.shelf}>
          <Cover work={work} width={WIDTH} />
        </View>
        <Text variant="small" tone="muted" numberOfLines={3} style={styles.reason}>
          {reason}
        </Text>
      </Tappable>
      <View style={styles.actions}>
        <Chip label="Later" selected={work.archived !== null} onPress={keepForLater} />
        <IconButton label="Not for me" glyph={XIcon} size={18} tone="muted" onPress={dismiss} />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  tile: { width: WIDTH, justifyContent: 'space-between' },
  link: { gap: space.xs },
  shelf: { height: WIDTH * 1.5, justifyContent: 'flex-end' },
  reason: { fontSize: 12, lineHeight: 16 },
  actions: { flexDirection: 'row', flexWrap: 'wrap' },
});
