import type { ReactNode } from 'react';
import { Toaster } from '@/device/toast';
import type { ToasterProps } from '@/device/toast-options';
import { useColors } from './theme';
import { radius, space, TARGET, TYPE } from './tokens';

const ABOVE_TAB_BAR = 72;

export function Toasts({ position }: Pick<ToasterProps, 'position'>): ReactNode {
  const colors = useColors();
  const message = { color: colors.background, fontSize: TYPE.body.fontSize };
  return (
    <Toaster
      position={position}
      offset={position === 'bottom-center' ? ABOVE_TAB_BAR : space.l}
      visibleToasts={2}
      look={{
        box: {
          minHeight: TARGET + 2 * space.xs,
          paddingBlock: space.xs,
          borderRadius: radius.control,
          backgroundColor: colors.ink,
        },
        message,
        action: {
          ...message,
          fontWeight: '600',
          minHeight: TARGET,
          padding: space.m,
          textDecorationLine: 'underline',
        },
      }}
    />
  );
}
