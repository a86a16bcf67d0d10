import type { Import } from '@taste-archive/contract';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { formatDay } from '@/components/dates';
import { IMPORT_STATES, SERVICES } from '@/components/import-words';
import { dotted } from '@/components/words';
import { usePages } from '@/data/queries';
import { uploadImport } from '@/data/writes/imports';
import { pickDocument } from '@/device/pick-document';
import { Button } from '@/ui/Button';
import { FieldError } from '@/ui/FieldError';
import { UploadIcon } from '@/ui/icons';
import { layout } from '@/ui/layout';
import { PagedList, type RowKind } from '@/ui/PagedList';
import { Row } from '@/ui/Row';
import { Screen } from '@/ui/Screen';
import { SectionTitle } from '@/ui/SectionTitle';
import { Text } from '@/ui/Text';

const ROWS: RowKind<Import> = {
  shape: 'round',
  keyOf: ({ id }) => id,
  render: ({ id, service, state, fileName, createdAt }) => (
    <Row
      label={dotted(SERVICES[service].name, IMPORT_STATES[state])}
      detail={dotted(fileName, formatDay(createdAt))}
      href={`/imports/${id}`}
    />
  ),
};

function FileChooser(): ReactNode {
  const [uploading, setUploading] = useState(false);
  const [refusal, setRefusal] = useState<string>();

  async function choose(): Promise<void> {
    const file = await pickDocument();
    if (!file) return;
    setUploading(true);
    const outcome = await uploadImport(file);
    setUploading(false);
    setRefusal(outcome.ok ? undefined : outcome.fields?.file);
    if (outcome.ok) router.push(`/imports/${outcome.reply.id}`);
  }

  return (
    <View style={layout.head}>
      <Text variant="prose">
        Bring your diary, ratings, reviews and lists with you. You see a preview before anything
        changes, and you can undo it afterwards.
      </Text>
      <Button
        label="Choose a file"
        icon={UploadIcon}
        busy={uploading}
        needsNetwork
        onPress={() => void choose()}
      />
      <FieldError message={refusal} />
    </View>
  );
}

const Directions = (): ReactNode => (
  <View style={layout.stack}>
    <SectionTitle>Where to find your export</SectionTitle>
    {Object.values(SERVICES).map(({ name, where }) => (
      <View key={name} style={layout.gutter}>
        <Text bold>{name}</Text>
        <Text tone="muted">{where}</Text>
      </View>
    ))}
  </View>
);

export function ImportsScreen(): ReactNode {
  return (
    <Screen title="Import your history">
      <PagedList
        query={usePages('GET /imports', {})}
        rows={ROWS}
        header={<FileChooser />}
        empty={<Directions />}
        footer={<Directions />}
      />
    </Screen>
  );
}
