import type { Recommendation } from '@taste-archive/contract';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ShelvedWork } from '@/components/work/WorkShelf';
import { archiveWork, unarchiveWork } from '@/data/writes/archive';
import { setDismissed } from '@/data/writes/works';
import { showToast } from '@/device/toast';
import { Chip } from '@/ui/Chip';
import { IconButton } from '@/ui/IconButton';
import { XIcon } from '@/ui/icons';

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
    <ShelvedWork work={work} reason={reason}>
      <View style={styles.actions}>
        <Chip label="Later" selected={work.archived !== null} onPress={keepForLater} />
        <IconButton label="Not for me" glyph={XIcon} size={18} tone="muted" onPress={dismiss} />
      </View>
    </ShelvedWork>
  );
});

const styles = StyleSheet.create({ actions: { flexDirection: 'row', flexWrap: 'wrap' } });
