import { useRef, type ReactElement } from 'react';
import { ScrollView, type ScrollViewProps } from 'react-native';

/** For content whose last part matters most: when room runs short, that part stays in view. */
export function EndScrollView(props: ScrollViewProps): ReactElement {
  const scroller = useRef<ScrollView>(null);
  const showEnd = (): void => scroller.current?.scrollToEnd({ animated: false });
  return (
    <ScrollView
      ref={scroller}
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      onLayout={showEnd}
      onContentSizeChange={showEnd}
      {...props}
    />
  );
}
