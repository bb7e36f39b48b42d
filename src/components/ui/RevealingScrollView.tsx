import { useRef, type ReactElement } from 'react';
import { ScrollView, View, type ScrollViewProps } from 'react-native';

import { RevealContext, useRevealer } from './reveal';
import { useFocusedFieldInView } from './useFocusedFieldInView';

const EVERY_FRAME_MS = 16;

/** Brings a new message, and the field that has the keyboard, into view. */
export function RevealingScrollView({
  children,
  contentContainerStyle,
  ...props
}: ScrollViewProps): ReactElement {
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const revealer = useRevealer(scroller, content);
  const followField = useFocusedFieldInView(scroller, content);
  return (
    <ScrollView
      {...props}
      {...followField}
      ref={scroller}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={EVERY_FRAME_MS}
      onScroll={(event) => [followField, revealer].forEach(({ onScroll }) => onScroll?.(event))}
      onLayout={(event) => [followField, revealer].forEach(({ onLayout }) => onLayout?.(event))}
    >
      <View ref={content} collapsable={false} style={contentContainerStyle}>
        <RevealContext value={revealer.reveal}>{children}</RevealContext>
      </View>
    </ScrollView>
  );
}
