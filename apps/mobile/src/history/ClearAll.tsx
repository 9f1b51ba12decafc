import { NO_RECALL_MESSAGE } from '@aside/contract';
import { useState, type ReactElement } from 'react';
import { Button, ConfirmAttempt } from '../ui';
import { clearHistory } from './use-history';

export function ClearAll({ hasItems }: { hasItems: boolean }): ReactElement {
  const [isAsking, setAsking] = useState(false);

  return (
    <>
      {hasItems && (
        <Button variant="plain" small label="Clear all" onPress={() => setAsking(true)} />
      )}
      <ConfirmAttempt
        visible={isAsking}
        title="Clear all history?"
        message={`Every request is deleted for good, and the cards you sent will stop working. ${NO_RECALL_MESSAGE}`}
        confirmLabel="Clear history"
        work={clearHistory}
        doneNotice="History cleared"
        failedTitle="Not cleared"
        onClose={() => setAsking(false)}
      />
    </>
  );
}
