import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Chip } from './Chip';
import type { Choice } from './choice';
import { layout } from './layout';

export function ChipChoice<Value>({ label, options, value, onChange }: Choice<Value>): ReactNode {
  return (
    <View role="radiogroup" aria-label={label} style={layout.wrap}>
      {options.map((option) => (
        <Chip
          key={option.label}
          role="radio"
          label={option.label}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}
