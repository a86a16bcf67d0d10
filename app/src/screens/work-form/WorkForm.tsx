import { NewWork, ReleaseYear, type Work } from '@taste-archive/contract';
import type { ReactNode } from 'react';
import { Controller, type Control } from 'react-hook-form';
import { View } from 'react-native';
import { z } from 'zod';
import { useDraftForm } from '@/components/forms/draft-form';
import { FormScreen } from '@/components/forms/FormScreen';
import { TYPE_LABELS } from '@/components/words';
import type { Outcome } from '@/data/write';
import type { WorkFields } from '@/data/writes/works';
import { ChipChoice } from '@/ui/ChipChoice';
import { optionsOf } from '@/ui/choice';
import { FieldError } from '@/ui/FieldError';
import { FormText } from '@/ui/forms/FormText';
import { layout } from '@/ui/layout';
import { Scroller } from '@/ui/Scroller';

const TypedWork = NewWork.extend({
  year: z
    .string()
    .transform((typed) => Number(typed.trim() || NaN))
    .pipe(ReleaseYear),
});

export type WorkFormControl = Control<
  z.input<typeof TypedWork>,
  unknown,
  z.output<typeof TypedWork>
>;

interface Props {
  title: string;
  verb: string;
  draftKey: string;
  initial: z.input<typeof TypedWork>;
  send: (fields: WorkFields) => Outcome<Work>;
  onSent: (work: Work) => void;
  children?: (control: WorkFormControl) => ReactNode;
}

export function WorkForm({ title, verb, children, ...options }: Props): ReactNode {
  const form = useDraftForm({ ...options, schema: TypedWork });
  return (
    <FormScreen title={title} verb={verb} form={form}>
      <Scroller>
        <View style={[layout.gutter, layout.stack]}>
          <Controller
            control={form.control}
            name="type"
            render={({ field, fieldState }) => (
              <View>
                <ChipChoice
                  label="Type"
                  options={optionsOf(TYPE_LABELS)}
                  value={field.value}
                  onChange={field.onChange}
                />
                <FieldError message={fieldState.error?.message} />
              </View>
            )}
          />
          <FormText form={form} name="title" label="Title" />
          <FormText
            form={form}
            name="year"
            label="Year"
            hint="When it first came out"
            keyboardType="numbers-and-punctuation"
          />
          <FormText
            form={form}
            name="creator"
            label="Creator"
            hint="Its director, performer or author, if you know"
            autoCapitalize="words"
          />
        </View>
        {children?.(form.control)}
      </Scroller>
    </FormScreen>
  );
}
