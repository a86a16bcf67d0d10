import type { Work } from '@taste-archive/contract';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Tappable } from '@/ui/Tappable';
import { Text } from '@/ui/Text';
import { space } from '@/ui/tokens';
import { Cover } from '../cover/Cover';
import { describeWork, dotted } from '../words';

const WIDTH = 108;

/** A row of suggested works that scrolls sideways. */
export function WorkShelf({ children }: { children: ReactNode }): ReactNode {
  return (
    <ScrollView horizontal style={styles.shelf} contentContainerStyle={styles.works}>
      {children}
    </ScrollView>
  );
}

interface Props {
  work: Work;
  reason?: string;
  children?: ReactNode;
}

export function ShelvedWork({ work, reason, children }: Props): ReactNode {
  return (
    <View role="group" aria-label={work.title} style={styles.tile}>
      <Tappable href={`/works/${work.id}`} style={styles.link}>
        <Text unseen>{dotted(work.title, reason && describeWork(work))}</Text>
        <Cover work={work} width={WIDTH} />
        <Text variant="small" tone="muted" numberOfLines={3} style={styles.reason}>
          {reason ?? describeWork(work)}
        </Text>
      </Tappable>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  shelf: { flexGrow: 0 },
  works: { gap: space.m, paddingHorizontal: space.l, paddingTop: space.xs },
  tile: { width: WIDTH, justifyContent: 'flex-end' },
  link: { gap: space.xs },
  // Always three lines high, so that the covers stand on one line.
  reason: { fontSize: 12, lineHeight: 16, minHeight: 3 * 16 },
});
