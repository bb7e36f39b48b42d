import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Pill, PillRow, StatusPill } from '@/components/Pill';
import { SexAvatar } from '@/components/SexAvatar';
import { Words } from '@/components/Words';
import { useLocale } from '@/hooks/useLocale';
import { currentDay } from '@/models/dates';
import { animalLabel } from '@/models/earTag';
import type { Animal } from '@/models/types';
import { faintShadow, palette, radius, size, space } from '@/theme';

export function DetailHeader({ animal }: { animal: Animal }): ReactElement {
  const { t, ageOf } = useLocale();
  return (
    <View style={styles.card}>
      <SexAvatar sex={animal.sex} diameter={size.largeAvatar} />
      <View style={styles.text}>
        <Words kind="heading" role="heading" aria-level={2}>
          {animalLabel(animal)}
        </Words>
        <Words>
          {[animal.breed, t.sex[animal.sex], ageOf(animal, currentDay())].filter(Boolean).join(' · ')}
        </Words>
        <PillRow>
          <StatusPill status={animal.status} />
          <Pill label={t.category[animal.category]} tone="plain" />
        </PillRow>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.lg,
    padding: space.lg,
    borderRadius: radius.card,
    backgroundColor: palette.hero,
    ...faintShadow,
  },
  text: { flex: 1, gap: space.xs },
});
