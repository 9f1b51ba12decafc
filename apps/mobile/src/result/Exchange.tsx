import { textDirection } from '@aside/contract/markdown';
import { useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { RADIUS, SPACE, Text, textRunning, useTheme } from '../ui';

interface ExchangeProps {
  prompt?: string;
  /** Stays in view while the rest scrolls. */
  footer: ReactNode;
  children: ReactNode;
}

/** The layout that Generating and Result share, so that the words stay put when the answer ends. */
export function Exchange({ prompt, footer, children }: ExchangeProps): ReactElement {
  const { colors } = useTheme();
  const [isWhole, setWhole] = useState(false);
  return (
    <>
      <ScrollView
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        {prompt && (
          <View style={[styles.bubble, { backgroundColor: colors.accentFill }]}>
            <Text
              numberOfLines={isWhole ? undefined : 3}
              suppressHighlighting
              onPress={() => setWhole(!isWhole)}
              style={[styles.prompt, textRunning(textDirection(prompt))]}
            >
              {prompt.trim()}
            </Text>
          </View>
        )}
        {children}
      </ScrollView>
      {footer && <View style={[styles.footer, { borderColor: colors.border }]}>{footer}</View>}
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACE.md, padding: SPACE.lg, paddingTop: SPACE.sm },
  bubble: {
    alignSelf: 'flex-end',
    maxWidth: '85%',
    paddingHorizontal: 14,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.bubble,
  },
  prompt: { lineHeight: 22 },
  footer: {
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
});
