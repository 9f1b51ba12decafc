import type { Me } from '@aside/contract';
import type { ReactElement } from 'react';
import { formatDate, formatWhen, Group, Icon, Row } from '../ui';
import { standingOf, type Standing } from './standing';
import { manageSubscription, STORE_NAMES } from './stores';
import { useCheckout } from './use-checkout';

function StandingRow({ standing }: { standing: Standing }): ReactElement {
  if (standing.type !== 'paymentProblem') {
    const title = standing.type === 'renews' ? 'Renews on' : 'Ends on';
    return <Row title={title} value={formatDate(standing.at)} />;
  }
  const detail = standing.proUntil
    ? `Update your payment method before ${formatWhen(standing.proUntil, Date.now())} to keep Pro.`
    : 'Pro is paused. Update your payment method and it returns by itself.';
  return <Row icon="warning" color="danger" title="Payment problem" detail={detail} />;
}

/** The plan, where its subscription stands, and the one thing to do about it. */
export function PlanGroup({ me, onUpgrade }: { me: Me; onUpgrade?: () => void }): ReactElement {
  const isPending = useCheckout(({ state }) => state.phase === 'pending');
  const standing = standingOf(me);
  const store = standing && me.subscription?.store;
  return (
    <Group footer={store ? `Billed through ${STORE_NAMES[store]}.` : undefined}>
      <Row title="Plan" value={me.plan === 'pro' ? 'Pro' : 'Free'} />
      {standing && <StandingRow standing={standing} />}
      {store && (
        <Row
          title="Manage subscription"
          color="accent"
          trailing={<Icon name="external" size={18} color="muted" />}
          onPress={() => manageSubscription(store)}
        />
      )}
      {me.plan === 'free' && onUpgrade && (
        <Row
          title="Upgrade to Pro"
          detail={isPending ? 'Your purchase is waiting for approval' : 'No daily limit'}
          color="accent"
          onPress={onUpgrade}
        />
      )}
    </Group>
  );
}
