import type { ReactElement, ReactNode } from 'react';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface ConfirmSheetProps {
  visible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  destructive?: boolean;
  busy?: boolean;
  onConfirm: () => void;
  onClose: () => void;
  /** Follows the message: a warning, or why the last try failed. */
  children?: ReactNode;
}

/** A question with two answers. `Alert` shows nothing in an extension or a browser. */
export function ConfirmSheet({
  message,
  confirmLabel,
  destructive,
  busy,
  onConfirm,
  onClose,
  children,
  ...sheet
}: ConfirmSheetProps): ReactElement {
  const variant = destructive ? 'danger' : 'filled';
  // It is too late to cancel, and closing would hide a failure.
  const close = (): void => void (busy || onClose());
  return (
    <Sheet
      {...sheet}
      onClose={close}
      footer={
        <>
          <Button label={confirmLabel} variant={variant} busy={busy} onPress={onConfirm} />
          <Button label="Cancel" variant="plain" disabled={busy} onPress={close} />
        </>
      }
    >
      <Text color="muted">{message}</Text>
      {children}
    </Sheet>
  );
}
