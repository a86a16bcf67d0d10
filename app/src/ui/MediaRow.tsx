import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from './layout';
import { Tappable, type Action, type TappableProps } from './Tappable';
import { Text } from './Text';
import { space } from './tokens';

export interface MediaRowOptions extends Action, Pick<TappableProps, 'role' | 'aria-checked'> {
  detail?: string;
  /** Stands beside the row, so it can be a control of its own. */
  trailing?: ReactNode;
  children?: ReactNode;
}

interface Props extends MediaRowOptions {
  picture?: ReactNode;
  title: string;
  titleVariant?: 'heading' | 'label';
}

/** A picture, a title and a line of detail. */
export function MediaRow({
  picture,
  title,
  titleVariant = 'heading',
  detail,
  trailing,
  children,
  ...action
}: Props): ReactNode {
  const Body = (action.href ?? action.onPress) ? Tappable : View;
  return (
    <View style={[layout.row, layout.gutter]}>
      <Body {...action} style={[layout.row, styles.body]}>
        {picture}
        <View style={styles.words}>
          <Text variant={titleVariant} numberOfLines={2}>
            {title}
          </Text>
          {detail ? (
            <Text variant="small" tone="muted" numberOfLines={2}>
              {detail}
            </Text>
          ) : null}
          {children}
        </View>
      </Body>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1, paddingVertical: space.s },
  words: { flex: 1, gap: 2 },
});
