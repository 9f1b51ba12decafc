import { textDirection } from '@aside/contract/markdown';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton, ModelMark, RADIUS, SPACE, Text, useTheme } from '../ui';
import type { FollowUp } from './follow-up';

const PICTURE = 36;

interface FollowUpChipProps {
  followUp: FollowUp;
  onRemove: () => void;
}

export function FollowUpChip({ followUp, onRemove }: FollowUpChipProps): ReactElement {
  const { colors } = useTheme();
  const { model, modelLabel, summary, thumbnailUrl } = followUp;
  return (
    <View style={[styles.chip, { backgroundColor: colors.accentFill }]}>
      {thumbnailUrl ? (
        <Image
          source={thumbnailUrl}
          cachePolicy="none"
          accessibilityLabel="The attached image"
          style={styles.picture}
        />
      ) : (
        <ModelMark model={model} size={PICTURE} />
      )}
      <View style={styles.words}>
        <Text variant="noteStrong" color="accent" numberOfLines={1}>
          {thumbnailUrl ? 'Following up on this image' : `Following up on ${modelLabel}`}
        </Text>
        <Text variant="note" numberOfLines={2} style={{ writingDirection: textDirection(summary) }}>
          {summary}
        </Text>
      </View>
      <IconButton icon="close" label="Remove follow-up" small onPress={onRemove} />
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: SPACE.md,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.surface,
  },
  picture: { width: PICTURE, height: PICTURE, borderRadius: SPACE.sm },
  words: { flex: 1, paddingStart: SPACE.md },
});
