import { useEffect, useRef, type ReactElement } from 'react';
import { FlatList, StyleSheet, type FlatListProps } from 'react-native';

import { size, space } from '@/theme';

type Props<Item> = Pick<
  FlatListProps<Item>,
  'data' | 'renderItem' | 'ListHeaderComponent' | 'ListEmptyComponent'
> & {
  /** The list returns to its top when this changes. */
  resetKey?: unknown;
};

// Keyed by position, a row that now shows another item is updated and not rebuilt.
const byPosition = (_: unknown, index: number) => String(index);

/** A list that draws only the rows near the screen, however many there are. */
export function LongList<Item>({ resetKey, ...list }: Props<Item>): ReactElement {
  const ref = useRef<FlatList<Item>>(null);
  useEffect(() => ref.current?.scrollToOffset({ offset: 0, animated: false }), [resetKey]);
  return (
    <FlatList
      ref={ref}
      keyExtractor={byPosition}
      initialNumToRender={8}
      maxToRenderPerBatch={8}
      windowSize={3}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      {...list}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.lg, paddingBottom: size.fab + space.xxl },
});
