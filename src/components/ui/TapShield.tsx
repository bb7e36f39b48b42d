import { useEffect, type ReactElement, type SyntheticEvent } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { size } from '@/theme';

import { presses } from './presses';

const DOUBLE_TAP_MS = 400;

/** Neither takes the focus from a text field: a phone's scroll view would for an unclaimed touch, a browser always. */
const SWALLOW = {
  onStartShouldSetResponder: () => true,
  onMouseDown: (event: SyntheticEvent) => event.preventDefault(),
};

/** Briefly covers the spot just pressed, so that a second tap can't land on whatever has appeared there. */
export function TapShield(): ReactElement | null {
  const spot = useStore(presses, ({ shielded }) => shielded);
  // Timed from the drawing and not from the press, since a slow phone shows the next screen late.
  useEffect(() => {
    if (!spot) return;
    const timer = setTimeout(() => presses.setState({ shielded: null }), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [spot]);
  return (
    spot && (
      <View
        testID="tap-shield"
        collapsable={false}
        style={[styles.shield, { left: spot.x - size.tapShield / 2, top: spot.y - size.tapShield / 2 }]}
        {...SWALLOW}
      />
    )
  );
}

const styles = StyleSheet.create({
  shield: { position: 'absolute', width: size.tapShield, height: size.tapShield },
});
