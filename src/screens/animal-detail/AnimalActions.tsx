import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { TextButton } from '@/components/ui/Button';
import { useLocale } from '@/hooks/useLocale';
import { isOnFarm } from '@/models/animalRules';
import { categoryOn } from '@/models/category';
import { currentDay } from '@/models/dates';
import type { Animal } from '@/models/types';
import { space } from '@/theme';

import type { ScreenProps } from '../screenProps';

/** An old fleece can be entered after the animal has left, or from an ancestor's papers. */
export function canHaveFleece(animal: Animal): boolean {
  return isOnFarm(animal) || categoryOn(animal, currentDay()) !== 'Cria';
}

/** The foot of an animal's screen, with only what suits it. */
export function AnimalActions({ animal, onMore }: { animal: Animal; onMore(): void }): ReactElement {
  const { t } = useLocale();
  const navigation = useNavigation<ScreenProps<'AnimalDetail'>['navigation']>();
  return (
    <View style={styles.line}>
      <TextButton
        icon="plus"
        label={t.history.fiberShort}
        spokenLabel={t.history.addFiber}
        onPress={() => navigation.navigate('FiberForm', { animalId: animal.id })}
      />
      {isOnFarm(animal) && (
        <>
          <TextButton
            icon="plus"
            label={t.history.conditionShort}
            spokenLabel={t.history.addCondition}
            onPress={() => navigation.navigate('ConditionForm', { animalId: animal.id })}
          />
          <TextButton icon="dots-horizontal-circle-outline" label={t.group.actions} onPress={onMore} />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-evenly',
    columnGap: space.sm,
    marginVertical: -space.sm,
  },
});
