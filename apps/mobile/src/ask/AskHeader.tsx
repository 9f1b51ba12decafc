import { APP_NAME } from '@aside/contract';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { QuotaBadge } from '../pro';
import { DemoLabel, Icon, IconButton, SPACE, TARGET, Text, useTheme } from '../ui';
import { useModels } from '../user';
import { isComposing } from './state';
import { dispatch, useAsk } from './use-ask';

export function AskHeader(): ReactElement {
  const { colors, isLargeText } = useTheme();
  const isDemo = useModels(state => state.demo);
  // Generating and Result label the answer itself.
  const isCompose = useAsk(isComposing);
  const isAnswered = useAsk(({ job, answer }) => !job && answer !== null);
  return (
    <View style={[styles.header, { borderColor: isCompose ? 'transparent' : colors.border }]}>
      <View style={styles.brand}>
        <Icon name="aside" color="accent" />
        {!isLargeText && <Text variant="heading">{APP_NAME}</Text>}
      </View>
      <View style={styles.status}>
        {isDemo && isCompose && <DemoLabel />}
        <QuotaBadge />
      </View>
      {isAnswered && (
        <IconButton
          icon="plus"
          label="New question"
          variant="plain"
          onPress={() => dispatch({ type: 'cleared' })}
          style={styles.restart}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    minHeight: TARGET,
    paddingHorizontal: SPACE.lg,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
  brand: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  status: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: SPACE.sm,
    rowGap: SPACE.xs,
    paddingVertical: SPACE.xs,
  },
  restart: { marginEnd: -SPACE.sm },
});
