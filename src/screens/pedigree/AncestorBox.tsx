import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Tappable } from '@/components/ui/Tappable';
import { useLocale } from '@/hooks/useLocale';
import { shownTag } from '@/models/earTag';
import type { Animal } from '@/models/types';
import { palette, radius, size, space } from '@/theme';

import { RepeatMark } from './RepeatMark';

interface Props {
  animal: Animal | undefined;
  relation: string;
  /** In full, for a screen reader, which can't follow the lines. */
  spokenRelation: string;
  /** How many places of the whole tree this animal fills. */
  places: number;
  onOpen(animalId: string): void;
  /** Absent where its offspring is unknown too. */
  onAdd?(): void;
}

export function AncestorBox({
  animal,
  relation,
  spokenRelation,
  places,
  onOpen,
  onAdd,
}: Props): ReactElement {
  const { t } = useLocale();
  if (!animal) {
    const label = `${spokenRelation}: ${t.unknown}`;
    const content = (
      <>
        <AppText variant="small">{relation}</AppText>
        <View style={styles.tagLine}>
          <AppText variant="small">{t.unknown}</AppText>
          {onAdd && <Icon name="plus" color={palette.action} />}
        </View>
      </>
    );
    return onAdd ? (
      <Tappable
        aria-label={`${relation}: ${t.unknown}. ${t.pedigree.add(spokenRelation)}`}
        onPress={onAdd}
        style={[styles.box, styles.unknown]}
      >
        {content}
      </Tappable>
    ) : (
      <View accessible role="group" aria-label={label} style={[styles.box, styles.unknown]}>
        {content}
      </View>
    );
  }
  const isRepeated = places > 1;
  const [heading, name] = [shownTag(animal), animal.name].filter(Boolean);
  // In the order drawn, so that voice control can go by what it reads.
  const label = [isRepeated ? `${heading} ×${places}` : heading, name].filter(Boolean).join(' – ');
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
        <AppText variant="label">{heading}</AppText>
        {isRepeated && <RepeatMark places={places} />}
      </View>
      {name && (
        <AppText variant="small" color={palette.text}>
          {name}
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
