import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { useSettings } from '@/hooks/useBook';
import { useLocale } from '@/hooks/useLocale';
import { describeAgainstHerd } from '@/i18n/passedOnNotes';
import type { Figure } from '@/models/breedingValues/passedOn';
import { palette, radius, space } from '@/theme';

interface Props {
  caption?: string;
  figure: Figure;
  note?: string | false;
}

/** How crias are expected to differ from the herd's. */
export function FigureBox({ caption, figure, note }: Props): ReactElement {
  const locale = useLocale();
  const { fleeceUnit } = useSettings();
  return (
    <View style={styles.box}>
      {caption && <AppText variant="small">{caption}</AppText>}
      <AppText variant="strong">{describeAgainstHerd(figure, fleeceUnit, locale)}</AppText>
      {note && <AppText variant="small">{note}</AppText>}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { padding: space.md, gap: space.xs / 2, borderRadius: radius.field, backgroundColor: palette.hero },
});
