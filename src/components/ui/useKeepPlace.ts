import type { RefObject } from 'react';
import type { FlatList, FlatListProps } from 'react-native';

/** On a phone, a list under another screen keeps its place by itself. */
export const useKeepPlace: <Item>(
  list: RefObject<FlatList<Item> | null>,
) => Partial<FlatListProps<Item>> = () => ({});
