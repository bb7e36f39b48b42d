import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { palette, size, space } from '@/theme';

import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Tappable } from '../ui/Tappable';

interface Props {
  label: string;
  /** It must contain the label. */
  spokenLabel?: string;
  hint?: string;
  value: boolean;
  onChange(isChecked: boolean): void;
}

export function CheckboxField({ label, spokenLabel = label, hint, value, onChange }: Props): ReactElement {
  return (
    <View>
      <Tappable
        role="checkbox"
        aria-checked={value}
        aria-label={spokenLabel}
        onPress={() => onChange(!value)}
        style={styles.row}
      >
        <Icon name={value ? 'checkbox-marked' : 'checkbox-blank-outline'} color={palette.action} />
        <AppText variant="strong">{label}</AppText>
      </Tappable>
      {hint && (
        <AppText variant="small" style={styles.hint}>
          {hint}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  hint: { marginTop: -space.xs, marginBottom: space.xs, paddingLeft: size.icon + space.sm },
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-start', gap: space.sm },
});
