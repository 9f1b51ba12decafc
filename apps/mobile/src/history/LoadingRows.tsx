import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Skeleton, SPACE, useTheme } from '../ui';
import { PICTURE_SHAPE } from './HistoryRow';

export function LoadingRows({ label, count }: { label: string; count: number }): ReactElement {
  const { colors } = useTheme();
  return (
    <View accessible role="progressbar" aria-label={label}>
      {Array.from({ length: count }, (_, index) => (
        <View key={index} aria-hidden style={styles.row}>
          <View style={[PICTURE_SHAPE, { backgroundColor: colors.fill }]} />
          <View style={styles.lines}>
            <Skeleton label={label} lines={2} />
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACE.md, padding: SPACE.lg, paddingVertical: SPACE.md },
  lines: { flex: 1, paddingTop: SPACE.xs },
});
