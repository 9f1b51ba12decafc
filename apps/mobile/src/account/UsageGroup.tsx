import type { Me } from '@aside/contract';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useNow } from '../pro/use-now';
import { formatMoment, formatWait, Group, Row, SPACE, useTheme } from '../ui';

/** The row above it says the same in words. */
function Meter({ share }: { share: number }): ReactElement {
  const { colors } = useTheme();
  const backgroundColor = share < 1 ? colors.accent : colors.warning;
  return (
    <View aria-hidden style={[styles.track, { backgroundColor: colors.fill }]}>
      <View style={[styles.level, { width: `${share * 100}%`, backgroundColor }]} />
    </View>
  );
}

export function UsageGroup({ quota }: Pick<Me, 'quota'>): ReactElement {
  const now = useNow();
  const { used, limit, resetAt } = quota;
  // Someone whose Pro ended today may have used more than the limit.
  const shown = Math.min(used, limit ?? used);
  return (
    <Group title="Usage">
      <View>
        <Row
          title="Requests today"
          value={limit === null ? `${used}, no limit` : `${shown} of ${limit}`}
        />
        {limit !== null && <Meter share={shown / limit} />}
      </View>
      {resetAt ? (
        <Row
          title="Resets"
          value={formatMoment(resetAt, now)}
          detail={`In ${formatWait(resetAt, now)}`}
        />
      ) : (
        <Row title="Resets" value="24 h after you next ask" />
      )}
    </Group>
  );
}

const styles = StyleSheet.create({
  track: {
    height: 6,
    marginHorizontal: SPACE.lg,
    marginBottom: SPACE.lg,
    borderRadius: 3,
    overflow: 'hidden',
  },
  level: { flex: 1, borderRadius: 3 },
});
