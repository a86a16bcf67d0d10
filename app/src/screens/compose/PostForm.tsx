import {
  CalendarDate,
  editLimit,
  EMPTY_POST_MESSAGE,
  FUTURE_DATE_MESSAGE,
  hasVerdict,
  LIMITS,
  nullableText,
  PostEdit,
  type Post,
  type Work,
} from '@taste-archive/contract';
import type { ReactNode } from 'react';
import { Controller } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Cover } from '@/components/cover/Cover';
import { today } from '@/components/dates';
import { useDraftForm } from '@/components/forms/draft-form';
import { FormScreen } from '@/components/forms/FormScreen';
import { StarSlider } from '@/components/stars/StarSlider';
import { CONSUMED_ON, describeWork } from '@/components/words';
import type { Outcome } from '@/data/write';
import type { PostFields } from '@/data/writes/posts';
import { Divider } from '@/ui/Divider';
import { FormText } from '@/ui/forms/FormText';
import { layout } from '@/ui/layout';
import { Scroller } from '@/ui/Scroller';
import { SwitchRow } from '@/ui/SwitchRow';
import { Text } from '@/ui/Text';
import { DateRow } from './DateRow';

interface Props {
  title: string;
  verb: string;
  work: Work;
  post?: Post;
  draftKey: string;
  send: (fields: PostFields, id: string) => Outcome<Post>;
  onSent: (post: Post) => void;
}

const BLANK: PostFields = {
  rating: null,
  body: null,
  consumedOn: null,
  spoiler: false,
  visibility: 'public',
};

const schemaFor = (storedBody: string | null) =>
  PostEdit.required()
    .extend({
      body: nullableText(editLimit(LIMITS.postBody, storedBody)),
      consumedOn: CalendarDate.refine((day) => day <= today(), FUTURE_DATE_MESSAGE).nullable(),
    })
    .refine(hasVerdict, { path: ['body'], error: EMPTY_POST_MESSAGE });

export function PostForm({ title, verb, work, post, ...sending }: Props): ReactNode {
  const { rating, body, consumedOn, spoiler, visibility } = post ?? BLANK;
  const form = useDraftForm({
    ...sending,
    schema: schemaFor(body),
    initial: { rating, body: body ?? '', consumedOn, spoiler, visibility },
  });
  const { control } = form;
  return (
    <FormScreen title={title} verb={verb} form={form}>
      <Scroller>
        <View style={[layout.row, layout.section]}>
          <Cover work={work} width={70} />
          <View style={layout.fill}>
            <Text variant="title" level={2} numberOfLines={3}>
              {work.title}
            </Text>
            <Text variant="small" tone="muted" numberOfLines={2}>
              {describeWork(work)}
            </Text>
          </View>
        </View>
        <Controller
          control={control}
          name="rating"
          rules={{ deps: 'body' }}
          render={({ field }) => <StarSlider value={field.value} onChange={field.onChange} />}
        />
        <Divider />
        <View style={layout.section}>
          <FormText
            form={form}
            name="body"
            label="Your words"
            placeholder="One sentence is enough."
            unlabelled
            bare
            multiline
            style={styles.words}
          />
        </View>
        <Divider />
        <Controller
          control={control}
          name="consumedOn"
          render={({ field, fieldState }) => (
            <DateRow
              label={CONSUMED_ON[work.type]}
              day={field.value}
              error={fieldState.error?.message}
              onChange={field.onChange}
            />
          )}
        />
        <Divider />
        <Controller
          control={control}
          name="spoiler"
          render={({ field }) => (
            <SwitchRow label="Contains spoilers" value={field.value} onChange={field.onChange} />
          )}
        />
        <Divider />
        <Controller
          control={control}
          name="visibility"
          render={({ field }) => (
            <SwitchRow
              label="Only me"
              value={field.value === 'private'}
              onChange={(on) => field.onChange(on ? 'private' : 'public')}
            />
          )}
        />
        <Divider />
      </Scroller>
    </FormScreen>
  );
}

const styles = StyleSheet.create({ words: { minHeight: 200 } });
