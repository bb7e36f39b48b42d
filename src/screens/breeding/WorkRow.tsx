import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ResultButtons } from '@/components/animal/ResultButtons';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Tappable } from '@/components/ui/Tappable';
import { useHerd } from '@/hooks/useBook';
import { useLocale } from '@/hooks/useLocale';
import { describeDue, describeMating } from '@/i18n/matingNotes';
import { currentDay } from '@/models/dates';
import { animalLabel } from '@/models/earTag';
import { WARNING_LEVEL } from '@/models/pedigree/risk';
import { isLongOverdue, type WorkItem } from '@/selectors/breedingWork';
import type { Staleness } from '@/selectors/savedPlan';
import { faintShadow, palette, radius, space } from '@/theme';

interface Props {
  item: WorkItem;
  staleness: Staleness | undefined;
  isTooClose: boolean | undefined;
  onOpen(screen: 'AnimalDetail' | 'MatingForm' | 'AnimalForm', damId: string): void;
}

/** One dam, and the next step for her. */
export const WorkRow = memo(function WorkRow({ item, staleness, isTooClose, onOpen }: Props): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const herd = useHerd();
  const today = currentDay();
  const { animal: dam, part, mating, planned } = item;
  const sire = herd.get(planned?.sireId ?? null);
  const isOverdue = part === 'due' && isLongOverdue(mating!, today);

  return (
    <View testID="work-row" style={styles.row}>
      <Tappable onPress={() => onOpen('AnimalDetail', dam.id)}>
        <AppText variant="title">{animalLabel(dam)}</AppText>
        {sire && <AppText>{`${t.mating.plannedSire}: ${animalLabel(sire)}`}</AppText>}
        {mating && <AppText variant="small">{describeMating(mating, herd, locale)}</AppText>}
        {mating && (
          <AppText variant={part === 'due' ? 'strong' : 'small'}>
            {describeDue(mating, today, locale)}
          </AppText>
        )}
      </Tappable>
      {isTooClose && (
        <Notice tone="error" text={t.breeding.risk.warning(locale.format.percent(WARNING_LEVEL))} />
      )}
      {staleness && <Notice tone="caution" text={t.plan.stale[staleness]} />}
      {isOverdue && <Notice tone="caution" text={t.mating.whatHappened} />}
      {part === 'toMate' && (
        <Button variant="primary" label={t.mating.record} onPress={() => onOpen('MatingForm', dam.id)} />
      )}
      {part === 'toCheck' && <ResultButtons dam={dam} mating={mating!} results={['pregnant', 'empty']} />}
      {part === 'due' && (
        <Button
          variant="primary"
          label={t.mating.registerCria}
          onPress={() => onOpen('AnimalForm', dam.id)}
        />
      )}
      {isOverdue && <ResultButtons dam={dam} mating={mating!} results={['aborted', 'empty']} />}
    </View>
  );
});

const styles = StyleSheet.create({
  row: {
    gap: space.sm,
    marginBottom: space.sm,
    padding: space.md,
    borderRadius: radius.card,
    backgroundColor: palette.card,
    ...faintShadow,
  },
});
