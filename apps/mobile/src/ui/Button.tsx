import type { Palette } from '@aside/contract';
import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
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

function useLook(variant: Variant): { ground: StyleProp<ViewStyle>; ink: keyof Palette } {
  const { colors } = useTheme();
  const { ground, ink } = VARIANTS[variant];
  return { ground: ground && { backgroundColor: colors[ground] }, ink };
}

export function Button({
  variant = 'filled',
  icon,
  busy,
  small,
  style,
  onPress,
  ...props
}: ButtonProps): ReactElement {
  const { ground, ink } = useLook(variant);
  return (
    <Touchable
      {...props}
      aria-busy={busy}
      onPress={busy ? undefined : onPress}
      style={[styles.button, small ? styles.small : styles.regular, ground, style]}
    >
      {busy && <Spinner label="Working" color={ink} />}
      {!busy && icon && <Icon name={icon} size={small ? 18 : 20} color={ink} />}
      <Text variant={small ? 'noteStrong' : 'label'} color={ink} style={styles.label}>
        {props.label}
      </Text>
    </Touchable>
  );
}

/** A round button whose label is only spoken. */
export function IconButton({
  variant = 'quiet',
  icon,
  busy,
  small,
  style,
  onPress,
  ...props
}: ButtonProps & { icon: IconName }): ReactElement {
  const { ground, ink } = useLook(variant);
  return (
    <Touchable
      {...props}
      aria-busy={busy}
      onPress={busy ? undefined : onPress}
      style={[styles.round, ground, style]}
    >
      {busy ? (
        <Spinner label="Working" color={ink} />
      ) : (
        <Icon name={icon} size={small ? 18 : 24} color={ink} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', borderRadius: SPACE.xl },
  regular: { minHeight: 48, gap: SPACE.sm, paddingHorizontal: SPACE.lg, paddingVertical: SPACE.sm },
  small: { gap: 6, paddingHorizontal: SPACE.md, paddingVertical: SPACE.xs },
  label: { flexShrink: 1, textAlign: 'center' },
  round: { width: TARGET, height: TARGET, borderRadius: TARGET / 2, alignItems: 'center' },
});
