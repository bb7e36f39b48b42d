import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { palette, radius, space } from '@/theme';

export function RepeatMark({ places }: { places: number }): ReactElement {
  return (
    <View style={styles.mark}>
      <AppText variant="label" color={palette.page}>{`×${places}`}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  mark: { paddingHorizontal: space.xs, borderRadius: radius.pill, backgroundColor: palette.onCaution },
});
