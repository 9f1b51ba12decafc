import { useEffect, type ReactElement } from 'react';
import { LimitNotice, useIsAtLimit } from '../pro';
import { Banner, useAnnouncement } from '../ui';
import { OfflineBanner } from '../user';
import { dispatch, submit, useAsk, useCanSubmit } from './use-ask';

/** Why the last try failed, and whatever is in the way of the next. */
export function Obstacles(): ReactElement {
  const problem = useAsk(state => state.problem);
  const canSubmit = useCanSubmit();
  const isLimit = problem?.kind === 'limit';
  useAnnouncement(problem?.title);

  // The notice says more, and goes by itself on an upgrade. The refusal is shown only when there
  // is no notice, as when requests still running hold the last units.
  const isSuperseded = useIsAtLimit() && isLimit;
  useEffect(() => {
    if (isSuperseded) dispatch({ type: 'problemDismissed' });
  }, [isSuperseded]);

  const label = problem?.kind === 'followUpGone' ? 'Ask anyway' : 'Retry';
  return (
    <>
      <OfflineBanner />
      <LimitNotice />
      {problem && !isSuperseded && (
        <Banner
          tone={isLimit ? 'warning' : 'danger'}
          icon="warning"
          title={problem.title}
          detail={problem.detail}
          action={canSubmit ? { label, onPress: submit } : undefined}
        />
      )}
    </>
  );
}
