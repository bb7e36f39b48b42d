import { createContext, useContext, useEffect, useMemo, useRef, type RefObject } from 'react';
import type { ScrollView, ScrollViewProps, View } from 'react-native';

import { space } from '@/theme';

/** A footer or a keyboard that comes with the message changes the room for it within this time. */
const SETTLING_MS = 600;

/** Scrolls the nearest page or dialog until that view shows. */
export const RevealContext = createContext<(view: View) => void>(() => {});

/** A ref for a view that must come into sight whenever `news` changes to something. */
export function useRevealed(news: unknown): RefObject<View | null> {
  const reveal = useContext(RevealContext);
  const view = useRef<View>(null);
  useEffect(() => {
    if (news && view.current) reveal(view.current);
  }, [news, reveal]);
  return view;
}

export interface Revealer extends Required<Pick<ScrollViewProps, 'onScroll' | 'onLayout'>> {
  reveal(view: View): void;
}

/** For a scroll view. Of the views that ask together, the first is shown. */
export function useRevealer(
  scroller: RefObject<ScrollView | null>,
  content: RefObject<View | null>,
): Revealer {
  const state = useRef({ offset: 0, room: 0, isTaken: false, askedAt: -Infinity, view: null as View | null });
  return useMemo(() => {
    function scroll(): void {
      if (!content.current) return;
      state.current.view?.measureLayout(content.current, (_x, top, _width, height) => {
        const { offset, room } = state.current;
        const y = Math.min(Math.max(offset, top + height + space.md - room), top - space.sm);
        if (room > 0 && height > 0 && y !== offset)
          scroller.current?.scrollTo({ y: Math.max(0, y), animated: false });
      });
    }
    return {
      reveal(view) {
        if (state.current.isTaken) return;
        Object.assign(state.current, { view, isTaken: true, askedAt: performance.now() });
        queueMicrotask(() => (state.current.isTaken = false));
        scroll();
      },
      onScroll: ({ nativeEvent }) => void (state.current.offset = nativeEvent.contentOffset.y),
      onLayout({ nativeEvent }) {
        state.current.room = nativeEvent.layout.height;
        if (performance.now() - state.current.askedAt < SETTLING_MS) scroll();
      },
    };
  }, [scroller, content]);
}
