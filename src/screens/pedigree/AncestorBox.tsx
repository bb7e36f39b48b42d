import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Tappable } from '@/components/ui/Tappable';
import { useLocale } from '@/hooks/useLocale';
import { animalLabel } from '@/models/earTag';
import type { Animal } from '@/models/types';
import { palette, radius, size, space } from '@/theme';

import { RepeatMark } from './RepeatMark';

/** A longer tag takes a second line, which the name gives up so that four grandparents still fit a small phone. */
const ONE_LINE_TAG = 10;

interface Props {
  animal: Animal | undefined;
  relation: string;
  /** In full, for a screen reader, which can't follow the lines. */
  spokenRelation: string;
  /** How many places of the whole tree this animal fills. */
  places: number;
  onOpen(animalId: string): void;
}

export function AncestorBox({ animal, relation, spokenRelation, places, onOpen }: Props): ReactElement {
  const { t } = useLocale();
  if (!animal) {
    return (
      <View
        accessible
        role="group"
        aria-label={`${spokenRelation}: ${t.unknown}`}
        style={[styles.box, styles.unknown]}
      >
        <AppText variant="small">{relation}</AppText>
        <AppText variant="small">{t.unknown}</AppText>
      </View>
    );
  }
  const isRepeated = places > 1;
  // In the order drawn, so that voice control can go by what it reads.
  const label = animalLabel(isRepeated ? { ...animal, earTag: `${animal.earTag} ×${places}` } : animal);
  return (
    <Tappable
      aria-label={[
        `${relation}: ${label}`,
        isRepeated && t.pedigree.repeated,
        spokenRelation !== relation && spokenRelation,
      ]
        .filter(Boolean)
        .join('. ')}
      onPress={() => onOpen(animal.id)}
      style={[styles.box, isRepeated && styles.repeated]}
    >
      <AppText variant="small">{relation}</AppText>
      <View style={styles.tagLine}>
        <AppText variant="label">{animal.earTag}</AppText>
        {isRepeated && <RepeatMark places={places} />}
      </View>
      {animal.name && (
        <AppText
          variant="small"
          color={palette.text}
          numberOfLines={animal.earTag.length > ONE_LINE_TAG ? 1 : 2}
        >
          {animal.name}
        </AppText>
      )}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  box: {
    justifyContent: 'center',
    minHeight: size.touch,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderWidth: 1,
    borderColor: palette.border,
    borderRadius: radius.field,
    backgroundColor: palette.raised,
  },
  tagLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between' },
  repeated: { borderColor: palette.onCaution, backgroundColor: palette.caution },
  unknown: { borderStyle: 'dashed', backgroundColor: palette.page },
});
