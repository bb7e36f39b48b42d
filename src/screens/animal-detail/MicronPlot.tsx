import { Fragment, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { useLocale } from '@/hooks/useLocale';
import { daysBetween } from '@/models/dates';
import type { FiberRecord } from '@/models/types';
import { palette, radius, size, space } from '@/theme';

const HEIGHT = 72;
const DOT = 10;
/** Room for half a label at each end. */
const INSET = 20;
/** So that a change of a tenth of a micron does not look like a leap. */
const MIN_SPAN_MICRONS = 4;

/** Micron over the years. `records` are oldest first, and each has one. */
export function MicronPlot({ records }: { records: readonly FiberRecord[] }): ReactElement {
  const { t, format } = useLocale();
  const [width, setWidth] = useState(0);
  const ends = [records[0], records[records.length - 1]];
  const microns = records.map(({ micron }) => micron!);
  const [lowest, highest] = [Math.min(...microns), Math.max(...microns)];
  const days = daysBetween(ends[0].shearDate, ends[1].shearDate) || 1;
  const points = records.map(({ shearDate, micron }) => ({
    x: INSET + ((width - 2 * INSET) * daysBetween(ends[0].shearDate, shearDate)) / days,
    y:
      HEIGHT / 2 -
      ((HEIGHT - DOT) * (micron! - (lowest + highest) / 2)) / Math.max(MIN_SPAN_MICRONS, highest - lowest),
  }));
  const [from, to] = ends.map(
    ({ shearDate, micron }) => `${shearDate.slice(0, 4)}: ${format.micron(micron!)}`,
  );

  return (
    <View accessible role="img" aria-label={t.history.micronTrend(from, to)} style={styles.frame}>
      <View style={styles.plot} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
        {width > 0 &&
          points.map(({ x, y }, index) => {
            const next = points[index + 1] ?? { x, y };
            const length = Math.hypot(next.x - x, next.y - y);
            const transform = [{ rotate: `${Math.atan2(next.y - y, next.x - x)}rad` }];
            return (
              <Fragment key={index}>
                <View
                  style={[
                    styles.line,
                    {
                      left: (x + next.x - length) / 2,
                      top: (y + next.y - size.line) / 2,
                      width: length,
                      transform,
                    },
                  ]}
                />
                <View style={[styles.dot, { left: x - DOT / 2, top: y - DOT / 2 }]} />
              </Fragment>
            );
          })}
      </View>
      <View style={styles.labels}>
        <AppText variant="small">{from}</AppText>
        <AppText variant="small">{to}</AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { gap: space.xs, padding: space.sm, borderRadius: radius.field, backgroundColor: palette.page },
  plot: { height: HEIGHT },
  line: { position: 'absolute', height: size.line, backgroundColor: palette.action },
  dot: {
    position: 'absolute',
    width: DOT,
    height: DOT,
    borderRadius: radius.pill,
    backgroundColor: palette.action,
  },
  labels: { flexDirection: 'row', justifyContent: 'space-between', gap: space.sm },
});
