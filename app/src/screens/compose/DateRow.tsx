import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { today } from '@/components/dates';
import { DatePicker } from '@/device/DatePicker';
import { Chip } from '@/ui/Chip';
import { FieldError } from '@/ui/FieldError';
import { IconButton } from '@/ui/IconButton';
import { XIcon } from '@/ui/icons';
import { layout } from '@/ui/layout';
import { Text } from '@/ui/Text';
import { useColors } from '@/ui/theme';
import { radius, space } from '@/ui/tokens';

interface Props {
  label: string;
  day: string | null;
  error?: string;
  onChange: (day: string | null) => void;
}

export function DateRow({ label, day, error, onChange }: Props): ReactNode {
  const { ink, raised } = useColors();
  return (
    <View style={styles.row}>
      <View style={layout.wrap}>
        <Text style={layout.grow}>{label}</Text>
        {day === null ? (
          <Chip label="Add date" onPress={() => onChange(today())} />
        ) : (
          <View style={styles.date}>
            <DatePicker
              label={label}
              day={day}
              latest={today()}
              onChange={onChange}
              style={{
                color: ink,
                backgroundColor: raised,
                fontSize: 16,
                borderRadius: radius.control,
                padding: space.m,
              }}
            />
            <IconButton
              label="Remove the date"
              glyph={XIcon}
              size={18}
              tone="muted"
              onPress={() => onChange(null)}
            />
          </View>
        )}
      </View>
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: space.l, paddingVertical: 6 },
  date: { flexDirection: 'row', alignItems: 'center', marginRight: -space.m },
});
