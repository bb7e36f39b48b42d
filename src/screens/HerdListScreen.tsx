import { useCallback, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { Action } from '@/components/Actions';
import { AnimalRow } from '@/components/AnimalRow';
import { Icon } from '@/components/Icon';
import { LongList } from '@/components/LongList';
import { Notice } from '@/components/Notice';
import { Page, Scroller } from '@/components/Page';
import { Placard } from '@/components/Placard';
import { SearchBox } from '@/components/SearchBox';
import { Tappable } from '@/components/Tappable';
import { Words } from '@/components/Words';
import { useHerdList } from '@/hooks/useHerdList';
import { useLocale } from '@/hooks/useLocale';
import { faintShadow, palette, radius, size, space } from '@/theme';

import { EmptyHerd } from './herd-list/EmptyHerd';
import { FilterChips } from './herd-list/FilterChips';
import { HerdMenu } from './herd-list/HerdMenu';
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

  const menu = <HerdMenu onImport={startImport} onSettings={() => navigation.navigate('Settings')} />;
  const notices = (
    <>
      {list.isJustErased && <Notice tone="good" title={t.erase.done} text={t.erase.doneText} />}
      {list.damagedRecords > 0 && (
        <Notice tone="caution" text={t.trouble.damagedRecords(list.damagedRecords)} />
      )}
      {list.hasDamagedSettings && <Notice tone="caution" text={t.trouble.damagedSettings} />}
    </>
  );

  if (list.total === 0) {
    return (
      <Page title={t.list.title} headerAction={menu}>
        <Scroller>
          {notices}
          <EmptyHerd onAdd={add} onImport={startImport} />
        </Scroller>
      </Page>
    );
  }
  return (
    <Page title={t.list.title} headerAction={menu}>
      <SearchBox query={list.query} onChange={list.setQuery} />
      <LongList
        data={list.shown}
        resetKey={list.query}
        renderItem={({ item }) => <AnimalRow animal={item.animal} onPress={open} />}
        ListHeaderComponent={
          <View style={styles.header}>
            {notices}
            <FilterChips filters={list.filters} onChange={list.setFilters} />
            <Words kind="label" color={palette.secondaryText} aria-live="polite">
              {t.list.count(list.shown.length, list.total)}
            </Words>
          </View>
        }
        ListEmptyComponent={
          <Placard title={t.list.noMatch}>
            <Action label={t.list.clearFilters} onPress={list.clearFilters} />
          </Placard>
        }
      />
      <Tappable aria-label={t.list.addAnimal} onPress={add} style={styles.add}>
        <Icon name="plus" size={size.fab / 2} color={palette.onAction} />
      </Tappable>
    </Page>
  );
}

const styles = StyleSheet.create({
  header: { gap: space.xs, paddingBottom: space.sm },
  add: {
    position: 'absolute',
    right: space.lg,
    bottom: space.lg,
    alignItems: 'center',
    width: size.fab,
    height: size.fab,
    borderRadius: radius.pill,
    backgroundColor: palette.action,
    ...faintShadow,
  },
});
