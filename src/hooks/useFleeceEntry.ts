import { useMemo, useState } from 'react';

import { FIBER_MEASURES, type FiberMeasure } from '@/models/enums';
import type { Failure } from '@/models/failure';
import type { FieldIssues, Issue } from '@/models/issues';
import { recordOf } from '@/models/recordOf';
import { parseMeasure } from '@/models/recordRules';
import type { FiberRecord } from '@/models/types';
import { matchTag, type TagMatch } from '@/selectors/search';
import { saveFiberRecord } from '@/storage/actions/records';

import { useBook, useHerd, useSettings } from './useBook';
import type { Shearing } from './useShearingDay';
import { useTask } from './useTask';

const BLANK = { tag: '', fleeceWeightKg: '', micron: '', stapleLengthMm: '' };
type EntryField = keyof typeof BLANK;

export interface FleeceEntry extends TagMatch {
  bind(field: EntryField): { value: string; issue?: Issue; onChange(text: string): void };
  /** That animal's fleece of this season, if it has one. */
  shorn: FiberRecord | undefined;
  hasText: boolean;
  failure: Failure | null;

  /** Saving would replace a figure or shear the animal twice, and waits for an answer. */
  isAsking: boolean;
  save(): void;
  replace(): void;
  keep(): void;
}

export function useFleeceEntry(shearing: Shearing, onSaved: () => void): FleeceEntry {
  const book = useBook();
  const herd = useHerd();
  const { fleeceUnit } = useSettings();
  const { run } = useTask();
  const [draft, setDraft] = useState(BLANK);
  const [issues, setIssues] = useState<FieldIssues<EntryField>>({});
  const [failure, setFailure] = useState<Failure | null>(null);
  const [isAsking, setAsking] = useState(false);
  const { animal, offers } = useMemo(() => matchTag(herd.members, draft.tag), [herd, draft.tag]);
  const shorn = animal && shearing.fleeceOf(animal.id);

  function tagIssue(): Issue | undefined {
    if (draft.tag.trim() === '') return { code: 'required' };
    return animal ? undefined : { code: offers.length > 0 ? 'tagAmbiguous' : 'tagUnknown' };
  }

  async function save(canReplace: boolean): Promise<void> {
    const typed: Partial<Record<FiberMeasure, string>> = draft;
    const measures = recordOf(FIBER_MEASURES, (measure) =>
      parseMeasure(typed[measure] ?? '', measure, fleeceUnit),
    );
    setAsking(false);
    setFailure(null);
    if (!animal || measures.fleeceWeightKg === null) {
      return setIssues({
        tag: tagIssue(),
        fleeceWeightKg: measures.fleeceWeightKg === null ? { code: 'required' } : undefined,
      });
    }
    const action = saveFiberRecord(
      { id: book.createId(), animalId: animal.id, shearDate: shearing.day ?? '', ...measures },
      { canReplace },
    );
    const outcome = await (shorn && !canReplace ? book.preview(action) : book.run(action));
    if (outcome.kind === 'failed') return setFailure(outcome);
    if (
      outcome.kind === 'invalid' &&
      Object.values(outcome.issues).some((issue) => issue && issue.code !== 'measureTaken')
    ) {
      const shown = recordOf(FIBER_MEASURES, (measure) =>
        outcome.issues[measure]?.code === 'measureTaken' ? undefined : outcome.issues[measure],
      );
      return setIssues({ ...shown, tag: outcome.issues.shearDate });
    }
    if (outcome.kind !== 'done' || (shorn && !canReplace)) return setAsking(true);
    shearing.add(outcome.change!.fiberRecords!.save![0]);
    setDraft(BLANK);
    setIssues({});
    onSaved();
  }

  return {
    bind: (field) => ({
      value: draft[field],
      issue: issues[field],
      onChange(text) {
        setDraft((before) => ({ ...before, [field]: text }));
        if (issues[field]) setIssues({ ...issues, [field]: undefined });
      },
    }),
    animal,
    offers,
    shorn,
    hasText: Object.values(draft).some(Boolean),
    failure,
    isAsking,
    save: () => shearing.isReady && void run(() => save(false)),
    replace: () => void run(() => save(true)),
    keep: () => setAsking(false),
  };
}
