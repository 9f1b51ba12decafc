import { Children, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from './Icon';
import type { IconName } from './icons';
import { Text } from './Text';
import { RADIUS, SPACE, useTheme } from './theme';
import { Touchable, type TouchableProps } from './Touchable';

interface GroupProps {
  title?: string;
  footer?: string;
  children: ReactNode;
}

/** Rows on one surface, with a hairline between them. */
export function Group({ title, footer, children }: GroupProps): ReactElement {
  const { colors } = useTheme();
  const hairline = { borderColor: colors.border };
  return (
    <View style={styles.group}>
      {title && (
        <Text role="heading" variant="noteStrong" color="muted" style={styles.margin}>
          {title}
        </Text>
      )}
      <View style={[styles.surface, hairline, { backgroundColor: colors.surface }]}>
        {Children.toArray(children)
          .filter(isValidElement)
          .map((row, index) => (
            <View key={row.key} style={index > 0 && [styles.divided, hairline]}>
              {row}
            </View>
          ))}
      </View>
      {footer && (
        <Text variant="note" color="muted" style={styles.margin}>
          {footer}
        </Text>
      )}
    </View>
  );
}

interface RowProps extends Pick<TouchableProps, 'role' | 'aria-checked' | 'disabled'> {
  title: string;
  /** A second line. */
  detail?: string;
  /** Shown at the end of the row. */
  value?: string;
  /** What a screen reader calls it once it can be pressed. Its words, unless given. */
  label?: string;
  color?: 'text' | 'accent' | 'danger';
  icon?: IconName;
  leading?: ReactNode;
  /** A row that can be pressed ends in a chevron unless this is given. Null leaves it out. */
  trailing?: ReactNode;
  onPress?: () => void;
}

export function Row({
  title,
  detail,
  value,
  label = [title, value, detail].filter(Boolean).join(', '),
  color = 'text',
  icon,
  leading,
  onPress,
  trailing = onPress && <Icon name="chevronRight" size={18} color="muted" />,
  ...control
}: RowProps): ReactElement {
  const content = (
    <>
      {icon && <Icon name={icon} size={22} color={color === 'text' ? 'muted' : color} />}
      {leading}
      <View style={styles.words}>
        <View style={styles.firstLine}>
          <Text color={color} style={styles.line}>
            {title}
          </Text>
          {value && (
            <Text color="muted" style={styles.line}>
              {value}
            </Text>
          )}
        </View>
        {detail && (
          <Text variant="note" color="muted">
            {detail}
          </Text>
        )}
      </View>
      {trailing}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable {...control} label={label} onPress={onPress} style={styles.row}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  group: { gap: 6 },
  margin: { paddingHorizontal: SPACE.lg },
  surface: {
    borderRadius: RADIUS.surface,
    borderWidth: StyleSheet.hairlineWidth,
    overflow: 'hidden',
  },
  divided: { borderTopWidth: StyleSheet.hairlineWidth },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    minHeight: 48,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
  },
  words: { flex: 1 },
  firstLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACE.md,
  },
  line: { flexShrink: 1, lineHeight: 22 },
});
