import { NewComment } from '@taste-archive/contract';
import { useImperativeHandle, type ReactNode, type Ref } from 'react';
import { View } from 'react-native';
import { useDraftForm } from '@/components/forms/draft-form';
import { addComment } from '@/data/writes/conversation';
import { Button } from '@/ui/Button';
import { FormText } from '@/ui/forms/FormText';
import { layout } from '@/ui/layout';
import { themedStyles } from '@/ui/theme';
import { space, TARGET } from '@/ui/tokens';

export interface CommentBoxHandle {
  focus: () => void;
}

const Words = NewComment.pick({ body: true });

export function CommentBox({
  postId,
  onSent,
  ref,
}: {
  postId: string;
  onSent: () => void;
  ref: Ref<CommentBoxHandle>;
}): ReactNode {
  const styles = useStyles();
  const form = useDraftForm({
    draftKey: `comment/${postId}`,
    schema: Words,
    initial: { body: '' },
    send: ({ body }, id) => addComment(postId, { id, body }),
    onSent(_, { body }): void {
      // What was typed while it was on its way stays.
      const typed = form.getValues('body').trimStart();
      form.reset({ body: typed.startsWith(body) ? typed.slice(body.length).trimStart() : typed });
      onSent();
    },
  });
  useImperativeHandle(ref, () => ({ focus: () => form.setFocus('body') }));
  return (
    <View style={styles.box}>
      <View style={layout.fill}>
        <FormText
          form={form}
          name="body"
          label="Comment"
          placeholder="Add a comment"
          unlabelled
          multiline
          style={form.hasDraft ? styles.writing : styles.idle}
        />
      </View>
      <Button label="Send" needsNetwork onPress={form.submit} />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: space.s,
    paddingHorizontal: space.l,
    paddingVertical: space.s,
    borderTopWidth: 1,
    borderColor: colors.line,
  },
  idle: { minHeight: TARGET, height: TARGET },
  writing: { maxHeight: 140 },
}));
