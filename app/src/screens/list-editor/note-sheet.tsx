import { editLimit, LIMITS, nullableText, type ListItem } from '@taste-archive/contract';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { z } from 'zod';
import { useDraftForm } from '@/components/forms/draft-form';
import { saveNote } from '@/data/writes/lists';
import { Button } from '@/ui/Button';
import { FormText } from '@/ui/forms/FormText';
import { layout } from '@/ui/layout';
import { closeSheet, openSheet } from '@/ui/sheets/sheet';

export const openNoteSheet = (listId: string, item: ListItem): void =>
  openSheet(item.work.title, <NoteForm listId={listId} item={item} />);

function NoteForm({ listId, item: { work, note } }: { listId: string; item: ListItem }): ReactNode {
  const form = useDraftForm({
    draftKey: `note/${listId}/${work.id}`,
    schema: z.object({ note: nullableText(editLimit(LIMITS.listNote, note)) }),
    initial: { note: note ?? '' },
    send: (values) => saveNote(listId, work.id, values.note),
    onSent: closeSheet,
  });
  return (
    <View style={[layout.gutter, layout.stack]}>
      <FormText
        form={form}
        name="note"
        label="Note"
        placeholder="Why is it in this list?"
        multiline
        autoFocus
      />
      <Button label="Save note" needsNetwork onPress={form.submit} />
    </View>
  );
}
