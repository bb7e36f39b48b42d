import { useEffect, useEffectEvent, useState } from 'react';

import { causeSpeller } from '@/i18n/spellers';
import { AMOUNT_DECIMALS } from '@/models/animalRules';
import { currentDay } from '@/models/dates';
import { animalLabel } from '@/models/earTag';
import type { GroupAction } from '@/models/enums';
import type { Failure } from '@/models/failure';
import type { GroupOrder, OrderField, OrderIssues } from '@/models/group/order';
import type { Screening } from '@/models/group/suitability';
import { parseDecimal } from '@/models/numbers';
import { finishAt, inSlices } from '@/models/pace';
import { lineOrNull, tidy } from '@/models/text';
import type { Animal, CalendarDay } from '@/models/types';
import type { Invalid } from '@/storage/actions/action';
import { actOnGroup, screenGroup, type GroupDone, type Screened } from '@/storage/actions/group/group';

import { useDraft, type Form } from '../form/useDraft';
import { nextPaint } from '../nextPaint';
import { useUndoOffer } from '../undo/useUndoOffer';
import { useBook } from '../useBook';
import { useLocale } from '../useLocale';

export interface GroupTarget {
  action: GroupAction;
  animals: readonly Animal[];
  sireIds?: GroupOrder['sireIds'];
}

type TypedField = 'flock' | 'buyer' | 'salePrice' | 'cause' | 'product' | 'note';

export interface GroupDraft
  extends Record<TypedField, string>, Pick<GroupOrder, 'lastDate' | 'sireIds' | 'insistsOn'> {
  date: CalendarDay | null;
  isWithoutFlock: boolean;
}

export interface GroupForm extends Form<GroupDraft, OrderField> {
  /** The latest. Undefined at first, and while a date or the sire is wanting. */
  screening: Screening | undefined;
  /** It is for an earlier draft. */
  isScreening: boolean;
  readFailure: Failure | null;
}

function orderOf(action: GroupAction, { isWithoutFlock, ...draft }: GroupDraft): GroupOrder {
  return {
    ...draft,
    action,
    date: draft.date ?? '',
    lastDate: draft.lastDate === draft.date ? null : draft.lastDate,
    flock: lineOrNull(draft.flock),
    buyer: lineOrNull(draft.buyer),
    salePrice: parseDecimal(draft.salePrice, AMOUNT_DECIMALS),
    cause: causeSpeller()(draft.cause) || null,
    product: lineOrNull(draft.product) ?? '',
    note: tidy(draft.note) || null,
  };
}

/** An empty flock or last day has a meaning, which must not be saved for want of an answer. */
function unanswered(
  action: GroupAction,
  { flock, isWithoutFlock, lastDate }: GroupDraft,
): OrderField | undefined {
  if (action === 'move' && flock.trim() === '' && !isWithoutFlock) return 'flock';
  return action === 'mate' && lastDate === null ? 'lastDate' : undefined;
}

export function useGroupForm(
  { action, animals, sireIds = [] }: GroupTarget,
  { onSaved, onUndone }: { onSaved(): void; onUndone?(): void },
): GroupForm {
  const book = useBook();
  const { group } = useLocale().t;
  const offerUndo = useUndoOffer();
  const [ids] = useState(() => animals.map(({ id }) => id));
  const form = useDraft<GroupDraft, OrderField, GroupDone>(
    () => ({
      ...{ flock: '', buyer: '', salePrice: '', cause: '', product: '', note: '' },
      date: currentDay(),
      lastDate: null,
      sireIds,
      insistsOn: [],
      isWithoutFlock: false,
    }),
    (draft) => {
      const field = unanswered(action, draft);
      return field
        ? async () => ({ kind: 'invalid', issues: { [field]: { code: 'required' } } })
        : actOnGroup(ids, orderOf(action, draft));
    },
    (_, outcome) => {
      const { suited } = outcome;
      offerUndo(
        group.done[action](suited.length === 1 ? animalLabel(suited[0]) : group.animals(suited.length)),
        outcome,
        onUndone,
      );
      onSaved();
    },
  );

  // What is typed for the record alone changes no animal's fate, and must not judge them all again.
  const order = { ...orderOf(action, form.draft), buyer: null, salePrice: null, cause: null, note: null };
  const key = unanswered(action, form.draft) === 'flock' ? '' : JSON.stringify(order);
  const [screened, setScreened] = useState<{
    key: string;
    outcome?: Screened | Invalid<OrderIssues> | Failure;
  }>();
  const screen = useEffectEvent(async () => {
    if (key === '') return undefined;
    if (action === 'mate')
      await finishAt(inSlices(), book.state.herd.pedigree.prepare(order.sireIds.filter((id) => id !== null)));
    return book.preview(screenGroup(ids, order));
  });
  useEffect(() => {
    let isWanted = true;
    void nextPaint()
      .then(() => (isWanted ? screen() : undefined))
      .then((outcome) => isWanted && setScreened({ key, outcome }));
    return () => void (isWanted = false);
  }, [key]);

  const outcome = screened?.outcome;
  return {
    ...form,
    screening: outcome?.kind === 'screened' ? outcome : undefined,
    isScreening: screened?.key !== key,
    readFailure: outcome?.kind === 'failed' ? outcome : null,
  };
}
