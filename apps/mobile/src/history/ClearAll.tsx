import { NO_RECALL_MESSAGE } from '@aside/contract';
import { useState, type ReactElement } from 'react';
import { useAttempt } from '../cards/use-attempt';
import { Banner, Button, ConfirmSheet, showNotice } from '../ui';
import { clearHistory } from './use-history';

export function ClearAll({ hasItems }: { hasItems: boolean }): ReactElement {
  const attempt = useAttempt();
  const [isAsking, setAsking] = useState(false);

  async function clear(): Promise<void> {
    await clearHistory();
    setAsking(false);
    showNotice('History cleared');
  }

  return (
    <>
      {hasItems && (
        <Button variant="plain" small label="Clear all" onPress={() => setAsking(true)} />
      )}
      <ConfirmSheet
        visible={isAsking}
        title="Clear all history?"
        message={`Every request is deleted for good, and the cards you sent will stop working. ${NO_RECALL_MESSAGE}`}
        confirmLabel="Clear history"
        destructive
        busy={attempt.busy}
        onConfirm={() => attempt.run(clear)}
        onClose={() => setAsking(false)}
      >
        {attempt.error && (
          <Banner tone="danger" icon="warning" title="Not cleared" detail={attempt.error} />
        )}
      </ConfirmSheet>
    </>
  );
}
