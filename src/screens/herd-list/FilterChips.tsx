import { memo, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { useLocale } from '@/hooks/useLocale';
import type { Filters } from '@/selectors/filters';
import { space } from '@/theme';

import { filterChoices } from './filterChoices';

const ALWAYS_SHOWN = 3;

interface Props {
  filters: Filters;
  onChange(filters: Filters): void;
}

/** One row that slides sideways. A filter chosen on the filter page joins it at the front. */
export const FilterChips = memo(function FilterChips({ filters, onChange }: Props): ReactElement {
  const all = filterChoices(useLocale(), filters.fiberColor === null ? [] : [filters.fiberColor]);
  const chosen = all
    .slice(ALWAYS_SHOWN)
    .map(({ key, choices }) => ({ key, choices: choices.filter(([value]) => value === filters[key]) }));
  return (
    <ScrollView
      // So that the row goes back to its front, where the new chip is.
      key={chosen.flatMap(({ choices }) => choices).join()}
      horizontal
      testID="sideways"
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.toEdges}
      contentContainerStyle={styles.row}
    >
      {[...chosen, ...all.slice(0, ALWAYS_SHOWN)].flatMap(({ key, choices }) =>
        choices.map(([value, label]) => {
          const isSelected = filters[key] === value;
          return (
            <Chip
              key={`${key} ${value}`}
              role="checkbox"
              label={label}
              isSelected={isSelected}
              onPress={() => onChange({ ...filters, [key]: isSelected ? null : value })}
            />
          );
        }),
      )}
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  toEdges: { marginHorizontal: -space.lg },
  row: { gap: space.sm, paddingHorizontal: space.lg },
});
