import type { GestureResponderEvent } from 'react-native';
import { createStore } from 'zustand';

import { size } from '@/theme';

interface Presses {
  /** How many have been accepted. */
  count: number;
  /** Where the last one landed, for as long as another there would be a double tap. */
  shielded: { x: number; y: number } | null;
}

export const presses = createStore<Presses>(() => ({ count: 0, shielded: null }));

/**
 * Records a press and raises the TapShield over it. False for the second half of a double tap, which gets this far
 * when a slow phone has not drawn the shield yet.
 */
export function acceptPress(event?: GestureResponderEvent): boolean {
  const { count, shielded } = presses.getState();
  // A screen reader, a key or the Back button gives no position, or (0, 0) in a browser.
  const { pageX: x = 0, pageY: y = 0 } = event?.nativeEvent ?? {};
  const isTouch = x !== 0 || y !== 0;
  if (isTouch && shielded && Math.hypot(x - shielded.x, y - shielded.y) < size.tapShield / 2) return false;
  presses.setState({ count: count + 1, shielded: isTouch ? { x, y } : shielded });
  return true;
}
