import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
// Its successor needs Reanimated, which nothing else here does.
import Swipeable from 'react-native-gesture-handler/Swipeable';
import { Icon, SPACE, Text, Touchable, useTheme } from '../ui';

interface SwipeToDeleteProps {
  onDelete: () => void;
  children: ReactNode;
}

/** A swipe uncovers Delete and a tap confirms it, as a deleted request cannot be brought back. */
export function SwipeToDelete({ onDelete, children }: SwipeToDeleteProps): ReactElement {
  const { colors } = useTheme();
  const [isOpen, setOpen] = useState(false);
  const action = (
    <Touchable
      label="Delete"
      aria-hidden={!isOpen}
      tabIndex={isOpen ? 0 : -1}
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
      onSwipeableWillOpen={() => setOpen(true)}
      onSwipeableWillClose={() => setOpen(false)}
    >
      {children}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  action: { alignItems: 'center', gap: 2, paddingHorizontal: SPACE.xl },
});
