import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Action } from './Banner';
import { Button } from './Button';
import { Icon } from './Icon';
import type { IconName } from './icons';
import { Text } from './Text';
import { SPACE, TONES, useTheme, type Tone } from './theme';

interface StateMessageProps {
  icon: IconName;
  title: string;
  detail?: string;
  tone?: Tone;
  action?: Action;
}

/** An empty or failed screen, centred in the room that it is given. */
export function StateMessage({
  icon,
  title,
  detail,
  tone = 'accent',
  action,
}: StateMessageProps): ReactElement {
  const { colors } = useTheme();
  const { ground, ink } = TONES[tone];
  return (
    <View style={styles.state}>
      <View style={[styles.badge, { backgroundColor: colors[ground] }]}>
        <Icon name={icon} size={28} color={ink} />
      </View>
      <View role={tone === 'danger' ? 'alert' : undefined} aria-live="polite" style={styles.words}>
        <Text variant="heading" style={styles.centred}>
          {title}
        </Text>
        {detail && (
          <Text color="muted" style={styles.centred}>
            {detail}
          </Text>
        )}
      </View>
      {action && <Button variant="tinted" {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.lg,
    padding: SPACE.xl,
  },
  badge: { padding: 14, borderRadius: 28 },
  words: { gap: SPACE.xs, maxWidth: '100%' },
  centred: { textAlign: 'center' },
});
