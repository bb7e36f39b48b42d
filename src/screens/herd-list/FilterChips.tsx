import { memo, type ReactElement } from 'react';

import { Chip, ChipRow } from '@/components/ui/Chip';
import { useLocale } from '@/hooks/useLocale';
import { BREEDS, SEXES, STATUSES } from '@/models/enums';
import type { Filters } from '@/selectors/search';

interface Props {
  filters: Filters;
  onChange(filters: Filters): void;
}

export const FilterChips = memo(function FilterChips({ filters, onChange }: Props): ReactElement {
  const { t } = useLocale();
  function chip<Key extends keyof Filters>(key: Key, value: Filters[Key], label: string): ReactElement {
    const isSelected = filters[key] === value;
    const toggle = () => onChange({ ...filters, [key]: isSelected ? null : value });
    return <Chip key={value} role="checkbox" label={label} isSelected={isSelected} onPress={toggle} />;
  }
  return (
    <ChipRow>
      {SEXES.map((sex) => chip('sex', sex, t.sex[sex]))}
      {BREEDS.map((breed) => chip('breed', breed, breed))}
      {STATUSES.map((status) => chip('status', status, t.status[status]))}
    </ChipRow>
  );
});
