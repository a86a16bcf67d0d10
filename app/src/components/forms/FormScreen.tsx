import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/ui/Button';
import { layout } from '@/ui/layout';
import { Screen } from '@/ui/Screen';
import { confirm } from '@/ui/sheets/confirm';
import { Tappable } from '@/ui/Tappable';
import { Text } from '@/ui/Text';
import { space } from '@/ui/tokens';
import type { DraftControls } from './draft-form';

interface Props {
  title: string;
  verb: string;
  form: DraftControls;
  children: ReactNode;
}

/** Its button is in the top bar, where the keyboard never covers it. */
export function FormScreen({ title, verb, form, children }: Props): ReactNode {
  const askToDiscard = (): void =>
    confirm({
      title: 'Discard this draft?',
      detail: 'What you have not sent will be lost.',
      verb: 'Discard',
      onConfirm: form.discard,
    });
  const actions = (
    <View style={[layout.row, styles.actions]}>
      {form.hasDraft && (
        <Tappable onPress={askToDiscard} style={layout.shrink}>
          <Text variant="small" tone="muted">
            Draft saved · Discard
          </Text>
        </Tappable>
      )}
      <Button label={verb} needsNetwork onPress={form.submit} />
    </View>
  );
  return (
    <Screen kind="form" title={title} untitled={form.hasDraft} actions={actions}>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({ actions: { flexShrink: 1, paddingRight: space.m } });
