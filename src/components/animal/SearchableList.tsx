import { useMemo, useState, type ReactElement } from 'react';

import { useLocale } from '@/hooks/useLocale';
import type { HerdEntry } from '@/models/herd';
import { search } from '@/selectors/search';

import { EmptyState } from '../ui/EmptyState';
import { SearchBar } from '../ui/SearchBar';
import { VirtualList } from '../ui/VirtualList';

interface Props<Entry> {
  entries: readonly Entry[];
  renderEntry(entry: Entry, previous: Entry | undefined): ReactElement;
  /** `found` is `entries` itself while nothing is typed. */
  header?(found: readonly Entry[]): ReactElement | null;
  /** Shown when there are no entries at all. */
  emptyText: string;
  onQuery?(query: string): void;
}

export function SearchableList<Entry extends HerdEntry>({
  entries,
  renderEntry,
  header,
  emptyText,
  onQuery,
}: Props<Entry>): ReactElement {
  const { t } = useLocale();
  const [query, setQuery] = useState('');
  const shown = useMemo(() => search(entries, query), [entries, query]);
  return (
    <>
      <SearchBar
        query={query}
        onChange={(text) => {
          setQuery(text);
          onQuery?.(text);
        }}
      />
      <VirtualList
        data={shown}
        resetKey={query}
        renderItem={({ item, index }) => renderEntry(item, shown[index - 1])}
        ListHeaderComponent={header?.(shown)}
        ListEmptyComponent={<EmptyState title={entries.length > 0 ? t.list.noMatch : emptyText} />}
      />
    </>
  );
}
