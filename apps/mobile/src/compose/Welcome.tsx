import { isImageModel, type RequestKind } from '@aside/contract';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ShownModel } from '../ask/draft';
import { Capsule, ModelMark, SPACE, Text } from '../ui';
import { STARTERS } from './starters';

const VERBS: Record<RequestKind, string> = {
  text: 'Ask',
  vision: 'Ask',
  image: 'Create with',
  image_edit: 'Edit with',
};

interface WelcomeProps {
  model: ShownModel;
  kind: RequestKind;
  /** Starters are offered only while there is nothing for them to replace. */
  isEmpty: boolean;
  isCompact: boolean;
  onStart: (prompt: string) => void;
}

/** Fills the room above the field: who will answer, and some ways to begin. */
export function Welcome({ model, kind, isEmpty, isCompact, onStart }: WelcomeProps): ReactElement {
  return (
    <View style={styles.welcome}>
      {!isCompact && <ModelMark model={model.id} size={56} />}
      <View style={styles.words}>
        <Text role="heading" variant={isCompact ? 'heading' : 'title'} style={styles.centred}>
          {VERBS[kind]} {model.label}
        </Text>
        {!isCompact && (
          <Text color="muted" style={styles.centred}>
            {isImageModel(model.id) ? 'Make a picture' : 'Get an answer with sources'}, then send it
            to the chat.
          </Text>
        )}
      </View>
      {isEmpty && (
        <View style={styles.starters}>
          {STARTERS[kind].map(({ icon, title, prompt }) => (
            <Capsule
              key={title}
              tone="accent"
              icon={icon}
              text={title}
              onPress={() => onStart(prompt)}
            />
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  welcome: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACE.sm },
  words: { gap: SPACE.xs, maxWidth: '100%' },
  centred: { textAlign: 'center' },
  starters: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: 6 },
});
