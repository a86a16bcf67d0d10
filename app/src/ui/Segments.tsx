import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Choice } from './choice';
import { Tappable } from './Tappable';
import { Text } from './Text';
import { themedStyles } from './theme';
import { space, TARGET } from './tokens';

export function Segments<Value>({
  label,
  options,
  value,
  onChange,
  trailing,
}: Choice<Value> & { trailing?: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.bar}>
      <View role="tablist" aria-label={label} style={styles.tabs}>
        {options.map((option) => {
          const selected = option.value === value;
          return (
            <Tappable
              key={option.label}
              role="tab"
              aria-selected={selected}
              onPress={() => onChange(option.value)}
              style={styles.tab}
            >
              <View style={[styles.underline, selected && styles.selected]}>
                <Text tone={selected ? 'ink' : 'muted'} bold={selected}>
                  {option.label}
                </Text>
              </View>
            </Tappable>
          );
        })}
      </View>
      {trailing}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    paddingHorizontal: space.xs,
    borderBottomWidth: 1,
    borderColor: colors.line,
  },
  tabs: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', marginBottom: -1 },
  tab: { paddingHorizontal: space.m },
  underline: {
    minHeight: TARGET,
    justifyContent: 'center',
    borderBottomWidth: 2,
    borderColor: 'transparent',
  },
  selected: { borderColor: colors.ink },
}));
