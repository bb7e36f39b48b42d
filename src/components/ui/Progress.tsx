import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ProgressBar } from 'react-native-paper';
import { useStore } from 'zustand';

import { useLocale } from '@/hooks/useLocale';
import type { Running } from '@/hooks/useLongTask';
import { palette, radius, space } from '@/theme';

import { AppText } from './AppText';
import { TextButton } from './Button';
import { useRevealed } from './reveal';

interface Props {
  label: string;
  running: Running;
  /** False in a dialog whose own Cancel does that. */
  hasCancel?: boolean;
}

export function Progress({ label, running, hasCancel = true }: Props): ReactElement {
  const { t } = useLocale();
  const fraction = useStore(running.fraction);
  return (
    <View ref={useRevealed(label)} collapsable={false} style={styles.row}>
      <View style={styles.work}>
        <AppText aria-live="polite">{label}</AppText>
        <View>
          <ProgressBar
            aria-label={label}
            aria-valuemin={0}
            aria-valuemax={100}
            aria-valuenow={Math.round(100 * fraction)}
            progress={fraction}
            color={palette.action}
            style={styles.bar}
          />
        </View>
      </View>
      {hasCancel && <TextButton label={t.action.cancel} onPress={running.cancel} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  work: { flex: 1, gap: space.xs },
  bar: { height: space.sm, borderRadius: radius.pill, backgroundColor: palette.muted },
});
