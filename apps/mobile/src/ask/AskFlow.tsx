import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { FollowUp } from '../cards';
import { Compose } from '../compose/Compose';
import { ConsentSheet } from '../consent/ConsentSheet';
import type { ChatHost } from '../device/chat-host/types';
import { environment } from '../device/environment';
import { switchOff } from '../location';
import { Generating } from '../result/Generating';
import { Result } from '../result/Result';
import { ResultSummary } from '../result/ResultSummary';
import { onReconnect } from '../user';
import { AskHeader } from './AskHeader';
import { dispatch, open, startFollowUp, submit, useAsk } from './use-ask';
import { useDrawer, type Drawer } from './use-drawer';

function useOpening(): void {
  useEffect(() => {
    switchOff();
    void open();
    const stops = [environment.onForeground(open), onReconnect(open)];
    return () => stops.forEach(stop => stop());
  }, []);
}

function Screen({ drawer }: { drawer: Drawer }): ReactElement | null {
  const { isOpen, job, answer } = useAsk();
  if (!isOpen) return null;
  if (job) return <Generating {...job} isCompact={drawer.isCompact} />;
  if (!answer?.response) return <Compose drawer={drawer} />;
  const Answer = drawer.isCompact ? ResultSummary : Result;
  return <Answer request={answer} response={answer.response} drawer={drawer} />;
}

interface AskFlowProps {
  host: ChatHost;
  initialFollowUp?: FollowUp;
}

/** From a question to a card in the message field. Its parent keeps it clear of the keyboard. */
export function AskFlow({ host, initialFollowUp }: AskFlowProps): ReactElement {
  const drawer = useDrawer(host);
  const isAskingConsent = useAsk(state => state.isAskingConsent);
  useOpening();
  useEffect(() => initialFollowUp && startFollowUp(initialFollowUp), [initialFollowUp]);

  return (
    <View style={styles.flow}>
      <AskHeader />
      <Screen drawer={drawer} />
      <ConsentSheet
        visible={isAskingConsent}
        onAgreed={() => useAsk.getState().isAskingConsent && submit()}
        onClose={() => dispatch({ type: 'consentClosed' })}
      />
    </View>
  );
}

const styles = StyleSheet.create({ flow: { flex: 1 } });
