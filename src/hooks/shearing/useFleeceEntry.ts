import { useMemo, useRef, useState } from 'react';

import { currentDay } from '@/models/dates';
import { YES } from '@/models/doubts';
import { FIBER_MEASURES, type FiberMeasure } from '@/models/enums';
import type { Failure } from '@/models/failure';
import type { FieldIssues, Issue } from '@/models/issues';
import { recordOf } from '@/models/recordOf';
import { checkRecordDate, parseMeasure } from '@/models/recordRules';
import type { CalendarDay, FiberRecord } from '@/models/types';
import { matchTag, type TagMatch } from '@/selectors/search';
import { saveFiberRecord } from '@/storage/actions/records';
import { undoable } from '@/storage/undo/inverse';
import { isSameRecord } from '@/storage/undo/steps';

import type { FleeceUndo } from './useFleeceUndo';
import type { Shearing } from './useShearingDay';
import { useDoubts, type Asking } from '../form/useDoubts';
import { useBook, useHerd, useSettings } from '../useBook';
import { useTask } from '../useTask';

const BLANK = { tag: '', fleeceWeightKg: '', micron: '', stapleLengthMm: '' };
type EntryField = keyof typeof BLANK;

export interface FleeceEntry extends TagMatch {
  bind(field: EntryField): { value: string; issue?: Issue; onChange(text: string): void };
  /** That animal's fleece of this season, if it has one. */
  shorn: FiberRecord | undefined;
  /** The last entry, for as long as it stands. */
  saved: FiberRecord | undefined;
  hasText: boolean;
  failure: Failure | null;
  asking: Asking | null;
  save(): void;
}

export function useFleeceEntry(
  shearing: Shearing,
  { enter }: FleeceUndo,
  onCleared: () => void,
): FleeceEntry {
  const book = useBook();
  const herd = useHerd();
  const { fleeceUnit } = useSettings();
  const { run } = useTask();
  const { asking, ask, runAsking } = useDoubts();
  const [draft, setDraft] = useState(BLANK);
  // On a slow phone she starts on the next animal before the save has ended.
  const typedSinceSave = useRef<Partial<typeof BLANK> | null>(null);
  const [issues, setIssues] = useState<FieldIssues<EntryField | 'shearDate'>>({});
  const [failure, setFailure] = useState<Failure | null>(null);
  const [saved, setSaved] = useState<FiberRecord>();
  const { animal, offers } = useMemo(() => matchTag(herd.members, draft.tag), [herd, draft.tag]);

  function tagIssue(): Issue | undefined {
    if (draft.tag.trim() === '') return { code: 'required' };
    return animal ? undefined : { code: offers.length > 0 ? 'tagAmbiguous' : 'tagUnknown' };
  }

  async function settleDay(): Promise<CalendarDay | null> {
    const today = currentDay();
    const doubt = shearing.newDayDoubt(today);
    if (!doubt) return shearing.day;
    const answer = await ask(doubt);
    if (!answer) return null;
    const day = answer === YES ? today : shearing.day;
    shearing.setDay(day);
    return day;
  }

  async function save(): Promise<void> {
    const typed: Partial<Record<FiberMeasure, string>> = draft;
    const measures = recordOf(FIBER_MEASURES, (measure) =>
      parseMeasure(typed[measure] ?? '', measure, fleeceUnit),
    );
    setFailure(null);
    typedSinceSave.current = null;
    if (!animal || measures.fleeceWeightKg === null) {
      return setIssues({
        tag: tagIssue(),
        fleeceWeightKg: measures.fleeceWeightKg === null ? { code: 'required' } : undefined,
      });
    }
    const shearDate = await settleDay();
    if (!shearDate) return;
    const action = saveFiberRecord({ id: book.createId(), animalId: animal.id, shearDate, ...measures });
    const outcome = await enter(() => runAsking(undoable(action)));
    if (outcome.kind === 'failed') setFailure(outcome);
    if (outcome.kind === 'invalid') setIssues(outcome.issues);
    if (outcome.kind !== 'done') return;
    setSaved(outcome.change!.fiberRecords!.save![0]);
    setDraft(Object.assign({ ...BLANK }, typedSinceSave.current));
    setIssues({});
    if (!typedSinceSave.current) onCleared();
  }

  // Either another tag or another date settles it.
  const dateIssue = issues.shearDate && animal && checkRecordDate(shearing.day ?? '', animal, currentDay());

  return {
    bind: (field) => ({
      value: draft[field],
      issue: issues[field] ?? (field === 'tag' ? dateIssue : undefined),
      onChange(text) {
        typedSinceSave.current = { ...typedSinceSave.current, [field]: text };
        setDraft((before) => ({ ...before, [field]: text }));
        if (issues[field]) setIssues({ ...issues, [field]: undefined });
      },
    }),
    animal,
    offers,
    shorn: animal && shearing.fleeceOf(animal.id),
    saved: saved && shearing.fleeces.find((record) => isSameRecord(record, saved)),
    hasText: Object.values(draft).some(Boolean),
    failure,
    asking,
    save: () => shearing.isReady && void run(save),
  };
}
