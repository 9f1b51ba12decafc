import { NO_RECALL_MESSAGE, type Store } from '@aside/contract';
import { useState, type ReactElement } from 'react';
import { useAttempt } from '../cards/use-attempt';
import { chargingStore } from '../pro/standing';
import { manageSubscription } from '../pro/stores';
import { Banner, ConfirmSheet, Group, Row, showNotice } from '../ui';
import { useUser } from '../user';

function SubscriptionWarning({ store }: { store: Store }): ReactElement {
  if (store === 'apple') {
    return (
      <Banner
        tone="warning"
        title="Cancel your subscription first"
        detail="Only you can cancel it with Apple. Until you do, Apple keeps billing you, even after the account is deleted."
        action={{ label: 'Manage', onPress: () => manageSubscription(store) }}
      />
    );
  }
  return (
    <Banner
      tone="warning"
      title="Your subscription will be cancelled"
      detail="It stops renewing, on your other devices too."
    />
  );
}

export function DeleteAccount(): ReactElement {
  const store = useUser(state => state.me && chargingStore(state.me));
  const [isAsking, setAsking] = useState(false);
  const { busy, error, run } = useAttempt();

  function ask(): void {
    setAsking(true);
    // The subscription may have been changed in the store since it was last read.
    void useUser.getState().refresh();
  }

  async function confirm(): Promise<void> {
    await useUser.getState().deleteAccount();
    setAsking(false);
    showNotice('Account deleted');
    if (store === 'apple') manageSubscription(store);
  }

  return (
    <>
      <Group>
        <Row icon="trash" title="Delete account" color="danger" trailing={null} onPress={ask} />
      </Group>
      <ConfirmSheet
        visible={isAsking}
        title="Delete your account?"
        message={`Your history, images and usage data are erased for good, and every card you sent stops working. ${NO_RECALL_MESSAGE}`}
        confirmLabel="Delete everything"
        destructive
        busy={busy}
        onConfirm={() => run(confirm)}
        onClose={() => setAsking(false)}
      >
        {store && <SubscriptionWarning store={store} />}
        {error && (
          <Banner tone="danger" icon="warning" title="Deleting did not finish" detail={error} />
        )}
      </ConfirmSheet>
    </>
  );
}
