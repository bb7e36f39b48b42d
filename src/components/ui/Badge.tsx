import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, space, tones, type Tone } from '@/theme';

import { AppText } from './AppText';

export function Badge({ label, tone = 'muted' }: { label: string; tone?: Tone }): ReactElement {
  const { color, backgroundColor } = tones[tone];
  return (
    <View style={[styles.badge, { backgroundColor }]}>
      <AppText variant="label" color={color}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    paddingHorizontal: space.sm,
    paddingVertical: space.xs / 2,
    borderRadius: radius.field,
  },
});
