import { useDeferredValue, useEffect, useMemo, useRef, type ReactElement } from 'react';
import { FlatList, StyleSheet, type FlatListProps } from 'react-native';

import { size, space } from '@/theme';

import { KEEP_PLACE } from './keepPlace';

type Props<Item> = Pick<FlatListProps<Item>, 'renderItem' | 'ListHeaderComponent' | 'ListEmptyComponent'> & {
  data: readonly Item[];
  /** The list returns to its top when this changes. */
  resetKey?: unknown;
  /** How many rows fill the screen. */
  firstScreen?: number;
};

// Keyed by position, a row that now shows another item is updated and not rebuilt.
const byPosition = (_: unknown, index: number) => String(index);

/** A list that draws only the rows near the screen, however many there are. */
export function VirtualList<Item>({ data, resetKey, firstScreen = 8, ...list }: Props<Item>): ReactElement {
  const ref = useRef<FlatList<Item>>(null);
  useEffect(() => ref.current?.scrollToOffset({ offset: 0, animated: false }), [resetKey]);
  // A key press waits only for the rows on screen. Those below catch up once the typing allows.
  const settled = useDeferredValue(useMemo(() => ({ data, resetKey }), [data, resetKey]));
  const shown =
    settled.resetKey === resetKey
      ? data
      : data.slice(0, firstScreen).concat(settled.data.slice(firstScreen, data.length));
  return (
    <FlatList
      ref={ref}
      data={shown}
      keyExtractor={byPosition}
      {...KEEP_PLACE}
      initialNumToRender={firstScreen}
      maxToRenderPerBatch={firstScreen}
      windowSize={3}
      // Android's default detaches rows by their last position, and can leave reused ones blank.
      removeClippedSubviews={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      {...list}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.lg, paddingBottom: size.fab + space.xxl },
});
