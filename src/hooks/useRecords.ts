import { useCallback, useEffect, useMemo, useState } from 'react';

import type { Failure } from '@/models/failure';
import type { ByAnimal, CalendarDay, HistoryName, Mating, Records } from '@/models/types';
import type { Done } from '@/storage/actions/action';
import { cachedRecords, type Cached } from '@/storage/historyCache';

import { useBook, useBookState } from './useBook';

export interface Loadable<Value> {
  /** Undefined until it has been read. */
  records: Value | undefined;
  failure: Failure | null;
}

const NONE: readonly never[] = [];

function useLoading(
  isNeeded: boolean,
  load: (isWanted: () => boolean) => Promise<Done | Failure>,
): Failure | null {
  const [failure, setFailure] = useState<Failure | null>(null);
  useEffect(() => {
    let isWanted = isNeeded;
    if (isNeeded)
      void load(() => isWanted).then((outcome) => setFailure(outcome.kind === 'failed' ? outcome : null));
    return () => void (isWanted = false);
  }, [isNeeded, load]);
  return isNeeded ? failure : null;
}

/** The records that name an animal, read from storage the first time that they are needed. */
export function useRecords<Name extends HistoryName>(
  name: Name,
  animalId: string | null,
): Loadable<readonly Records[Name][]> {
  const book = useBook();
  const records = useBookState((state) =>
    animalId === null ? NONE : cachedRecords<Records[Name]>(state.histories[name], animalId),
  );
  const load = useCallback(() => book.load(name, [animalId!]), [book, name, animalId]);
  return { records, failure: useLoading(records === undefined, load) };
}

/** Holds at least the records of these animals. Once it has, it stays while those of further animals are read. */
export function useRecordsOf<Name extends HistoryName>(
  name: Name,
  animalIds: readonly string[],
): Loadable<ByAnimal<Records[Name]>> {
  const book = useBook();
  const cached: Cached<Records[Name]> = useBookState(({ histories }) => histories[name]);
  const isRead = useMemo(() => animalIds.every((id) => cachedRecords(cached, id)), [cached, animalIds]);
  const [wasRead, setWasRead] = useState(isRead);
  if (isRead && !wasRead) setWasRead(true);
  const load = useCallback(() => book.load(name, animalIds), [book, name, animalIds]);
  return { records: isRead || wasRead ? cached.byAnimal : undefined, failure: useLoading(!isRead, load) };
}

/** Every dam's matings from that day on. */
export function useMatingsSince(since: CalendarDay, isNeeded = true): Loadable<ByAnimal<Mating>> {
  const book = useBook();
  const records = useBookState(({ recentMatings: read }) =>
    isNeeded && read && read.since <= since ? read.byAnimal : undefined,
  );
  const load = useCallback(() => book.loadMatingsSince(since), [book, since]);
  return { records, failure: useLoading(isNeeded && records === undefined, load) };
}

/** A whole collection, read only once it is needed. */
export function useAllRecords<Name extends HistoryName>(
  name: Name,
  isNeeded = true,
): Loadable<ByAnimal<Records[Name]>> {
  const book = useBook();
  const records = useBookState(({ histories }) => {
    const { byAnimal, isWhole }: Cached<Records[Name]> = histories[name];
    return isNeeded && isWhole ? byAnimal : undefined;
  });
  const load = useCallback((isWanted: () => boolean) => book.loadAll(name, isWanted), [book, name]);
  return { records, failure: useLoading(isNeeded && records === undefined, load) };
}
