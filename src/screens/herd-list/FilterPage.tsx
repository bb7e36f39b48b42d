import { useMemo, type ReactElement } from 'react';

import { ChoiceField } from '@/components/form/ChoiceField';
import { Button } from '@/components/ui/Button';
import { ModalPage } from '@/components/ui/ModalPage';
import { PageScrollView } from '@/components/ui/Page';
import type { HerdList } from '@/hooks/herd-list/useHerdList';
import { useHerd } from '@/hooks/useBook';
import { useLocale } from '@/hooks/useLocale';
import { DECIDING_LISTS } from '@/models/shortlists';
import { SORTS } from '@/selectors/sorts';

import { filterChoices } from './filterChoices';

export function FilterPage({ list, onClose }: { list: HerdList; onClose(): void }): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const herd = useHerd();
  const { filters, setFilters } = list;
  const colors = useMemo(
    () => [...new Set(herd.members.map(({ animal }) => animal.fiberColor))].filter(Boolean).sort(),
    [herd],
  );
  return (
    <ModalPage
      title={t.list.filterAndSort}
      onClose={onClose}
      footer={<Button variant="primary" label={t.list.show(list.matching)} onPress={onClose} />}
    >
      <PageScrollView>
        <ChoiceField
          label={t.list.sortBy}
          choices={SORTS}
          labelOf={(sort) => t.list.sort[sort]}
          value={list.sort}
          onChange={list.setSort}
        />
        {filterChoices(
          locale,
          colors,
          [...new Set([...herd.flocks, filters.flock ?? []].flat())],
          [...DECIDING_LISTS, 'noCria'],
        ).map(
          ({ key, choices }) =>
            choices.length > 0 && (
              <ChoiceField
                key={key}
                label={t.field[key]}
                choices={choices}
                labelOf={([, label]) => label}
                value={choices.find(([value]) => value === filters[key]) ?? null}
                onChange={([value]) => setFilters({ ...filters, [key]: value })}
                onClear={() => setFilters({ ...filters, [key]: null })}
              />
            ),
        )}
      </PageScrollView>
    </ModalPage>
  );
}
