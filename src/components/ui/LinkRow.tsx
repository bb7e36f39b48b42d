import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { palette, radius, space } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';

interface Props {
  onPress(): void;
  icon?: IconName;
  /** For a dialog, whose ground is the row's own. */
  isOutlined?: boolean;
  children: ReactNode;
}

/** A line within a card that opens something. */
export function LinkRow({ onPress, icon = 'chevron-right', isOutlined, children }: Props): ReactElement {
  return (
    <Tappable onPress={onPress} style={[styles.row, isOutlined && styles.outline]}>
      <View style={styles.content}>{children}</View>
      <Icon name={icon} color={palette.action} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.field,
    backgroundColor: palette.page,
  },
  outline: { borderWidth: 1, borderColor: palette.border },
  content: { flex: 1 },
});
