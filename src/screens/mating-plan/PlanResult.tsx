import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AnimalRow } from '@/components/animal/AnimalRow';
import { PairMarks } from '@/components/animal/PairMarks';
import { SearchableList } from '@/components/animal/SearchableList';
import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Button, ButtonRow, TextButton } from '@/components/ui/Button';
import { Card, Fact } from '@/components/ui/Card';
import { ListHeading } from '@/components/ui/ListHeading';
import { usePenList } from '@/hooks/mating-plan/usePenList';
import type { PlanEdits } from '@/hooks/mating-plan/usePlanEdits';
import { useLocale } from '@/hooks/useLocale';
import { describeCarrying } from '@/i18n/matingNotes';
import { isUnproven, meanInbreeding, type MatingPlan, type PlanRequest } from '@/models/breeding/matingPlan';
import { animalLabel } from '@/models/earTag';
import type { Animal } from '@/models/types';
import { SirePicker } from '@/screens/mating-check/SirePicker';
import { historyOf, type BreedingBook } from '@/selectors/damHistories';
import { fitToBreed } from '@/selectors/planChoices';
import { palette, space } from '@/theme';

import { PlanCrop } from './PlanCrop';
import { planLines, type PlanLine } from './planLines';

interface Props {
  plan: MatingPlan;
  edits: PlanEdits;
  book: BreedingBook;
  /** A new plan's. In a saved one a dam can be given any fit sire of her breed. */
  sires?: PlanRequest['sires'];
  relinked?: ReadonlySet<string>;
  notes?: ReactNode;
  /** Offered under each sire's name. */
  onStartPen?(sire: Animal, dams: Animal[]): void;
  /** Buttons for the plan as a whole. */
  children: ReactNode;
}

export function PlanResult({
  plan,
  edits,
  book,
  sires,
  relinked,
  notes,
  onStartPen,
  children,
}: Props): ReactElement {
  const locale = useLocale();
  const { t, format } = locale;
  const { herd } = book;
  const printPenList = usePenList(book);
  const [movingId, setMovingId] = useState<string | null>(null);
  const lines = useMemo(() => planLines(plan, sires, herd, t), [plan, sires, herd, t]);
  const moving = herd.get(movingId);
  const { pairs, byChance } = plan;
  const unproven = pairs.filter((pair) => isUnproven(pair, herd)).length;

  function marksOf({ place }: PlanLine): ReactElement {
    const { dam, sire } = place;
    const carrying = describeCarrying(historyOf(dam, book), locale);
    return (
      <>
        {'reason' in place ? (
          <AppText variant="small" color={palette.error}>
            {t.plan.unplaced[place.reason](sire ? animalLabel(sire) : dam.breed)}
          </AppText>
        ) : (
          <PairMarks inbreeding={place.inbreeding} isParentUnknown={isUnproven(place, herd)} />
        )}
        {sire && edits.fixed.get(dam.id) === sire.id && <Badge label={t.plan.fixed} tone="good" />}
        {carrying && <Badge label={carrying} tone="caution" />}
        {relinked?.has(dam.id) && <Badge label={t.plan.relinked} tone="caution" />}
      </>
    );
  }

  function siresFor({ breed }: Animal): Set<string> {
    return new Set(
      (sires ?? fitToBreed(herd, book.today)).flatMap(({ animal }) =>
        animal.breed === breed ? animal.id : [],
      ),
    );
  }

  const startButton = (sire: Animal) =>
    onStartPen && (
      <View style={styles.start}>
        <TextButton
          icon="gender-male-female"
          label={t.group.startPen}
          spokenLabel={`${t.group.startPen}: ${animalLabel(sire)}`}
          onPress={() =>
            onStartPen(
              sire,
              pairs.flatMap((pair) => (pair.sire === sire ? pair.dam : [])),
            )
          }
        />
      </View>
    );

  const closingWith = (edit: (dam: Animal) => void) => () => {
    setMovingId(null);
    edit(moving!);
  };

  const header = (
    <Card title={t.plan.placed(pairs.length, lines.length)}>
      {notes}
      {pairs.length > 0 && (
        <View>
          <AppText variant="strong">{t.breeding.inbreeding}</AppText>
          <Fact label={t.plan.mean} value={format.percent(meanInbreeding(pairs))} />
          {byChance !== undefined && <Fact label={t.plan.byChance} value={format.percent(byChance)} />}
          {unproven > 0 && <AppText variant="small">{t.plan.unproven(unproven)}</AppText>}
        </View>
      )}
      <PlanCrop pairs={pairs} />
      <ButtonRow>
        <Button label={t.plan.penList} onPress={() => printPenList(plan)} />
        {children}
      </ButtonRow>
      <AppText variant="small">{t.plan.tapHint}</AppText>
    </Card>
  );

  return (
    <>
      <SearchableList
        entries={lines}
        emptyText={t.plan.noDams}
        header={(found) => (found === lines ? header : null)}
        renderEntry={(line, previous) => (
          <>
            {line.heading !== previous?.heading && (
              <ListHeading text={line.heading} isWarning={'reason' in line.place} />
            )}
            {line.heading !== previous?.heading && !('reason' in line.place) && startButton(line.place.sire)}
            <AnimalRow
              animal={line.animal}
              details={locale.color(line.animal.fiberColor)}
              marks={marksOf(line)}
              onPress={setMovingId}
            />
          </>
        )}
      />
      {moving && (
        <SirePicker
          dam={moving}
          among={siresFor(moving)}
          onPick={({ animal: sire, inbreeding }) => edits.fix({ dam: moving, sire, inbreeding })}
          onClose={() => setMovingId(null)}
          footer={
            <ButtonRow>
              {edits.fixed.has(moving.id) && (
                <Button label={t.plan.release} onPress={closingWith(edits.release)} />
              )}
              <Button label={t.plan.leaveUnplaced} onPress={closingWith(edits.unplace)} />
            </ButtonRow>
          }
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ start: { alignItems: 'flex-start', marginTop: -space.sm } });
