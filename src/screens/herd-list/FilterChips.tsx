import { memo, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { FlockChip } from '@/components/animal/FlockChip';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { useLocale } from '@/hooks/useLocale';
import { activeFilters, type Filters } from '@/selectors/filters';
import { size, space } from '@/theme';

import { filterChoices, type FilterChoices } from './filterChoices';

const ALWAYS_OFFERED: readonly (keyof Filters)[] = ['sex', 'breed', 'status'];

const ifAny = <Name,>(name: Name | null): Name[] => (name === null ? [] : [name]);

interface Props {
  filters: Filters;
  onChange(filters: Filters): void;
}

/** The filters in force come first and wrap, so that each is in view. The others slide sideways after them. */
export const FilterChips = memo(function FilterChips({ filters, onChange }: Props): ReactElement {
  const { fiberColor, flock, shortlist } = filters;
  const all = filterChoices(useLocale(), ifAny(fiberColor), ifAny(flock), ifAny(shortlist));
  const chips = (groups: readonly FilterChoices[], isSelected: boolean) =>
    groups.flatMap(({ key, choices }) =>
      choices
        .filter(([value]) => (filters[key] === value) === isSelected)
        .map(([value, label]) => (
          <Chip
            key={`${key} ${value}`}
            role="checkbox"
            label={label}
            isSelected={isSelected}
            onPress={() => onChange({ ...filters, [key]: isSelected ? null : value })}
          />
        )),
    );
  return (
    <ChipRow>
      {chips(all, true)}
      <ScrollView
        // So that the row goes back to its front after each choice.
        key={activeFilters(filters).join()}
        horizontal
        testID="sideways"
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.rest}
        contentContainerStyle={styles.row}
      >
        {flock === null && (
          <FlockChip flock={null} onChange={(chosen) => onChange({ ...filters, flock: chosen })} />
        )}
        {chips(
          all.filter(({ key }) => ALWAYS_OFFERED.includes(key)),
          false,
        )}
      </ScrollView>
    </ChipRow>
  );
});

const styles = StyleSheet.create({
  rest: { flexGrow: 1, flexBasis: size.halfButton, marginRight: -space.lg },
  row: { gap: space.sm, paddingRight: space.lg },
});
