import type { Work } from '@taste-archive/contract';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { subjectOf } from '@/data/cached-things';
import { useDraftedWorkIds } from '@/data/drafts';
import { useReply } from '@/data/queries';
import { Chip } from '@/ui/Chip';
import { PenLineIcon } from '@/ui/icons';
import { layout } from '@/ui/layout';
import { Text } from '@/ui/Text';

function Draft({ id }: { id: string }): ReactNode {
  const work = subjectOf<Work>(
    useReply('GET /works/:id', { params: { id } }),
    { id },
    'releaseYear',
  );
  return <Chip label={work?.title ?? 'A post'} icon={PenLineIcon} href={`/works/${id}/compose`} />;
}

/** The way back to posts that were begun and not published. */
export function Drafts(): ReactNode {
  const workIds = useDraftedWorkIds();
  if (workIds.length === 0) return null;
  return (
    <ScrollView
      horizontal
      role="group"
      aria-label="Drafts"
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={[layout.tightRow, layout.gutter]}
    >
      <Text aria-hidden variant="small" tone="muted">
        Drafts
      </Text>
      {workIds.map((id) => (
        <Draft key={id} id={id} />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ strip: { flexGrow: 0 } });
