import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { IconButton, TextButton } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import type { HerdList } from '@/hooks/useHerdList';
import { useLocale } from '@/hooks/useLocale';
import { activeFilters } from '@/selectors/filters';
import { palette, space } from '@/theme';

import { FilterChips } from './FilterChips';
import { FilterPage } from './FilterPage';

/** The filters, the count and the order, above the rows. */
export function ListControls({ list }: { list: HerdList }): ReactElement {
  const { t, failure } = useLocale();
  const [isChoosing, setChoosing] = useState(false);
  const { filters, sort, reading } = list;
  // With no rows left, the empty list has that button itself.
  const canClear = activeFilters(filters).length > 0 && list.shown.length > 0;
  const Opener = canClear ? IconButton : TextButton;
  return (
    <View>
      <FilterChips filters={filters} onChange={list.setFilters} />
      <View style={styles.line}>
        <View style={styles.count}>
          <AppText variant="label" color={palette.secondaryText} aria-live="polite">
            {t.list.count(list.matching, list.total)}
          </AppText>
          {(sort !== 'tag' || reading === 'loading') && (
            <AppText variant="small">{reading === 'loading' ? t.list.sorting : t.list.sort[sort]}</AppText>
          )}
        </View>
        {canClear && <TextButton label={t.list.clearFilters} onPress={list.clearFilters} />}
        <Opener icon="tune" label={t.list.filterAndSort} onPress={() => setChoosing(true)} />
      </View>
      {reading && reading !== 'loading' && <Notice tone="error" text={failure(reading, 'read')} />}
      {isChoosing && <FilterPage list={list} onClose={() => setChoosing(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.md },
  count: { flexGrow: 1 },
});
