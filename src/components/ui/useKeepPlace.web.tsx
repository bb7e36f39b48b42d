// A browser hides a screen that another covers. Its list then reads every size and its offset as zero.
import type { ReactElement, RefObject } from 'react';
import { View, type CellRendererProps, type FlatList, type FlatListProps } from 'react-native';

function Cell({
  onLayout,
  style,
  children,
}: Pick<CellRendererProps<unknown>, 'onLayout' | 'style' | 'children'>): ReactElement {
  return (
    <View style={style} onLayout={(event) => event.nativeEvent.layout.height > 0 && onLayout?.(event)}>
      {children}
    </View>
  );
}

export function useKeepPlace<Item>(list: RefObject<FlatList<Item> | null>): Partial<FlatListProps<Item>> {
  return {
    CellRendererComponent: Cell,
    // The browser puts the offset back without saying so.
    onLayout({ nativeEvent }) {
      const node: HTMLElement | undefined = list.current?.getScrollableNode();
      if (nativeEvent.layout.height > 0 && node?.scrollTop) node.dispatchEvent(new Event('scroll'));
    },
  };
}
