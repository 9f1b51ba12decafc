import type { ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';
import SkeletonPlaceholder from 'react-native-skeleton-placeholder';
import { useTheme } from './theme';

export function SkeletonBars({ bars }: { bars: ViewStyle[] }): ReactElement {
  const { colors } = useTheme();
  return (
    <SkeletonPlaceholder backgroundColor={colors.fill} highlightColor={colors.border}>
      <View>
        {bars.map((bar, index) => (
          <View key={index} style={bar} />
        ))}
      </View>
    </SkeletonPlaceholder>
  );
}
