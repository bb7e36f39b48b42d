import { useRef, type RefObject } from 'react';
import { Platform, TextInput, type ScrollView, type ScrollViewProps, type View } from 'react-native';

import { space } from '@/theme';

/**
 * Props that keep the foot of the focused field above the keyboard. Android and browsers do that themselves; iOS
 * does not for a multi-line field. Its `automaticallyAdjustKeyboardInsets` would add to the room that Page makes.
 */
export function useFocusedFieldInView(
  scroller: RefObject<ScrollView | null>,
  content: RefObject<View | null>,
): ScrollViewProps {
  const last = useRef({ offset: 0, viewHeight: 0, fieldHeight: 0 });

  function reveal({ onlyIfGrown = false } = {}): void {
    if (!content.current) return;
    TextInput.State.currentlyFocusedInput()?.measureLayout(content.current, (_x, top, _width, height) => {
      const { offset, viewHeight, fieldHeight } = last.current;
      last.current.fieldHeight = height;
      const y = top + height + space.lg - viewHeight;
      if (y > offset && (!onlyIfGrown || height > fieldHeight)) scroller.current?.scrollTo({ y });
    });
  }

  if (Platform.OS !== 'ios') return {};
  return {
    onScroll: ({ nativeEvent }) => (last.current.offset = nativeEvent.contentOffset.y),
    onLayout({ nativeEvent }) {
      last.current.viewHeight = nativeEvent.layout.height;
      reveal();
    },
    onFocus: () => reveal(),
    onContentSizeChange: () => reveal({ onlyIfGrown: true }),
  };
}
