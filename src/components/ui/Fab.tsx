import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { FAB } from 'react-native-paper';

import { palette, radius, size, space } from '@/theme';

import { Icon, type IconName } from './Icon';
import { acceptPress } from './presses';

interface Props {
  icon: IconName;
  label: string;
  onPress(): void;
}

/** A screen's main action, floating in its lower right corner. */
export function Fab({ icon, label, onPress }: Props): ReactElement {
  return (
    <FAB
      icon={(look) => <Icon name={icon} {...look} />}
      accessibilityLabel={label}
      animated={false}
      color={palette.onAction}
      customSize={size.fab}
      onPress={(event) => acceptPress(event) && onPress()}
      style={styles.fab}
    />
  );
}

const styles = StyleSheet.create({
  fab: {
    position: 'absolute',
    right: space.lg,
    bottom: space.lg,
    borderRadius: radius.pill,
    backgroundColor: palette.action,
  },
});
