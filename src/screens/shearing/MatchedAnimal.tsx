import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AnimalStatusBadge } from '@/components/animal/AnimalStatusBadge';
import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Chip } from '@/components/ui/Chip';
import { Notice } from '@/components/ui/Notice';
import { WrapRow } from '@/components/ui/WrapRow';
import type { FleeceEntry } from '@/hooks/shearing/useFleeceEntry';
import { useFleeceWeight } from '@/hooks/shearing/useFleeceWeight';
import { useHerd } from '@/hooks/useBook';
import { useLocale } from '@/hooks/useLocale';
import { describeFormerTags } from '@/i18n/animalFacts';
import { isOnFarm } from '@/models/animalRules';
import { animalLabel } from '@/models/earTag';
import { size, space } from '@/theme';

const MAX_OFFERED = 4;

/** Shows whom the typed tag means, before anything is saved, and then what was saved. */
export function MatchedAnimal({
  entry: { animal, offers, shorn, saved, bind },
  onChoose,
}: {
  entry: FleeceEntry;
  onChoose(earTag: string): void;
}): ReactElement {
  const { t, color } = useLocale();
  const weightOf = useFleeceWeight();
  const herd = useHerd();
  const tag = bind('tag');
  if (saved && tag.value === '')
    return (
      <Notice
        scrollsIntoView
        tone="good"
        text={t.shearing.saved(weightOf(saved), herd.get(saved.animalId)!.earTag)}
      />
    );
  if (offers.length > 0) {
    return (
      <ScrollView
        horizontal
        testID="sideways"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.offers}
      >
        {offers.slice(0, MAX_OFFERED).map(({ animal }) => (
          <Chip
            key={animal.id}
            role="button"
            label={animalLabel(animal)}
            onPress={() => onChoose(animal.earTag)}
          />
        ))}
        {offers.length > MAX_OFFERED && (
          <AppText variant="small">{`+${offers.length - MAX_OFFERED}`}</AppText>
        )}
      </ScrollView>
    );
  }

  return (
    <View aria-live="polite" style={styles.match}>
      {!animal && tag.value.trim() !== '' && !tag.issue && (
        <AppText variant="small">{t.list.noMatch}</AppText>
      )}
      {animal && <AppText variant="title">{animalLabel(animal)}</AppText>}
      {animal && (
        <WrapRow>
          <AppText variant="small">
            {[t.sex[animal.sex], animal.breed, color(animal.fiberColor), describeFormerTags(animal, t)]
              .filter(Boolean)
              .join(' · ')}
          </AppText>
          {!isOnFarm(animal) && <AnimalStatusBadge animal={animal} />}
          {shorn && <Badge tone="caution" label={t.shearing.alreadyShorn(weightOf(shorn))} />}
        </WrapRow>
      )}
    </View>
  );
}

// As high with a match as without, so that the weight's field stays under the thumb.
const styles = StyleSheet.create({
  match: { minHeight: size.touch, justifyContent: 'center' },
  offers: { alignItems: 'center', gap: space.sm },
});
