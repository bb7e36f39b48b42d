import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { palette, radius, size, space } from '@/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';

interface ChipProps {
  label: string;
  onPress(): void;
  role: 'radio' | 'checkbox' | 'button';
  isSelected?: boolean;
  /** After the label. */
  icon?: IconName;
  /** Makes it a chip that removes itself, under this spoken name. */
  removeLabel?: string;
}

/** Paper's Chip is too low for a thumb, and can't be announced as checked. */
export function Chip({
  label,
  onPress,
  role,
  isSelected,
  removeLabel,
  icon = removeLabel ? 'close' : undefined,
}: ChipProps): ReactElement {
  const color = isSelected ? palette.onSelected : palette.text;
  return (
    <Tappable
      role={role}
      aria-checked={isSelected}
      aria-label={removeLabel ?? label}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.chip, isSelected && styles.selected]}>
        {isSelected && <Icon name="check" size={size.tick} color={color} />}
        <AppText variant="label" color={color}>
          {label}
        </AppText>
        {icon && <Icon name={icon} size={size.tick} />}
      </View>
    </Tappable>
  );
}

export function ChipRow(props: ViewProps & { children: ReactNode }): ReactElement {
  return <View {...props} style={styles.row} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
  target: { maxWidth: '100%', paddingVertical: space.xs },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    minHeight: size.chip,
    paddingHorizontal: space.md,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: palette.border,
  },
  selected: { backgroundColor: palette.selected, borderColor: palette.onSelected },
});
