import type { Import } from '@taste-archive/contract';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { IMPORT_STATES, SERVICES } from '@/components/import-words';
import { dotted } from '@/components/words';
import { isRunning, useImport } from '@/data/use-import';
import { Awaiting } from '@/ui/Awaiting';
import { FieldError } from '@/ui/FieldError';
import { layout } from '@/ui/layout';
import { ProgressBar } from '@/ui/ProgressBar';
import { Screen } from '@/ui/Screen';
import { Scroller } from '@/ui/Scroller';
import { Text } from '@/ui/Text';
import { ImportActions } from './ImportActions';
import { RecordTotals, WorkTotals } from './Totals';

function Status({ run }: { run: Import }): ReactNode {
  return (
    <View style={layout.head}>
      <View aria-live="polite">
        <Text variant="display" level={2}>
          {IMPORT_STATES[run.state]}
        </Text>
        <Text variant="small" tone="muted">
          {dotted(SERVICES[run.service].name, run.fileName)}
        </Text>
      </View>
      <FieldError message={run.failure ?? undefined} />
      {isRunning(run) && (
        <>
          <ProgressBar label={IMPORT_STATES[run.state]} share={run.progress} />
          <Text tone="muted">You can leave. It goes on without you.</Text>
        </>
      )}
    </View>
  );
}

export function ImportScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useImport(id);
  const run = query.data;
  if (!run)
    return (
      <Screen title="Import">
        <Awaiting query={query} shape="row" count={1} />
      </Screen>
    );
  const summary = (run.state === 'ready' || run.state === 'done') && run.summary;
  return (
    <Screen title="Import">
      <Scroller>
        <Status run={run} />
        {summary && <RecordTotals summary={summary} />}
        {summary && <WorkTotals run={run} summary={summary} />}
        <ImportActions run={run} />
      </Scroller>
    </Screen>
  );
}
