import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { palette, radius, size, space } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';
import { Words } from './Words';

const LOOKS = {
  main: { backgroundColor: palette.action, borderColor: palette.action, color: palette.onAction },
  plain: { backgroundColor: palette.page, borderColor: palette.border, color: palette.action },
  risky: { backgroundColor: palette.page, borderColor: palette.error, color: palette.error },
  destructive: { backgroundColor: palette.error, borderColor: palette.error, color: palette.onAction },
};

interface ActionProps {
  label: string;
  onPress(): void;
  look?: keyof typeof LOOKS;
  icon?: IconName;
  disabled?: boolean;
}

/** Paper's Button cuts its label to one line, which Spanish in large text does not fit. */
export function Action({ label, onPress, look = 'plain', icon, disabled }: ActionProps): ReactElement {
  const { color, ...ground } = LOOKS[look];
  return (
    <Tappable aria-label={label} onPress={onPress} disabled={disabled} style={[styles.action, ground]}>
      {icon && <Icon name={icon} size={size.smallIcon} color={color} />}
      <Words kind="strong" color={color} style={styles.label}>
        {label}
      </Words>
    </Tappable>
  );
}

export function IconAction({ label, icon, onPress }: ActionProps & { icon: IconName }): ReactElement {
  return (
    <Tappable aria-label={label} onPress={onPress} style={styles.iconAction}>
      <Icon name={icon} />
    </Tappable>
  );
}

/** Actions side by side, or one under another where they do not fit. */
export function ActionRow({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  action: {
    flexDirection: 'row',
    alignItems: 'center',
    flexGrow: 1,
    gap: space.sm,
    maxWidth: '100%',
    minWidth: size.halfButton,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.card,
    borderWidth: 1,
  },
  label: { textAlign: 'center' },
  iconAction: { alignItems: 'center', borderRadius: radius.pill },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
});
