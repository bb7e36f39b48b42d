import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SvgXml } from 'react-native-svg';

import { describeEnds, PLOT_SIZE, yearPlot, type PlotPoint } from '@/documents/yearPlot';
import { useLocale } from '@/hooks/useLocale';
import { palette, radius, size, space } from '@/theme';

import { AppText } from './AppText';

export function YearPlot({ title, points }: { title: string; points: readonly PlotPoint[] }): ReactElement {
  const ends = describeEnds(points, useLocale());
  return (
    <View accessible role="img" aria-label={`${title}. ${ends.join('; ')}`} style={styles.frame}>
      <View style={styles.plot}>
        <SvgXml xml={yearPlot(points)} width="100%" height="100%" />
      </View>
      <View style={styles.ends}>
        {ends.map((end, index) => (
          <AppText key={index} variant="label">
            {end}
          </AppText>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { gap: space.xs, padding: space.sm, borderRadius: radius.field, backgroundColor: palette.page },
  plot: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: size.plot,
    aspectRatio: PLOT_SIZE.width / PLOT_SIZE.height,
  },
  ends: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: space.sm },
});
