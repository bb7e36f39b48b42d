import { useCallback, useMemo, useState } from 'react';

import type { Animal } from '@/models/types';

import { useBook, useHerd } from '../useBook';

export interface Selection {
  /** Null unless she is selecting. */
  ticked: ReadonlySet<string> | null;
  /** In tag order. */
  animals: readonly Animal[];
  last: Animal | undefined;
  /** Starts selecting too. An ancestor on paper can't be ticked. */
  tick(animalIds: readonly string[], isTicked: boolean): void;
  stop(): void;
}

/** The ticks belong to the animals and not to the rows, so they outlast any search or filter. */
export function useSelection(): Selection {
  const book = useBook();
  const herd = useHerd();
  const [ticked, setTicked] = useState<ReadonlySet<string> | null>(null);
  const [lastId, setLastId] = useState<string | null>(null);
  const tick = useCallback(
    (animalIds: readonly string[], isTicked: boolean) => {
      const ids = animalIds.filter((id) => book.state.herd.get(id)?.isAncestorOnly === false);
      setLastId(isTicked && ids.length === 1 ? ids[0] : null);
      setTicked((before) => {
        const after = new Set(before);
        for (const id of ids) after[isTicked ? 'add' : 'delete'](id);
        return after;
      });
    },
    [book],
  );
  return {
    ticked,
    animals: useMemo(() => (ticked ? herd.animals.filter(({ id }) => ticked.has(id)) : []), [herd, ticked]),
    last: herd.get(lastId),
    tick,
    stop: () => setTicked(null),
  };
}
