import type { ReactNode } from 'react';
import { Text } from './Text';

export function FieldError({
  id,
  message,
}: {
  id?: string;
  message: string | undefined;
}): ReactNode {
  if (!message) return null;
  return (
    <Text id={id} role="alert" variant="small" tone="accent">
      {message}
    </Text>
  );
}
