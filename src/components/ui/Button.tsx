import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { palette, radius, size, space } from '@/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';

const VARIANTS = {
  primary: { backgroundColor: palette.action, borderColor: palette.action, color: palette.onAction },
  secondary: { backgroundColor: palette.page, borderColor: palette.border, color: palette.action },
  danger: { backgroundColor: palette.page, borderColor: palette.error, color: palette.error },
  destructive: { backgroundColor: palette.error, borderColor: palette.error, color: palette.onAction },
};

interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  disabled?: boolean;
}

/** Paper's Button cuts its label to one line, which Spanish in large text does not fit. */
export function Button({ label, onPress, variant = 'secondary', icon, disabled }: ButtonProps): ReactElement {
  const { color, ...ground } = VARIANTS[variant];
  return (
    <Tappable aria-label={label} onPress={onPress} disabled={disabled} style={[styles.button, ground]}>
      {icon && <Icon name={icon} size={size.smallIcon} color={color} />}
      <AppText variant="strong" color={color} style={styles.label}>
        {label}
      </AppText>
    </Tappable>
  );
}

export function IconButton({
  label,
  icon,
  onPress,
  disabled,
}: ButtonProps & { icon: IconName }): ReactElement {
  return (
    <Tappable aria-label={label} onPress={onPress} disabled={disabled} style={styles.iconButton}>
      <Icon name={icon} />
    </Tappable>
  );
}

/** For a lesser action beside other text. `spokenLabel` must contain the label. */
export function TextButton({
  label,
  spokenLabel = label,
  icon,
  onPress,
}: ButtonProps & { spokenLabel?: string }): ReactElement {
  return (
    <Tappable aria-label={spokenLabel} onPress={onPress} style={styles.textButton}>
      {icon && <Icon name={icon} size={size.smallIcon} color={palette.action} />}
      <AppText variant="label" color={palette.action}>
        {label}
      </AppText>
    </Tappable>
  );
}

/** Buttons side by side, or one under another where they do not fit. */
export function ButtonRow({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    flexGrow: 1,
    gap: space.sm,
    maxWidth: '100%',
    minWidth: size.halfButton,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.card,
    borderWidth: 1,
  },
  label: { textAlign: 'center' },
  textButton: { flexDirection: 'row', alignItems: 'center', gap: space.xs, maxWidth: '100%' },
  iconButton: { alignItems: 'center', borderRadius: radius.pill },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
});
