import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useRef, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View, type TextInput } from 'react-native';

import { FlockChip } from '@/components/animal/FlockChip';
import { ClockNotice } from '@/components/data/ClockNotice';
import { PendingPage } from '@/components/form/PendingPage';
import { Button, TextButton } from '@/components/ui/Button';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListHeading } from '@/components/ui/ListHeading';
import { Page } from '@/components/ui/Page';
import { SearchBar } from '@/components/ui/SearchBar';
import { VirtualList } from '@/components/ui/VirtualList';
import { useBreedingBook, type PlannedBook } from '@/hooks/breeding/useBreedingBook';
import { useBreedingList, type BreedingList } from '@/hooks/breeding/useBreedingList';
import { useLocale } from '@/hooks/useLocale';
import { WORK_PARTS } from '@/models/breeding/workPlaces';
import { plannedDams } from '@/selectors/savedPlan';
import { space } from '@/theme';

import { WorkRow } from './breeding/WorkRow';
import type { ScreenProps } from './screenProps';

function PartChips({ list }: { list: BreedingList }): ReactElement {
  const { mating } = useLocale().t;
  return (
    <View style={styles.header}>
      <ClockNotice />
      <ChipRow role="radiogroup" aria-label={mating.listTitle}>
        {WORK_PARTS.map((part) => (
          <Chip
            key={part}
            role="radio"
            label={`${mating.part[part]} ${list.counts[part]}`}
            isSelected={part === list.part}
            onPress={() => list.setPart(part)}
          />
        ))}
        <FlockChip flock={list.flock} onChange={list.setFlock} />
      </ChipRow>
      {list.part === 'due' && list.longOverdue > 0 && (
        <TextButton
          icon={list.isUnfolded ? 'chevron-up' : 'chevron-down'}
          label={mating.longOverdue(list.longOverdue)}
          onPress={() => list.setUnfolded(!list.isUnfolded)}
        />
      )}
    </View>
  );
}

function WorkList({
  book,
  navigation,
  route,
}: ScreenProps<'Breeding'> & { book: PlannedBook }): ReactElement {
  const { t } = useLocale();
  const list = useBreedingList(book, route.params);
  const { part, shown, searchesDone } = list;
  const open = useCallback(
    (animalId: string) => {
      Keyboard.dismiss();
      navigation.navigate('AnimalDetail', { animalId });
    },
    [navigation],
  );

  // At the pen the next tag follows at once, so the keyboard comes back with the list.
  const searchInput = useRef<TextInput>(null);
  const refocused = useRef(0);
  const isFocused = useIsFocused();
  useEffect(() => {
    if (!isFocused || refocused.current === searchesDone) return;
    refocused.current = searchesDone;
    requestAnimationFrame(() => searchInput.current?.focus());
  }, [isFocused, searchesDone]);

  const openPlan = () =>
    navigation.navigate(plannedDams(book.herd, book.plans, book.today).length > 0 ? 'SavedPlan' : 'NewPlan');
  return (
    <Page
      title={t.mating.listTitle}
      onBack={navigation.goBack}
      footer={part && <Button icon="clipboard-list-outline" label={t.plan.title} onPress={openPlan} />}
    >
      <SearchBar query={list.query} onChange={list.setQuery} inputRef={searchInput} />
      <VirtualList
        data={shown}
        resetKey={`${part} ${list.flock} ${list.query}`}
        firstScreen={4}
        ListHeaderComponent={part && <PartChips list={list} />}
        renderItem={({ item, index }) => (
          <>
            {part === null && item.place.part !== shown[index - 1]?.place.part && (
              <ListHeading text={t.mating.part[item.place.part]} />
            )}
            <WorkRow item={item} onOpen={open} />
          </>
        )}
        ListEmptyComponent={
          part ? (
            <EmptyState title={t.mating.nothingHere} text={t.mating.emptyPart[part]} />
          ) : (
            <EmptyState title={t.list.noMatch} text={t.mating.notBreeding} />
          )
        }
      />
    </Page>
  );
}

export function BreedingScreen(props: ScreenProps<'Breeding'>): ReactElement {
  const { t } = useLocale();
  const book = useBreedingBook();
  if (book === 'loading' || 'cause' in book) return <PendingPage title={t.mating.listTitle} state={book} />;
  return <WorkList {...props} book={book} />;
}

const styles = StyleSheet.create({ header: { paddingBottom: space.sm } });
