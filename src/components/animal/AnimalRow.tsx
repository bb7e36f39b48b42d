import { memo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLocale } from '@/hooks/useLocale';
import { currentDay } from '@/models/dates';
import { animalLabel } from '@/models/earTag';
import type { Animal } from '@/models/types';
import { faintShadow, palette, radius, space } from '@/theme';

import { AnimalStatusBadge } from './AnimalStatusBadge';
import { SexAvatar } from './SexAvatar';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Tappable } from '../ui/Tappable';
import { WrapRow } from '../ui/WrapRow';

interface Props {
  animal: Animal;
  onPress(animalId: string): void;
  onLongPress?(animalId: string): void;
  /** Makes the row a box to tick. */
  isTicked?: boolean;
  /** Follows the breed and the age. */
  details?: string;
  /** A line of its own. */
  note?: string;
  /** Shown in place of the status. */
  marks?: ReactNode;
}

export const AnimalRow = memo(function AnimalRow({
  animal,
  onPress,
  onLongPress,
  isTicked,
  details,
  note,
  marks,
}: Props): ReactElement {
  const age = useLocale().ageOf(animal, currentDay());
  return (
    <Tappable
      testID="animal-row"
      role={isTicked === undefined ? 'button' : 'checkbox'}
      aria-checked={isTicked}
      onPress={() => onPress(animal.id)}
      onLongPress={onLongPress && (() => onLongPress(animal.id))}
      style={[styles.row, isTicked && styles.ticked]}
    >
      <SexAvatar sex={animal.sex} />
      <View style={styles.text}>
        <WrapRow>
          <AppText variant="title">{animalLabel(animal)}</AppText>
          {marks ? null : <AnimalStatusBadge animal={animal} />}
        </WrapRow>
        <AppText variant="small">{[animal.breed, age, details].filter(Boolean).join(' · ')}</AppText>
        {note ? <AppText variant="label">{note}</AppText> : null}
        {marks && <WrapRow>{marks}</WrapRow>}
      </View>
      {isTicked !== undefined && (
        <Icon name={isTicked ? 'checkbox-marked' : 'checkbox-blank-outline'} color={palette.action} />
      )}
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
  ticked: { backgroundColor: palette.selected },
  text: { flex: 1, gap: space.xs },
});
