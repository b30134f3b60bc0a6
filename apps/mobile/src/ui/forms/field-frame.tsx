import type { PropsWithChildren, ReactNode } from 'react';
import { Column, Text } from '../display';

export function FieldError({ message }: { message: string | undefined }): ReactNode {
  if (!message) return null;
  return (
    <Text variant="label" weight="regular" color="error" role="alert" aria-live="polite">
      {message}
    </Text>
  );
}

/** A field's label above it and its error below. */
export function FieldFrame({
  label,
  errorMessage,
  children,
}: PropsWithChildren<{ label?: string; errorMessage?: string }>): ReactNode {
  return (
    <Column gap="sm">
      {label !== undefined && (
        <Text variant="label" color="textSecondary">
          {label}
        </Text>
      )}
      {children}
      <FieldError message={errorMessage} />
    </Column>
  );
}
