import pLimit from 'p-limit';
import { useReducer, useRef, useState } from 'react';

import type { FiberRecord } from '@/models/types';
import type { HerdBook } from '@/storage/herdBook';
import { undoable, type Undo } from '@/storage/undo/inverse';
import { isSameRecord, recordIn } from '@/storage/undo/steps';
import { takeBack } from '@/storage/undo/takeBack';

import { useBook } from '../useBook';
import { useFleeceWeight } from './useFleeceWeight';
import { undoShortfall } from '../undo/useUndoOffer';
import { useLocale } from '../useLocale';
import { useToast } from '../useToast';

/** The entries made since the book was opened, in order, so that they outlast the screen. */
const ENTRIES = new WeakMap<HerdBook, Undo[]>();

export interface FleeceUndo {
  /** Runs a save in its turn, and keeps its undo. */
  enter<Outcome extends { kind: string; undo?: Undo }>(save: () => Promise<Outcome>): Promise<Outcome>;
  canUndo(record: FiberRecord): boolean;
  undo(record: FiberRecord): void;
}

const stepOf = ({ steps }: Undo) => steps.fiberRecords[0];

export function useFleeceUndo(): FleeceUndo {
  const book = useBook();
  const toast = useToast();
  const locale = useLocale();
  const weightOf = useFleeceWeight();
  // Each tap acts on what the taps before it have left, however far the screen lags behind.
  const [inTurn] = useState(() => pLimit(1));
  const [, redraw] = useReducer((count: number) => count + 1, 0);
  const lastUndone = useRef<Undo>(undefined);

  const entries = () => ENTRIES.get(book) ?? [];
  const latestOf = ({ id }: FiberRecord) =>
    entries()
      .filter((entry) => recordIn(stepOf(entry)).id === id)
      .pop();
  const tagOf = ({ animalId }: FiberRecord) => book.state.herd.get(animalId)?.earTag ?? locale.t.unknown;
  const { shearing } = locale.t;

  function keep(list: Undo[]): void {
    ENTRIES.set(book, list.filter(stepOf));
    redraw();
  }

  /** Gives the undo of that, if it worked. */
  async function reverse(undo: Undo | undefined): Promise<Undo | undefined> {
    const outcome = undo && (await book.run(undoable(takeBack(undo))));
    const shortfall = outcome && undoShortfall(outcome, locale);
    if (shortfall) toast(shortfall);
    return !shortfall && outcome?.kind === 'done' && stepOf(outcome.undo) ? outcome.undo : undefined;
  }

  async function putBack(): Promise<void> {
    const entry = await reverse(lastUndone.current);
    lastUndone.current = undefined;
    if (!entry) return;
    keep([...entries(), entry]);
    const record = stepOf(entry).after!;
    toast(shearing.backAt(weightOf(record), tagOf(record)));
  }

  /** One tap loses a weight that can't be taken again, so it says what it did, and can itself be taken back. */
  async function undo(record: FiberRecord): Promise<void> {
    const entry = latestOf(record);
    const undone = await reverse(entry);
    if (!undone) return;
    lastUndone.current = undone;
    keep(entries().filter((other) => other !== entry));
    const { before, after } = stepOf(undone);
    const isWeighed = after !== null && after.fleeceWeightKg !== null;
    toast(
      isWeighed
        ? shearing.backAt(weightOf(after), tagOf(record))
        : shearing.removed(weightOf(before!), tagOf(record)),
      {
        label: shearing.putBack,
        onPress: () => void inTurn(putBack),
      },
    );
  }

  return {
    enter: (save) =>
      inTurn(async () => {
        const outcome = await save();
        if (outcome.undo) keep([...entries(), outcome.undo]);
        return outcome;
      }),
    canUndo(record) {
      const entry = latestOf(record);
      return entry !== undefined && isSameRecord(stepOf(entry).after, record);
    },
    undo: (record) => void inTurn(() => undo(record)),
  };
}
