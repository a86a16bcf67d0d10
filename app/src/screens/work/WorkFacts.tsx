import type { WorkDetail } from '@taste-archive/contract';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatDay } from '@/components/dates';
import { capitalised, CONSUMED_ON } from '@/components/words';
import { Chip } from '@/ui/Chip';
import { layout } from '@/ui/layout';
import { Text } from '@/ui/Text';
import { space, TARGET } from '@/ui/tokens';

function Fact({ name, children }: { name: string; children: ReactNode }): ReactNode {
  return (
    <View style={styles.fact}>
      <View style={styles.name}>
        <Text variant="small" tone="muted">
          {name}
        </Text>
      </View>
      <View style={[layout.wrap, styles.values]}>{children}</View>
    </View>
  );
}

export function WorkFacts({ work }: { work: WorkDetail }): ReactNode {
  const roles = [...new Set(work.credits.map(({ role }) => role))];
  return (
    <View style={styles.facts}>
      {work.description && (
        <Text selectable style={styles.description}>
          {work.description}
        </Text>
      )}
      {roles.map((role) => (
        <Fact key={role} name={capitalised(role)}>
          {work.credits
            .filter((credit) => credit.role === role)
            .map(({ artist }) => (
              <Chip key={artist.id} label={artist.name} href={`/artists/${artist.id}`} />
            ))}
        </Fact>
      ))}
      {work.originalTitle && (
        <Fact name="Original">
          <Text selectable style={layout.shrink}>
            {work.originalTitle}
          </Text>
        </Fact>
      )}
      {work.seenOn.length > 0 && (
        <Fact name={CONSUMED_ON[work.type]}>
          <Text style={layout.shrink}>{work.seenOn.map(formatDay).join(', ')}</Text>
        </Fact>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  facts: { marginBottom: -space.s },
  description: { marginBottom: space.s },
  fact: { flexDirection: 'row', alignItems: 'flex-start', gap: space.s },
  name: { minWidth: 64, minHeight: TARGET, justifyContent: 'center' },
  values: { flex: 1, minHeight: TARGET, alignContent: 'center' },
});
