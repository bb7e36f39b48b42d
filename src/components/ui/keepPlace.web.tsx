import type { ReactElement } from 'react';
import { ScrollView, View, type CellRendererProps, type ScrollViewProps } from 'react-native';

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

function renderScrollComponent({
  onLayout,
  onScroll,
  onContentSizeChange,
  ...props
}: ScrollViewProps): ReactElement<ScrollViewProps> {
  return (
    <ScrollView
      {...props}
      onLayout={(event) => event.nativeEvent.layout.height > 0 && onLayout?.(event)}
      onScroll={(event) => event.nativeEvent.layoutMeasurement.height > 0 && onScroll?.(event)}
      onContentSizeChange={(width, height) => height > 0 && onContentSizeChange?.(width, height)}
    />
  );
}

/** A browser hides a covered screen, and then gives every size and offset as zero. These keep that from the list. */
export const KEEP_PLACE = { CellRendererComponent: Cell, renderScrollComponent };
