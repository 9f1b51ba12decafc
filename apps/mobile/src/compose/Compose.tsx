import { isImageModel, requestKind, SLOTS } from '@aside/contract';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View, type TextInput } from 'react-native';
import { hasPicture } from '../ask/draft';
import { Obstacles } from '../ask/Obstacles';
import { edit, submit, useAsk, useModel } from '../ask/use-ask';
import type { Drawer } from '../ask/use-drawer';
import { CaptionField } from '../captions';
import { FollowUpChip } from '../cards';
import { LocationNote, LocationToggle } from '../location';
import { AttachPhotoButton, PhotoPreview } from '../photos';
import { Banner, Capsule, SPACE } from '../ui';
import { ModelPicker } from './ModelPicker';
import { PromptField } from './PromptField';
import { Welcome } from './Welcome';

export function Compose({ drawer }: { drawer: Drawer }): ReactElement {
  const { isCompact, expand } = drawer;
  const draft = useAsk(state => state.draft);
  const model = useModel();
  const makesImages = isImageModel(model.id);
  const kind = requestKind(model.id, hasPicture(draft));
  const [isPicking, setPicking] = useState(false);
  const [wantsKeyboard, setWantsKeyboard] = useState(false);
  const field = useRef<TextInput>(null);
  const scroller = useRef<ScrollView>(null);

  // The field exists only once the host has finished expanding.
  useEffect(() => {
    if (!wantsKeyboard || isCompact) return;
    field.current?.focus();
    setWantsKeyboard(false);
  }, [wantsKeyboard, isCompact]);

  function type(): void {
    expand();
    setWantsKeyboard(true);
  }

  function pickModel(): void {
    expand();
    field.current?.blur();
    setPicking(true);
  }

  /** When there is too little room, what matters most is what sits nearest the field. */
  function showEnd(): void {
    scroller.current?.scrollToEnd({ animated: false });
  }

  return (
    <>
      <ScrollView
        ref={scroller}
        onLayout={showEnd}
        onContentSizeChange={showEnd}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <Welcome
          model={model}
          kind={kind}
          isEmpty={draft.prompt === '' && !draft.followUp}
          isCompact={isCompact}
          onStart={prompt => {
            edit({ prompt });
            type();
          }}
        />
        {draft.followUp && (
          <FollowUpChip followUp={draft.followUp} onRemove={() => edit({ followUp: null })} />
        )}
        {draft.photo && <PhotoPreview photo={draft.photo} onRemove={() => edit({ photo: null })} />}
        {makesImages && !isCompact && (
          <CaptionField value={draft.caption} onChange={caption => edit({ caption })} />
        )}
        {!makesImages && <LocationNote />}
        {!model.available && (
          <Banner
            tone="warning"
            icon="warning"
            title={`${model.label} is unavailable.`}
            action={{ label: 'Choose another', onPress: pickModel }}
          />
        )}
        <Obstacles />
      </ScrollView>

      <View style={styles.composer}>
        <View style={styles.tools}>
          <Capsule
            text={kind === 'image_edit' ? `${model.label} · edit` : model.label}
            label={`Model: ${model.label}`}
            dot={SLOTS[model.id].color}
            trailingIcon="chevronDown"
            onPress={pickModel}
          />
          <View style={styles.spacer} />
          {!makesImages && <LocationToggle />}
          <AttachPhotoButton onPicked={photo => edit({ photo })} />
        </View>
        <PromptField
          ref={field}
          kind={kind}
          isCompact={isCompact}
          onWantsKeyboard={type}
          onSubmit={() => {
            expand();
            field.current?.blur();
            submit();
          }}
        />
      </View>

      <ModelPicker
        visible={isPicking}
        chosen={model.id}
        hasPicture={hasPicture(draft)}
        onChoose={chosen => {
          edit({ model: chosen });
          setPicking(false);
        }}
        onClose={() => setPicking(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACE.sm, paddingHorizontal: SPACE.lg, paddingTop: SPACE.xs },
  composer: { gap: SPACE.xs, padding: SPACE.lg, paddingTop: SPACE.xs, paddingBottom: SPACE.md },
  tools: { flexDirection: 'row', alignItems: 'center' },
  spacer: { flex: 1 },
});
