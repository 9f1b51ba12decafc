import type { AskRequest, AskResponse } from '@aside/contract';
import { useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Obstacles } from '../ask/Obstacles';
import { dispatch, startFollowUp, submit, useAsk, useCanSubmit } from '../ask/use-ask';
import type { Drawer } from '../ask/use-drawer';
import { CaptionEditor, type CaptionEditorHandle } from '../captions';
import { followUpOf, ReportButton, SendBar } from '../cards';
import { UsedLocation } from '../location';
import { Button, IconButton, SPACE, useTheme } from '../ui';
import { CopyButton } from './CopyButton';
import { Exchange } from './Exchange';
import { ResponseView } from './ResponseView';

export interface ResultProps {
  request: AskRequest;
  response: AskResponse;
  drawer: Drawer;
}

function Actions({ response }: { response: AskResponse }): ReactElement {
  const canSubmit = useCanSubmit();
  // At large sizes their names would fill the screen, and leave no room for the answer.
  const Action = useTheme().isLargeText ? IconButton : Button;
  const look = { small: true, variant: 'neutral', style: styles.grows } as const;
  return (
    <View style={styles.actions}>
      <Action
        {...look}
        icon="regenerate"
        label="Regenerate"
        disabled={!canSubmit}
        onPress={submit}
      />
      <Action
        {...look}
        icon="edit"
        label="Edit prompt"
        onPress={() => dispatch({ type: 'promptReopened' })}
      />
      <CopyButton response={response} />
    </View>
  );
}

export function Result({ request, response, drawer }: ResultProps): ReactElement {
  const { caption, captionPosition } = useAsk(state => state.draft);
  const editor = useRef<CaptionEditorHandle>(null);

  return (
    <Exchange
      prompt={request.prompt}
      footer={
        <>
          <Obstacles />
          <Actions response={response} />
          <SendBar
            request={request}
            host={drawer.host}
            prepareImage={async () => editor.current?.upload()}
          />
        </>
      }
    >
      <ResponseView
        response={response}
        model={request.model}
        modelLabel={request.modelLabel}
        demo={request.demo}
        image={
          <CaptionEditor
            ref={editor}
            response={response}
            caption={caption}
            position={captionPosition}
            onChange={({ caption, position: captionPosition }) =>
              dispatch({ type: 'captioned', change: { caption, captionPosition } })
            }
          />
        }
      />
      <UsedLocation request={request} />
      <View style={styles.extras}>
        <Button
          small
          variant="plain"
          icon="followUp"
          label="Ask follow-up"
          onPress={() => startFollowUp(followUpOf(request))}
        />
        <ReportButton target={{ requestId: request.id }} />
      </View>
    </Exchange>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: SPACE.sm },
  grows: { flexGrow: 1, flexShrink: 1, paddingHorizontal: SPACE.sm },
  extras: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    marginHorizontal: -SPACE.md,
    marginVertical: -SPACE.xs,
  },
});
