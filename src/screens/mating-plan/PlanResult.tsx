import { useMemo, useState, type ReactElement } from 'react';

import { AnimalRow } from '@/components/animal/AnimalRow';
import { PairMarks } from '@/components/animal/PairMarks';
import { SearchableList } from '@/components/animal/SearchableList';
import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Button, ButtonRow } from '@/components/ui/Button';
import { Card, Fact } from '@/components/ui/Card';
import { ListHeading } from '@/components/ui/ListHeading';
import { useHerd } from '@/hooks/useBook';
import { useLocale } from '@/hooks/useLocale';
import type { MatingPlanner } from '@/hooks/useMatingPlan';
import { usePenList } from '@/hooks/usePenList';
import type { Messages } from '@/i18n/en';
import {
  isUnproven,
  meanInbreeding,
  pairsBySire,
  type MatingPlan,
  type Pair,
  type PlanRequest,
  type UnplacedDam,
} from '@/models/breeding/matingPlan';
import { animalLabel } from '@/models/earTag';
import type { Herd, HerdEntry } from '@/models/herd';
import { SirePicker } from '@/screens/mating-check/SirePicker';
import { palette } from '@/theme';

type Line = HerdEntry & { heading: string } & ({ pair: Pair } | { unplaced: UnplacedDam });

function linesOf(plan: MatingPlan, request: PlanRequest, herd: Herd, t: Messages): Line[] {
  const entries = new Map(herd.entries.map((entry) => [entry.animal.id, entry]));
  const limits = new Map(request.sires.map(({ animal, limit }) => [animal.id, limit]));
  return [
    ...plan.unplaced.map((unplaced) => ({
      ...entries.get(unplaced.dam.id)!,
      heading: t.plan.notPlaced,
      unplaced,
    })),
    ...pairsBySire(plan.pairs).flatMap(([sire, pairs]) => {
      const heading = t.plan.sireLoad(animalLabel(sire), pairs.length, limits.get(sire.id)!);
      return pairs.map((pair) => ({ ...entries.get(pair.dam.id)!, heading, pair }));
    }),
  ];
}

export function PlanResult({
  planner,
  plan,
  request,
}: {
  planner: MatingPlanner;
  plan: MatingPlan;
  request: PlanRequest;
}): ReactElement {
  const { t, format } = useLocale();
  const herd = useHerd();
  const printPenList = usePenList();
  const [movingId, setMovingId] = useState<string | null>(null);
  const lines = useMemo(() => linesOf(plan, request, herd, t), [plan, request, herd, t]);
  const moving = herd.get(movingId);
  const isFixed = ({ dam, sire }: Pair) => planner.fixed.get(dam.id) === sire.id;
  const unproven = plan.pairs.filter((pair) => isUnproven(pair, herd)).length;

  function marksOf(line: Line): ReactElement {
    if ('unplaced' in line) {
      const { reason, sire, dam } = line.unplaced;
      return (
        <AppText variant="small" color={palette.error}>
          {t.plan.unplaced[reason](sire ? animalLabel(sire) : dam.breed)}
        </AppText>
      );
    }
    return (
      <>
        <PairMarks inbreeding={line.pair.inbreeding} isParentUnknown={isUnproven(line.pair, herd)} />
        {isFixed(line.pair) && <Badge label={t.plan.fixed} tone="good" />}
      </>
    );
  }

  function release(damId: string): void {
    setMovingId(null);
    planner.release(damId);
  }

  const header = (
    <Card title={t.plan.placed(plan.pairs.length, request.dams.length)}>
      {plan.pairs.length > 0 && (
        <Fact label={t.plan.mean} value={format.percent(meanInbreeding(plan.pairs))} />
      )}
      {plan.pairs.length > 0 && <Fact label={t.plan.byChance} value={format.percent(plan.byChance)} />}
      <AppText variant="small">
        {[t.plan.resultHint, unproven > 0 && t.plan.unproven(unproven)].filter(Boolean).join(' ')}
      </AppText>
      <ButtonRow>
        <Button
          label={t.plan.penList}
          onPress={() => printPenList(plan.pairs)}
          disabled={plan.pairs.length === 0}
        />
        {planner.fixed !== request.fixed && (
          <Button label={t.plan.again} onPress={() => planner.make(request.dams, request.sires)} />
        )}
      </ButtonRow>
    </Card>
  );

  return (
    <>
      <SearchableList
        entries={lines}
        emptyText={t.plan.noDams}
        header={header}
        renderEntry={(line, previous) => (
          <>
            {line.heading !== previous?.heading && (
              <ListHeading text={line.heading} isWarning={'unplaced' in line} />
            )}
            <AnimalRow animal={line.animal} marks={marksOf(line)} onPress={setMovingId} />
          </>
        )}
      />
      {moving && (
        <SirePicker
          dam={moving}
          among={
            new Set(request.sires.flatMap(({ animal }) => (animal.breed === moving.breed ? animal.id : [])))
          }
          onPick={({ animal: sire, inbreeding }) => planner.fix({ dam: moving, sire, inbreeding })}
          onClose={() => setMovingId(null)}
          footer={
            planner.fixed.has(moving.id) && (
              <Button label={t.plan.release} onPress={() => release(moving.id)} />
            )
          }
        />
      )}
    </>
  );
}
