import { SLOTS, type ModelId } from '@aside/contract';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from './Icon';
import type { IconName } from './icons';
import { ON_COLOR } from './theme';

/** Each slot's character, as the provider behind a slot is the operator's to change. */
const CHARACTERS: Record<ModelId, IconName> = {
  text_a: 'document',
  text_b: 'bubble',
  text_c: 'sparkle',
  text_d: 'globe',
  text_e: 'bolt',
  image_a: 'photo',
  image_b: 'wand',
};

export function ModelMark({ model, size = 32 }: { model: ModelId; size?: number }): ReactElement {
  const shape = { width: size, height: size, borderRadius: size * 0.32 };
  return (
    <View style={[styles.mark, shape, { backgroundColor: SLOTS[model].color }]}>
      <Icon name={CHARACTERS[model]} size={Math.round(size * 0.62)} tint={ON_COLOR} />
    </View>
  );
}

const styles = StyleSheet.create({
  mark: { alignItems: 'center', justifyContent: 'center' },
});
