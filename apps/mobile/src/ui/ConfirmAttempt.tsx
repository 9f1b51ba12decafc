import type { ComponentProps, ReactElement } from 'react';
import { Banner } from './Banner';
import { ConfirmSheet } from './ConfirmSheet';
import { showNotice } from './notices';
import { useAttempt } from './use-attempt';

interface ConfirmAttemptProps extends Omit<ComponentProps<typeof ConfirmSheet>, 'onConfirm'> {
  work: () => Promise<void>;
  doneNotice: string;
  failedTitle: string;
}

/** Asks before something that cannot be undone, and stays open with the reason if it fails. */
export function ConfirmAttempt({
  work,
  doneNotice,
  failedTitle,
  children,
  ...sheet
}: ConfirmAttemptProps): ReactElement {
  const { busy, error, run } = useAttempt();

  async function confirm(): Promise<void> {
    await work();
    sheet.onClose();
    showNotice(doneNotice);
  }

  return (
    <ConfirmSheet {...sheet} destructive busy={busy} onConfirm={() => run(confirm)}>
      {children}
      {error && <Banner tone="danger" icon="warning" title={failedTitle} detail={error} />}
    </ConfirmSheet>
  );
}
