import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
// Its successor needs Reanimated, which nothing else here does.
import Swipeable from 'react-native-gesture-handler/Swipeable';
import { Icon, SPACE, Text, Touchable, useTheme } from '../ui';

interface SwipeToDeleteProps {
  onDelete: () => void;
  /** In a browser the end of a drag is also a click, which a swiped row must ignore. */
  children: (isSwiped: boolean) => ReactNode;
}

/** A swipe uncovers Delete and a tap confirms it, as a deleted request cannot be brought back. */
export function SwipeToDelete({ onDelete, children }: SwipeToDeleteProps): ReactElement {
  const { colors } = useTheme();
  const [isSwiped, setSwiped] = useState(false);
  const action = (
    <Touchable
      label="Delete"
      aria-hidden={!isSwiped}
      tabIndex={isSwiped ? 0 : -1}
      onPress={onDelete}
      style={[styles.action, { backgroundColor: colors.danger }]}
    >
      <Icon name="trash" size={22} color="background" />
      <Text variant="noteStrong" color="background">
        Delete
      </Text>
    </Touchable>
  );
  return (
    <Swipeable
      overshootRight={false}
      renderRightActions={() => action}
      onSwipeableOpenStartDrag={() => setSwiped(true)}
      onSwipeableClose={() => setSwiped(false)}
    >
      {children(isSwiped)}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  action: { alignItems: 'center', gap: 2, paddingHorizontal: SPACE.xl },
});
