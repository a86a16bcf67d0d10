import {
  editLimit,
  LIMITS,
  NewList,
  NO_TITLE_MESSAGE,
  nullableText,
  requiredText,
  type List,
} from '@taste-archive/contract';
import type { ReactNode } from 'react';
import { Controller } from 'react-hook-form';
import { View } from 'react-native';
import { useDraftForm, type DraftControls } from '@/components/forms/draft-form';
import type { Outcome } from '@/data/write';
import type { ListFields as Fields } from '@/data/writes/lists';
import type { Form } from '@/ui/forms/form';
import { FormText } from '@/ui/forms/FormText';
import { layout } from '@/ui/layout';
import { SwitchRow } from '@/ui/SwitchRow';

type ListForm = Form<Fields> & DraftControls;

interface Options {
  list?: List;
  send: (fields: Fields, id: string) => Outcome<List>;
  onSent: (list: List) => void;
}

export function useListForm({ list, ...sending }: Options): ListForm {
  const { id = 'new', title = '', criterion = null, visibility = 'public' } = list ?? {};
  return useDraftForm({
    ...sending,
    draftKey: `list/${id}`,
    schema: NewList.omit({ id: true }).extend({
      title: requiredText(editLimit(LIMITS.listTitle, title), NO_TITLE_MESSAGE),
      criterion: nullableText(editLimit(LIMITS.listCriterion, criterion)).optional(),
    }),
    initial: { title, criterion: criterion ?? '', visibility },
  });
}

export function ListFields({ form }: { form: ListForm }): ReactNode {
  return (
    <View>
      <View style={layout.head}>
        <FormText form={form} name="title" label="Title" />
        <FormText
          form={form}
          name="criterion"
          label="Criterion"
          placeholder="What do these works share?"
          multiline
        />
      </View>
      <Controller
        control={form.control}
        name="visibility"
        render={({ field }) => (
          <SwitchRow
            label="Private"
            detail="Only you can see it"
            value={field.value === 'private'}
            onChange={(on) => field.onChange(on ? 'private' : 'public')}
          />
        )}
      />
    </View>
  );
}
