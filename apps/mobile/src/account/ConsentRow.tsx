import { useState, type ReactElement } from 'react';
import { useAttempt } from '../cards/use-attempt';
import { withdrawConsent } from '../consent/consent';
import { Banner, ConfirmSheet, Row, showNotice } from '../ui';
import { useUser } from '../user';

export function ConsentRow(): ReactElement {
  const isGiven = useUser(state => state.me?.aiConsent);
  const attempt = useAttempt();
  const [isAsking, setAsking] = useState(false);

  async function withdraw(): Promise<void> {
    await withdrawConsent();
    setAsking(false);
    showNotice('Consent withdrawn');
  }

  const standing = isGiven
    ? { value: 'Given', detail: 'Tap to withdraw it.', onPress: () => setAsking(true) }
    : { value: 'Not given', detail: 'You’ll be asked before your next question.' };

  return (
    <>
      <Row icon="shield" title="AI consent" {...(isGiven !== undefined && standing)} />
      <ConfirmSheet
        visible={isAsking}
        title="Withdraw consent?"
        message="Nothing more goes to the AI providers until you agree again. Your history stays."
        confirmLabel="Withdraw consent"
        destructive
        busy={attempt.busy}
        onConfirm={() => attempt.run(withdraw)}
        onClose={() => setAsking(false)}
      >
        {attempt.error && (
          <Banner tone="danger" icon="warning" title="Not withdrawn" detail={attempt.error} />
        )}
      </ConfirmSheet>
    </>
  );
}
