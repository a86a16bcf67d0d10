import type { ReactNode } from 'react';
import { Chip } from './Chip';
import type { Choice } from './choice';
import { ChevronDownIcon } from './icons';
import { openMenu } from './sheets/menu';

/** A chip that shows its choice, and opens the others in a sheet. The first is the default. */
export function SheetChoice<Value>({ label, options, value, onChange }: Choice<Value>): ReactNode {
  const chosen = options.find((option) => option.value === value)?.label ?? label;
  const items = options.map((option) => ({
    label: option.label,
    checked: option.value === value,
    onPress: () => onChange(option.value),
  }));
  return (
    <Chip
      aria-label={`${label}: ${chosen}`}
      label={chosen}
      icon={ChevronDownIcon}
      selected={value !== options[0]?.value}
      onPress={() => openMenu(label, items)}
    />
  );
}
