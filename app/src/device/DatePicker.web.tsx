import type { ReactNode } from 'react';
import type { DatePickerProps } from './DatePicker';

export function DatePicker({ label, day, latest, onChange, style }: DatePickerProps): ReactNode {
  return (
    <input
      type="date"
      aria-label={label}
      value={day}
      max={latest}
      onChange={(event) => onChange(event.target.value)}
      style={{ ...style, border: 0, height: 44, boxSizing: 'border-box', fontFamily: 'system-ui' }}
    />
  );
}
