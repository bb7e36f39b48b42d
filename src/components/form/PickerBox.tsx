import type { ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { useLocale } from '@/hooks/useLocale';
import { palette, radius, size, space } from '@/theme';

import { AppText } from '../ui/AppText';
import { IconButton } from '../ui/Button';
import { Icon, type IconName } from '../ui/Icon';
import { Tappable } from '../ui/Tappable';

interface Props {
  label: string;
  value: string | null;
  placeholder: string;
  icon: IconName;
  onOpen(): void;
  onClear?(): void;
}

/** Looks like a text field, and opens a picker. */
export function PickerBox({ label, value, placeholder, icon, onOpen, onClear }: Props): ReactElement {
  const { t } = useLocale();
  function open(): void {
    Keyboard.dismiss();
    onOpen();
  }
  return (
    <View style={styles.box}>
      <Tappable aria-label={`${label}: ${value ?? placeholder}`} onPress={open} style={styles.opener}>
        <Icon name={icon} color={palette.action} />
        <AppText color={value === null ? palette.secondaryText : undefined} style={styles.value}>
          {value ?? placeholder}
        </AppText>
      </Tappable>
      {value !== null && onClear && (
        <IconButton icon="close" label={t.action.clear(label)} onPress={onClear} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: size.touch + space.sm,
    borderWidth: 1,
    borderColor: palette.border,
    borderRadius: radius.field,
    backgroundColor: palette.raised,
  },
  opener: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
  },
  value: { flex: 1 },
});
