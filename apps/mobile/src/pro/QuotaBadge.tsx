import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Capsule, useTheme } from '../ui';
import { useUser } from '../user';

const FEW_LEFT = 5;

export function QuotaBadge(): ReactElement | null {
  const { colors } = useTheme();
  const remaining = useUser(state => state.me?.quota.remaining);
  if (remaining === undefined) return null;
  const isLow = remaining !== null && remaining <= FEW_LEFT;
  return (
    <View aria-live="polite">
      {remaining === null ? (
        <Capsule text="Pro" tone="accent" icon="infinity" />
      ) : (
        <Capsule
          text={`${remaining} left today`}
          tone={isLow ? 'warning' : 'neutral'}
          dot={isLow ? colors.warning : colors.accent}
        />
      )}
    </View>
  );
}
