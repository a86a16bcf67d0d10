import type { Import } from '@taste-archive/contract';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { isRunning } from '@/data/use-import';
import { applyImport, discardImport, publishImport, undoImport } from '@/data/writes/imports';
import { Button } from '@/ui/Button';
import { layout } from '@/ui/layout';
import { leaveIfDone } from '@/ui/navigation';
import { confirm } from '@/ui/sheets/confirm';
import { SwitchRow } from '@/ui/SwitchRow';
import { Text } from '@/ui/Text';

const PUBLIC_MEANS =
  'They show on your profile and on work pages, but never in feeds. What was private at its source stays private.';

const Discard = ({ id, label }: { id: string; label: string }): ReactNode => (
  <Button
    label={label}
    kind="quiet"
    needsNetwork
    onPress={() => discardImport(id).then(leaveIfDone)}
  />
);

function BeforeApplying({ id }: { id: string }): ReactNode {
  const [onlyMe, setOnlyMe] = useState(true);
  return (
    <>
      <SwitchRow
        label="Only me"
        detail={onlyMe ? 'You can publish the whole import later' : PUBLIC_MEANS}
        value={onlyMe}
        onChange={setOnlyMe}
      />
      <View style={[layout.section, layout.stack]}>
        <Button
          label="Import"
          needsNetwork
          onPress={() => applyImport(id, onlyMe ? 'private' : 'public')}
        />
        <Discard id={id} label="Discard" />
      </View>
    </>
  );
}

function AfterApplying({ run: { id, visibility } }: { run: Import }): ReactNode {
  const askToPublish = (): void =>
    confirm({
      title: 'Publish these records?',
      detail: PUBLIC_MEANS,
      verb: 'Publish',
      onConfirm: () => publishImport(id),
    });
  const askToUndo = (): void =>
    confirm({
      title: 'Undo this import?',
      detail:
        'Its posts, lists and archive entries are removed, except those that you have edited since.',
      verb: 'Undo import',
      onConfirm: () => undoImport(id),
    });
  return (
    <View style={[layout.section, layout.stack]}>
      <Text tone="muted">
        {visibility === 'private'
          ? 'Only you can see these records.'
          : `These records are public. ${PUBLIC_MEANS}`}
      </Text>
      <Button label="See your profile" href="/profile" />
      {visibility === 'private' && (
        <Button label="Publish this import" kind="quiet" needsNetwork onPress={askToPublish} />
      )}
      <Button label="Undo import" kind="quiet" needsNetwork onPress={askToUndo} />
    </View>
  );
}

export function ImportActions({ run }: { run: Import }): ReactNode {
  if (isRunning(run)) return null;
  if (run.state === 'ready') return <BeforeApplying id={run.id} />;
  if (run.state === 'done') return <AfterApplying run={run} />;
  return (
    <View style={[layout.section, layout.stack]}>
      <Text tone="muted">
        {run.state === 'undone'
          ? 'Its records are gone, except any that you had edited.'
          : 'Nothing was changed.'}
      </Text>
      <Discard id={run.id} label="Remove from your imports" />
    </View>
  );
}
