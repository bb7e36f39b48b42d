import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLocale } from '@/hooks/useLocale';
import type { Status } from '@/models/enums';
import { radius, space, tones, type Tone } from '@/theme';

import { Words } from './Words';

export function Pill({ label, tone = 'muted' }: { label: string; tone?: Tone }): ReactElement {
  const { color, backgroundColor } = tones[tone];
  return (
    <View style={[styles.pill, { backgroundColor }]}>
      <Words kind="label" color={color}>
        {label}
      </Words>
    </View>
  );
}

export function StatusPill({ status }: { status: Status }): ReactElement {
  return <Pill label={useLocale().t.status[status]} tone={status === 'Active' ? 'good' : 'muted'} />;
}

export function PillRow({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  pill: {
    maxWidth: '100%',
    paddingHorizontal: space.sm,
    paddingVertical: space.xs / 2,
    borderRadius: radius.field,
  },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.sm,
    rowGap: space.xs,
  },
});
