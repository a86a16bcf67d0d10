import type { Work } from '@taste-archive/contract';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { counted, describeWork, dotted } from '@/components/words';
import { WorkRow } from '@/components/work/WorkRow';
import { useReply } from '@/data/queries';
import { mergeWorks } from '@/data/writes/moderation';
import { showToast } from '@/device/toast';
import { Awaiting } from '@/ui/Awaiting';
import { Button } from '@/ui/Button';
import { layout } from '@/ui/layout';
import { Scroller } from '@/ui/Scroller';
import { SectionTitle } from '@/ui/SectionTitle';
import { confirm } from '@/ui/sheets/confirm';
import { Text } from '@/ui/Text';

export const describeWithSource = (work: Work): string =>
  dotted(describeWork(work), work.source === 'member' && 'Member-added');

export function MergePreview(pair: { duplicateId: string; keptId: string }): ReactNode {
  const preview = useReply('GET /moderation/merges/preview', { query: pair }, { fleeting: true });
  if (!preview.data) return <Awaiting query={preview} shape="row" count={2} />;
  const { duplicate, kept, moves } = preview.data;

  async function merge(): Promise<void> {
    if (!(await mergeWorks(pair)).ok) return;
    router.dismissTo('/moderation');
    showToast(`Merged into ${kept.title}`);
  }

  return (
    <Scroller>
      <SectionTitle>The duplicate</SectionTitle>
      <WorkRow work={duplicate} detail={describeWithSource(duplicate)} />
      <SectionTitle>The work to keep</SectionTitle>
      <WorkRow work={kept} detail={describeWithSource(kept)} />
      <View style={layout.section}>
        <Text>
          {counted(moves.posts, 'post')}, {counted(moves.listItems, 'list item')} and{' '}
          {counted(moves.archiveEntries, 'archive entry', 'archive entries')} will move, along with
          any private ones. Links to the duplicate will lead to the kept work.
        </Text>
        <Button
          label="Merge"
          needsNetwork
          onPress={() =>
            confirm({
              title: 'Merge these works?',
              detail: 'This cannot be undone.',
              verb: 'Merge',
              onConfirm: merge,
            })
          }
        />
      </View>
    </Scroller>
  );
}
