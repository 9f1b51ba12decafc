import type { Palette } from '@aside/contract';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from './Icon';
import type { IconName } from './icons';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { SPACE, TARGET, TONES, useTheme } from './theme';
import { Touchable, type TouchableProps } from './Touchable';

type Variant = 'filled' | 'tinted' | 'neutral' | 'danger' | 'plain' | 'quiet';

const VARIANTS: Record<Variant, { ground?: keyof Palette; ink: keyof Palette }> = {
  filled: { ground: 'accent', ink: 'onAccent' },
  tinted: TONES.accent,
  neutral: TONES.neutral,
  danger: TONES.danger,
  plain: { ink: 'accent' },
  quiet: { ink: 'muted' },
};

interface ButtonProps extends Omit<TouchableProps, 'children'> {
  /** A screen has one `filled` button: its main action. */
  variant?: Variant;
  icon?: IconName;
  /** Shows a spinner, and takes no press. */
  busy?: boolean;
  small?: boolean;
}

interface FrameProps extends ButtonProps {
  iconSize: number;
  showsLabel?: boolean;
}

function Frame({
  variant = 'filled',
  icon,
  iconSize,
  showsLabel,
  busy,
  small,
  style,
  onPress,
  ...props
}: FrameProps): ReactElement {
  const { colors } = useTheme();
  const { ground, ink } = VARIANTS[variant];
  return (
    <Touchable
      {...props}
      aria-busy={busy}
      onPress={busy ? undefined : onPress}
      style={[ground && { backgroundColor: colors[ground] }, style]}
    >
      {busy && <Spinner label="Working" color={ink} />}
      {!busy && icon && <Icon name={icon} size={iconSize} color={ink} />}
      {showsLabel && (
        <Text variant={small ? 'noteStrong' : 'label'} color={ink} style={styles.label}>
          {props.label}
        </Text>
      )}
    </Touchable>
  );
}

export function Button({ style, ...props }: ButtonProps): ReactElement {
  const shape = [styles.button, props.small ? styles.small : styles.regular];
  return <Frame {...props} showsLabel iconSize={props.small ? 18 : 20} style={[shape, style]} />;
}

/** A round button whose label is only spoken. */
export function IconButton({ style, ...props }: ButtonProps & { icon: IconName }): ReactElement {
  const { isLargeText } = useTheme();
  const iconSize = props.small && !isLargeText ? 18 : 24;
  return <Frame variant="quiet" {...props} iconSize={iconSize} style={[styles.round, style]} />;
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', borderRadius: SPACE.xl },
  regular: { minHeight: 48, gap: SPACE.sm, paddingHorizontal: SPACE.lg, paddingVertical: SPACE.sm },
  small: { gap: 6, paddingHorizontal: SPACE.md, paddingVertical: SPACE.xs },
  label: { flexShrink: 1, textAlign: 'center' },
  round: { width: TARGET, height: TARGET, borderRadius: TARGET / 2, alignItems: 'center' },
});
