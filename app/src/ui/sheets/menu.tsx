import { router } from 'expo-router';
import { Icon } from '../Icon';
import { CheckIcon } from '../icons';
import { Row, type RowProps } from '../Row';
import { closeSheet, openSheet } from './sheet';

export interface MenuItem extends RowProps {
  /** Makes it one of a set of choices. */
  checked?: boolean;
}

export function openMenu(title: string, items: (MenuItem | false)[]): void {
  openSheet(
    title,
    items
      .filter((item) => item !== false)
      .map(({ checked, href, onPress, ...row }) => (
        <Row
          key={row.label}
          {...row}
          {...(checked !== undefined && { role: 'radio', 'aria-checked': checked })}
          trailing={checked && <Icon glyph={CheckIcon} />}
          onPress={() => {
            closeSheet();
            if (href) router.push(href);
            onPress?.();
          }}
        />
      )),
  );
}
