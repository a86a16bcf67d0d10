import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button, type ButtonProps } from './Button';
import { Icon } from './Icon';
import type { Glyph } from './icons';
import { Text } from './Text';
import { themedStyles } from './theme';
import { radius, space } from './tokens';

interface Props {
  icon?: Glyph;
  title: string;
  detail?: string;
  action?: ButtonProps | false;
  otherAction?: ButtonProps;
}

/** Stands where content would be, and says what to do next. */
export function Notice({ icon, title, detail, action, otherAction }: Props): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.notice}>
      {icon && (
        <View style={styles.disc}>
          <Icon glyph={icon} size={24} tone="muted" />
        </View>
      )}
      <Text variant="heading" centred style={styles.words}>
        {title}
      </Text>
      {detail ? (
        <Text tone="muted" centred style={styles.words}>
          {detail}
        </Text>
      ) : null}
      <View style={styles.actions}>
        {action && <Button {...action} />}
        {otherAction && <Button kind="quiet" {...otherAction} />}
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  notice: {
    alignItems: 'center',
    gap: space.s,
    paddingHorizontal: space.xl,
    paddingVertical: space.xxl,
  },
  disc: {
    marginTop: -space.s,
    marginBottom: space.xs,
    padding: space.l,
    borderRadius: radius.round,
    backgroundColor: colors.raised,
  },
  words: { maxWidth: '100%' },
  actions: { gap: space.s, marginTop: space.s, maxWidth: '100%' },
}));
