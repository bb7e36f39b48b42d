import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { TextButton } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import type { HerdList } from '@/hooks/herd-list/useHerdList';
import { useLocale } from '@/hooks/useLocale';
import { MIN_TESTED } from '@/models/breedingValues/passedOn';
import { neededToSort } from '@/selectors/sorts';
import { space } from '@/theme';

import { FilterChips } from './FilterChips';

/** The filters, and what they and the order do to the rows below. */
export function ListControls({ list }: { list: HerdList }): ReactElement {
  const { t, failure } = useLocale();
  const { filters, sort, reading, hidden, facts } = list;
  const isMixed = facts && (facts.passedOn ?? filters.shortlist) && facts.herd.counted !== facts.herd;
  // With no rows left, the empty list has that button itself.
  const canClear = list.isNarrowed && list.shown.length > 0;
  const lacking = facts?.passedOn?.lacking.find((trait) => trait === neededToSort(sort));
  const sorted = lacking ? t.passedOn.needs[lacking](MIN_TESTED) : sort !== 'tag' && t.list.sort[sort];
  const order = reading === 'loading' ? t.list.sorting : sorted;
  return (
    <View>
      <FilterChips filters={filters} onChange={list.setFilters} />
      <View style={styles.line}>
        {order && <AppText variant="small">{order}</AppText>}
        {hidden > 0 && list.shown.length > 0 ? (
          <TextButton icon="eye-outline" label={t.list.hidden(hidden)} onPress={list.showHidden} />
        ) : (
          canClear && <TextButton label={t.list.clearFilters} onPress={list.clearFilters} />
        )}
      </View>
      {isMixed && <AppText variant="small">{t.plan.withoutDemo}</AppText>}
      {reading && reading !== 'loading' && <Notice tone="error" text={failure(reading, 'read')} />}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.md,
  },
});
