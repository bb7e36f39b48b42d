import { memo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLocale } from '@/hooks/useLocale';
import { currentDay } from '@/models/dates';
import { animalLabel } from '@/models/earTag';
import type { Animal } from '@/models/types';
import { faintShadow, palette, radius, space } from '@/theme';

import { PillRow, StatusPill } from './Pill';
import { SexAvatar } from './SexAvatar';
import { Tappable } from './Tappable';
import { Words } from './Words';

interface Props {
  animal: Animal;
  onPress(animalId: string): void;
  /** Shown in place of the status. */
  marks?: ReactNode;
}

export const AnimalRow = memo(function AnimalRow({ animal, onPress, marks }: Props): ReactElement {
  const age = useLocale().ageOf(animal, currentDay());
  return (
    <Tappable testID="animal-row" onPress={() => onPress(animal.id)} style={styles.row}>
      <SexAvatar sex={animal.sex} />
      <View style={styles.text}>
        <Words kind="title">{animalLabel(animal)}</Words>
        <PillRow>
          <Words kind="small">{age ? `${animal.breed} · ${age}` : animal.breed}</Words>
          {marks ? null : <StatusPill status={animal.status} />}
        </PillRow>
        {marks && <PillRow>{marks}</PillRow>}
      </View>
    </Tappable>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    marginBottom: space.sm,
    padding: space.md,
    borderRadius: radius.card,
    backgroundColor: palette.card,
    ...faintShadow,
  },
  text: { flex: 1, gap: space.xs },
});
