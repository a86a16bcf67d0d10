import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import type { ReactNode } from 'react';
import { Platform, Text } from 'react-native';

export interface DatePickerProps {
  label: string;
  /** As YYYY-MM-DD, like `latest`. */
  day: string;
  latest: string;
  onChange: (day: string) => void;
  style: {
    color: string;
    backgroundColor: string;
    fontSize: number;
    borderRadius: number;
    padding: number;
  };
}

export function DatePicker({ label, day, latest, onChange, style }: DatePickerProps): ReactNode {
  const picker = {
    value: dayjs(day).toDate(),
    maximumDate: dayjs(latest).endOf('day').toDate(),
    onValueChange: (_: unknown, date: Date) => onChange(dayjs(date).format('YYYY-MM-DD')),
  };
  if (Platform.OS === 'ios')
    return <DateTimePicker {...picker} aria-label={label} display="compact" />;
  return (
    <Text
      role="button"
      accessibilityHint={label}
      style={style}
      onPress={() => DateTimePickerAndroid.open(picker)}
    >
      {dayjs(day).format('D MMM YYYY')}
    </Text>
  );
}
