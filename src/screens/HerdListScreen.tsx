import { useCallback, useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View, type TextInput } from 'react-native';

import { Button, IconButton, TextButton } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Fab } from '@/components/ui/Fab';
import { ListHeading } from '@/components/ui/ListHeading';
import { Page, PageScrollView } from '@/components/ui/Page';
import { SearchBar } from '@/components/ui/SearchBar';
import { VirtualList } from '@/components/ui/VirtualList';
import { useHerdList } from '@/hooks/herd-list/useHerdList';
import { useSelection } from '@/hooks/herd-list/useSelection';
import { useHerd } from '@/hooks/useBook';
import { useLocale } from '@/hooks/useLocale';
import { animalLabel } from '@/models/earTag';
import { space } from '@/theme';

import { BackupReminder } from './herd-list/BackupReminder';
import { EmptyHerd } from './herd-list/EmptyHerd';
import { FilterPage } from './herd-list/FilterPage';
import { HerdMenu } from './herd-list/HerdMenu';
import { HerdNotices } from './herd-list/HerdNotices';
import { HerdRow } from './herd-list/HerdRow';
import { ListControls } from './herd-list/ListControls';
import { SelectionBar } from './herd-list/SelectionBar';
import { useRowNotes } from './herd-list/useRowNotes';
import { useSelectionExit } from './herd-list/useSelectionExit';
import { WorkLine } from './herd-list/WorkLine';
import type { ScreenProps } from './screenProps';

export function HerdListScreen({
  navigation,
  route: { params: scope },
}: ScreenProps<'HerdList'>): ReactElement {
  const { t } = useLocale();
  const list = useHerdList(scope);
  const noteOf = useRowNotes(list);
  const selection = useSelection();
  const exit = useSelectionExit(selection);
  const [isFiltering, setFiltering] = useState(false);
  const [isReviewing, setReviewing] = useState(false);
  const searchInput = useRef<TextInput>(null);
  const { ticked, tick, last } = selection;
  const { query, setQuery } = list;
  const isSearching = query !== '';
  if (isReviewing && (!ticked?.size || isSearching)) setReviewing(false);
  const herd = useHerd();
  const shown = useMemo(
    () => (isReviewing ? herd.members.filter(({ animal }) => ticked?.has(animal.id)) : list.shown),
    [isReviewing, herd, ticked, list.shown],
  );

  const add = () => navigation.navigate('AnimalForm', {});
  const open = useCallback(
    (animalId: string) => {
      Keyboard.dismiss();
      navigation.push('AnimalDetail', { animalId });
    },
    [navigation],
  );
  // Not a dependency, which would draw every row again at the first key.
  const hasQuery = useRef(false);
  useEffect(() => void (hasQuery.current = isSearching));
  const untick = useCallback((animalId: string) => tick([animalId], false), [tick]);
  const tickOne = useCallback(
    (animalId: string) => {
      tick([animalId], true);
      // At the pen the next tag follows at once.
      if (!hasQuery.current) return;
      setQuery('');
      searchInput.current?.focus();
    },
    [tick, setQuery],
  );

  const menu = <HerdMenu onOpen={(screen) => navigation.navigate(screen)} />;
  if (list.isEmpty) {
    return (
      <Page title={t.list.title} headerRight={menu}>
        <PageScrollView>
          <HerdNotices list={list} />
          <EmptyHerd onAdd={add} onImport={() => navigation.navigate('Import')} />
        </PageScrollView>
      </Page>
    );
  }

  const count = t.list.count(list.matching, list.total);
  const frame = ticked
    ? {
        title: t.group.selected(ticked.size),
        subtitle: last ? t.group.lastTicked(animalLabel(last)) : count,
        onBack: exit.leave,
        headerRight: ticked.size > 0 && (
          <IconButton
            icon={isReviewing ? 'format-list-bulleted' : 'format-list-checks'}
            label={isReviewing ? t.group.wholeList : t.group.onlyTicked}
            onPress={() => {
              setQuery('');
              setReviewing(!isReviewing);
            }}
          />
        ),
        footer: <SelectionBar selection={selection} shown={shown} />,
      }
    : {
        title: scope?.title ?? t.list.title,
        onBack: scope && navigation.goBack,
        subtitle: count,
        headerRight: (
          <>
            <TextButton label={t.group.select} onPress={() => tick([], true)} />
            {scope ? <View style={styles.edge} /> : menu}
          </>
        ),
      };
  const isAtRest = !ticked && !isSearching;
  return (
    <Page {...frame}>
      <SearchBar query={query} onChange={setQuery} inputRef={searchInput}>
        <IconButton icon="tune" label={t.list.filterAndSort} onPress={() => setFiltering(true)} />
      </SearchBar>
      <VirtualList
        data={shown}
        resetKey={isReviewing || query}
        renderItem={({ item: { animal } }) => (
          <HerdRow
            animal={animal}
            note={noteOf(animal)}
            showsFormerTags={isSearching && animal.formerTags !== null}
            isTicked={animal.isAncestorOnly ? undefined : ticked?.has(animal.id)}
            onPress={ticked ? (ticked.has(animal.id) ? untick : tickOne) : open}
            onLongPress={ticked ? undefined : tickOne}
          />
        )}
        ListHeaderComponent={
          <View style={styles.header}>
            {!scope && (
              <>
                <HerdNotices list={list} />
                {isAtRest && <BackupReminder />}
                <WorkLine flock={list.filters.flock} isShown={isAtRest} />
              </>
            )}
            {isReviewing ? <ListHeading text={t.group.onlyTicked} /> : <ListControls list={list} />}
          </View>
        }
        ListEmptyComponent={
          list.reading ? null : (
            <EmptyState title={t.list.noMatch}>
              {list.hidden > 0 && (
                <Button variant="primary" label={t.list.hidden(list.hidden)} onPress={list.showHidden} />
              )}
              {(list.isNarrowed || isSearching) && (
                <Button label={t.list.clearFilters} onPress={list.clearFilters} />
              )}
            </EmptyState>
          )
        }
      />
      {!ticked && !scope && <Fab icon="plus" label={t.list.addAnimal} onPress={add} />}
      {isFiltering && <FilterPage list={list} onClose={() => setFiltering(false)} />}
      {exit.question}
    </Page>
  );
}

const styles = StyleSheet.create({
  edge: { width: space.sm },
  header: { gap: space.xs },
});
