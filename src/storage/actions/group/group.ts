import { firstUnanswered } from '@/models/doubts';
import type { GroupAction } from '@/models/enums';
import { checkOrder, DECIDING_FIELDS, type GroupOrder, type OrderIssues } from '@/models/group/order';
import {
  GROUP_DOUBTS,
  unsuitedFor,
  type GroupDoubt,
  type Screening,
  type Unsuited,
} from '@/models/group/suitability';
import { addTo, sortByNumber } from '@/models/groups';
import { hasIssues } from '@/models/issues';
import type { Animal } from '@/models/types';
import { undoable, type Undo } from '@/storage/undo/inverse';
import { withStoredUndo } from '@/storage/undo/storedUndo';

import { judgeCheck, judgeMating } from './breeding';
import { judgeLeaving, judgeMove, judgeTreatment } from './keeping';
import type { Effect, Judge } from './verdict';
import { done, type ActionContext, type BookAction, type Done, type Invalid, type Refusal } from '../action';

const JUDGES: Record<GroupAction, Judge> = {
  treat: judgeTreatment,
  move: judgeMove,
  mate: judgeMating,
  pregnant: judgeCheck,
  empty: judgeCheck,
  sell: judgeLeaving,
  die: judgeLeaving,
  cull: judgeLeaving,
};

async function judgeAll(
  animalIds: readonly string[],
  order: GroupOrder,
  context: ActionContext,
): Promise<{ screening: Screening; effects: (() => Effect)[] }> {
  const animals = animalIds.flatMap((id) => context.herd.get(id) ?? []);
  const bars = animals.map((animal) => unsuitedFor(order.action, animal, order.date));
  const judge = await JUDGES[order.action](
    order,
    animals.filter((_, index) => !bars[index]),
    context,
  );

  const suited: Animal[] = [];
  const effects: (() => Effect)[] = [];
  const [unsuited, doubted] = [new Map<Unsuited, Animal[]>(), new Map<GroupDoubt, Animal[]>()];
  animals.forEach((animal, index) => {
    const verdict = bars[index] ?? judge(animal);
    if (typeof verdict === 'string') return addTo(unsuited, verdict, animal);
    const doubts = GROUP_DOUBTS.filter((doubt) => verdict.doubts?.[doubt]);
    for (const doubt of doubts) addTo(doubted, doubt, animal);
    if (!doubts.every((doubt) => order.insistsOn.includes(doubt))) return;
    suited.push(animal);
    effects.push(verdict.effect);
  });
  const inOrder = sortByNumber([...doubted], ([doubt]) => GROUP_DOUBTS.indexOf(doubt));
  return { screening: { suited, unsuited: [...unsuited], doubted: inOrder }, effects };
}

export type Screened = Screening & { kind: 'screened' };

/** Which animals the order would take in, and why it leaves out the others. Its text may still be unfinished. */
export function screenGroup(
  animalIds: readonly string[],
  order: GroupOrder,
): BookAction<Screened | Invalid<OrderIssues>> {
  return async (context) => {
    const issues = checkOrder(order, context.herd, context.today);
    if (DECIDING_FIELDS.some((field) => issues[field])) return { kind: 'invalid', issues };
    return { kind: 'screened', ...(await judgeAll(animalIds, order, context)).screening };
  };
}

export interface GroupDone extends Done {
  suited: Animal[];
  undo: Undo;
}

/** One change for all the animals that the order suits. That to more than one can be undone after a restart too. */
export function actOnGroup(
  animalIds: readonly string[],
  order: GroupOrder,
): BookAction<GroupDone | Refusal<OrderIssues>> {
  return async (context) => {
    const issues = checkOrder(order, context.herd, context.today);
    if (hasIssues(issues)) return { kind: 'invalid', issues };
    const {
      screening: { suited },
      effects: toWorkOut,
    } = await judgeAll(animalIds, order, context);
    const effects = toWorkOut.map((effect) => effect());

    const sireIssue = effects.find((effect) => effect.sireIssue)?.sireIssue;
    if (sireIssue) return { kind: 'invalid', issues: { sireIds: sireIssue } };
    const unanswered = firstUnanswered(
      effects.flatMap(({ questions = [] }) => questions),
      context.answers,
    );
    if (unanswered) return unanswered;

    const all = <Item>(partOf: (effect: Effect) => readonly Item[] | undefined) =>
      effects.flatMap((effect) => partOf(effect) ?? []);
    const change = {
      animals: { save: all(({ animals }) => animals) },
      matings: { save: all(({ matings }) => matings?.save), remove: all(({ matings }) => matings?.remove) },
      treatments: { save: all(({ treatments }) => treatments) },
    };
    const write = async () => ({ ...done(change), suited });
    const group = { action: order.action, animals: suited.length };
    return (suited.length > 1 ? withStoredUndo(write, context.createId(), group) : undoable(write))(context);
  };
}
