import { useCallback, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { PendingPage } from '@/components/form/PendingPage';
import { Button } from '@/components/ui/Button';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListHeading } from '@/components/ui/ListHeading';
import { Page } from '@/components/ui/Page';
import { SearchBar } from '@/components/ui/SearchBar';
import { VirtualList } from '@/components/ui/VirtualList';
import { useBreedingList } from '@/hooks/useBreedingList';
import { useLocale } from '@/hooks/useLocale';
import { WORK_PARTS } from '@/selectors/breedingWork';
import { space } from '@/theme';

import { SavedPlanBar } from './breeding/SavedPlanBar';
import { WorkRow } from './breeding/WorkRow';
import type { ScreenProps } from './screenProps';

export function BreedingScreen({ navigation, route }: ScreenProps<'Breeding'>): ReactElement {
  const { t } = useLocale();
  const list = useBreedingList(route.params);
  const open = useCallback(
    (screen: 'AnimalDetail' | 'MatingForm' | 'AnimalForm', damId: string) => {
      Keyboard.dismiss();
      if (screen === 'AnimalDetail') navigation.navigate(screen, { animalId: damId });
      else navigation.navigate(screen, { damId });
    },
    [navigation],
  );
  if (list === 'loading' || 'cause' in list) return <PendingPage title={t.mating.listTitle} state={list} />;
  const { part, counts, shown } = list;

  return (
    <Page
      title={t.mating.listTitle}
      onBack={navigation.goBack}
      footer={
        <Button
          icon="clipboard-list-outline"
          label={t.plan.title}
          onPress={() => navigation.navigate('MatingPlan')}
        />
      }
    >
      <SearchBar query={list.query} onChange={list.setQuery} />
      <VirtualList
        data={shown}
        resetKey={`${part} ${list.query}`}
        firstScreen={4}
        ListHeaderComponent={
          <View style={styles.header}>
            <ChipRow role="radiogroup" aria-label={t.mating.listTitle}>
              {WORK_PARTS.map((each) => (
                <Chip
                  key={each}
                  role="radio"
                  label={`${t.mating.part[each]} ${counts[each]}`}
                  isSelected={each === part}
                  onPress={() => list.setPart(each)}
                />
              ))}
            </ChipRow>
            {part === 'toMate' && counts.toMate > 0 && (
              <SavedPlanBar
                list={list}
                onPlanAgain={() => navigation.navigate('MatingPlan', { damIds: list.plannedDamIds() })}
              />
            )}
          </View>
        }
        renderItem={({ item, index }) => (
          <>
            {part === null && item.part !== shown[index - 1]?.part && (
              <ListHeading text={t.mating.part[item.part]} />
            )}
            <WorkRow
              item={item}
              staleness={item.planned && list.savedPlan?.stale.get(item.animal.id)}
              isTooClose={item.planned && list.savedPlan?.tooClose.has(item.animal.id)}
              onOpen={open}
            />
          </>
        )}
        ListEmptyComponent={
          part ? (
            <EmptyState title={t.mating.nothingHere} text={t.mating.emptyPart[part]} />
          ) : (
            <EmptyState title={t.list.noMatch} />
          )
        }
      />
    </Page>
  );
}

const styles = StyleSheet.create({ header: { gap: space.sm, paddingBottom: space.sm } });
