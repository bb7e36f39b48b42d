import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLocale } from '@/hooks/useLocale';
import { faintShadow, palette, radius, space } from '@/theme';

import { AppText } from './AppText';

export function Card({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <View style={styles.card}>
      <AppText variant="title" role="heading" aria-level={2}>
        {title}
      </AppText>
      {children}
    </View>
  );
}

/** A card with nothing to list, in one line. */
export function EmptyCard({ title, children }: { title: string; children?: ReactNode }): ReactElement {
  return (
    <View style={[styles.card, styles.empty]}>
      <View style={styles.fact}>
        <AppText variant="title" role="heading" aria-level={2}>
          {title}
        </AppText>
        <AppText variant="small">{useLocale().t.noneYet}</AppText>
      </View>
      {children}
    </View>
  );
}

/** A label and its value, side by side where they fit. */
export function Fact({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <View style={styles.fact}>
      <AppText color={palette.secondaryText} style={styles.label}>
        {label}
      </AppText>
      <AppText variant="strong">{value}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: space.sm,
    padding: space.lg,
    borderRadius: radius.card,
    backgroundColor: palette.card,
    ...faintShadow,
  },
  empty: { paddingVertical: space.md },
  label: { flexBasis: '45%', flexGrow: 1 },
  fact: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.md,
  },
});
