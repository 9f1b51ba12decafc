import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { useTheme } from './theme';

/** The phone's shimmer needs a native mask, so a browser pulses instead. */
export function SkeletonBars({ bars }: { bars: ViewStyle[] }): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.pulse}>
      {bars.map((bar, index) => (
        <View key={index} style={[bar, { backgroundColor: colors.fill }]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  pulse: {
    animationKeyframes: { '50%': { opacity: 0.45 } },
    animationDuration: '1.4s',
    animationIterationCount: 'infinite',
  } as ViewStyle,
});
