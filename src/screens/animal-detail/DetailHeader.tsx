import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AnimalStatusBadge } from '@/components/animal/AnimalStatusBadge';
import { SexAvatar } from '@/components/animal/SexAvatar';
import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { WrapRow } from '@/components/ui/WrapRow';
import { useLocale } from '@/hooks/useLocale';
import { animalFacts } from '@/i18n/animalFacts';
import { currentDay } from '@/models/dates';
import { animalLabel } from '@/models/earTag';
import type { Animal } from '@/models/types';
import { faintShadow, palette, radius, space } from '@/theme';

export function DetailHeader({ animal }: { animal: Animal }): ReactElement {
  const facts = animalFacts(animal, useLocale(), currentDay());
  const { breed, sex, age, category, flock } = facts;
  const leaving = [facts.leftDate, facts.cause, facts.buyer, facts.salePrice].filter(({ value }) => value);
  return (
    <View style={styles.card}>
      <SexAvatar sex={animal.sex} />
      <View style={styles.text}>
        <AppText variant="heading" role="heading" aria-level={2}>
          {animalLabel(animal)}
        </AppText>
        <AppText>{[breed.value, sex.value, age.value].filter(Boolean).join(' · ')}</AppText>
        <WrapRow>
          <AnimalStatusBadge animal={animal} />
          {category.value && <Badge label={category.value} tone="plain" />}
          {flock.value && <Badge label={`${flock.label}: ${flock.value}`} tone="plain" />}
        </WrapRow>
        {leaving.map(({ label, value }) => (
          <AppText key={label} variant="small" color={palette.text}>{`${label}: ${value}`}</AppText>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.lg,
    borderRadius: radius.card,
    backgroundColor: palette.hero,
    ...faintShadow,
  },
  text: { flex: 1, gap: space.xs },
});
