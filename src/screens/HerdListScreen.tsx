import { useCallback, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { ClockNotice } from '@/components/data/ClockNotice';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Fab } from '@/components/ui/Fab';
import { Notice } from '@/components/ui/Notice';
import { Page, PageScrollView } from '@/components/ui/Page';
import { SearchBar } from '@/components/ui/SearchBar';
import { VirtualList } from '@/components/ui/VirtualList';
import { useHerdList } from '@/hooks/useHerdList';
import { useLocale } from '@/hooks/useLocale';
import { space } from '@/theme';

import { BackupReminder } from './herd-list/BackupReminder';
import { EmptyHerd } from './herd-list/EmptyHerd';
import { HerdMenu } from './herd-list/HerdMenu';
import { HerdRow } from './herd-list/HerdRow';
import { ListControls } from './herd-list/ListControls';
import { UpdateOffer } from './herd-list/UpdateOffer';
import type { ScreenProps } from './screenProps';

export function HerdListScreen({ navigation }: ScreenProps<'HerdList'>): ReactElement {
  const { t } = useLocale();
  const list = useHerdList();
  const add = () => navigation.navigate('AnimalForm', {});
  const startImport = () => navigation.navigate('Import');
  const open = useCallback(
    (animalId: string) => {
      Keyboard.dismiss();
      navigation.navigate('AnimalDetail', { animalId });
    },
    [navigation],
  );

  const menu = <HerdMenu onOpen={(screen) => navigation.navigate(screen)} />;
  const notices = (
    <>
      {list.arrival === 'erased' && <Notice tone="good" title={t.erase.done} text={t.erase.doneText} />}
      {list.arrival && list.arrival !== 'erased' && <Notice tone="good" text={t.backup[list.arrival]} />}
      {list.damagedRecords > 0 && (
        <Notice tone="caution" text={t.errors.damagedRecords(list.damagedRecords)} />
      )}
      <ClockNotice />
      {list.hasDamagedSettings && <Notice tone="caution" text={t.errors.damagedSettings} />}
      <UpdateOffer />
    </>
  );

  if (list.isEmpty) {
    return (
      <Page title={t.list.title} headerRight={menu}>
        <PageScrollView>
          {notices}
          <EmptyHerd onAdd={add} onImport={startImport} />
        </PageScrollView>
      </Page>
    );
  }
  return (
    <Page title={t.list.title} headerRight={menu}>
      <SearchBar query={list.query} onChange={list.setQuery} />
      <VirtualList
        data={list.shown}
        resetKey={list.query}
        renderItem={({ item }) => <HerdRow animal={item.animal} onPress={open} />}
        ListHeaderComponent={
          <View style={styles.header}>
            {notices}
            {list.query === '' && <BackupReminder />}
            <ListControls list={list} />
          </View>
        }
        ListEmptyComponent={
          list.reading ? null : (
            <EmptyState title={t.list.noMatch}>
              <Button label={t.list.clearFilters} onPress={list.clearFilters} />
            </EmptyState>
          )
        }
      />
      <Fab icon="plus" label={t.list.addAnimal} onPress={add} />
    </Page>
  );
}

const styles = StyleSheet.create({
  header: { gap: space.xs },
});
