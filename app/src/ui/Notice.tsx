import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, type ButtonProps } from './Button';
import { Text } from './Text';
import { space } from './tokens';

interface Props {
  title: string;
  detail?: string;
  action?: ButtonProps | false;
  otherAction?: ButtonProps;
}

/** Stands where content would be, and says what to do next. */
export function Notice({ title, detail, action, otherAction }: Props): ReactNode {
  return (
    <View style={styles.notice}>
      <Text variant="heading" centred style={styles.words}>
        {title}
      </Text>
      {detail ? (
        <Text tone="muted" centred style={styles.words}>
          {detail}
        </Text>
      ) : null}
      {action && <Button {...action} style={styles.action} />}
      {otherAction && <Button kind="quiet" {...otherAction} />}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    alignItems: 'center',
    gap: space.s,
    paddingHorizontal: space.xl,
    paddingVertical: space.xxl,
  },
  words: { maxWidth: '100%' },
  action: { marginTop: space.s, maxWidth: '100%' },
});
