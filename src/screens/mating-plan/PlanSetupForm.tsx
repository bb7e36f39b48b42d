import { useState, type ReactElement } from 'react';

import { CheckboxField } from '@/components/form/CheckboxField';
import { ChoiceField } from '@/components/form/ChoiceField';
import { TextField } from '@/components/form/TextField';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { PageScrollView } from '@/components/ui/Page';
import { ShortList } from '@/components/ui/ShortList';
import type { PlanSetup } from '@/hooks/mating-plan/usePlanChoices';
import { useFigureWords } from '@/hooks/report/useFigureWords';
import { useLocale } from '@/hooks/useLocale';
import type { PassedOn } from '@/models/breedingValues/passedOn';
import { animalLabel } from '@/models/earTag';
import { BREEDS, type ParentRole } from '@/models/enums';
import type { BreedingBook } from '@/selectors/damHistories';

import { Checklist } from './Checklist';
import { PlanNotes } from './PlanNotes';

interface Props {
  setup: PlanSetup;
  book: BreedingBook;
  passedOn: PassedOn | undefined;
}

export function PlanSetupForm({ setup, book, passedOn }: Props): ReactElement {
  const { t, color } = useLocale();
  const { choices, chosenDams, chosenSires, narrow } = setup;
  const [choosing, setChoosing] = useState<ParentRole | null>(null);
  const describe = useFigureWords(passedOn);
  const close = () => setChoosing(null);

  return (
    <PageScrollView>
      <AppText>{t.plan.intro}</AppText>
      <CheckboxField
        label={t.plan.mixColors}
        hint={t.plan.mixColorsHint}
        value={choices.mixesColors}
        onChange={(mixesColors) => narrow({ mixesColors })}
      />
      <PlanNotes setup={setup} book={book} />
      <Card title={t.plan.dams(chosenDams.length)}>
        <ChoiceField
          label={t.plan.onlyBreed}
          choices={BREEDS}
          labelOf={String}
          value={choices.breed}
          onChange={(breed) => narrow({ breed, color: null })}
          onClear={() => narrow({ breed: null })}
        />
        {setup.flocks.length > 0 && (
          <ChoiceField
            label={t.plan.onlyFlock}
            choices={setup.flocks}
            labelOf={String}
            value={choices.flock}
            onChange={(flock) => narrow({ flock })}
            onClear={() => narrow({ flock: null })}
          />
        )}
        {setup.colors.length > 1 && (
          <ChoiceField
            label={t.plan.onlyColor}
            choices={setup.colors}
            labelOf={color}
            value={choices.color}
            onChange={(chosen) => narrow({ color: chosen })}
            onClear={() => narrow({ color: null })}
          />
        )}
        {setup.dams.length === 0 ? (
          <AppText>{t.plan.noDams}</AppText>
        ) : (
          <Button label={t.plan.choose.dam} onPress={() => setChoosing('dam')} />
        )}
      </Card>
      <Card title={t.plan.sires(chosenSires.length)}>
        {setup.males.length === 0 ? (
          <AppText>{t.plan.noSires}</AppText>
        ) : (
          <Button label={t.plan.choose.sire} onPress={() => setChoosing('sire')} />
        )}
        <ShortList
          items={chosenSires.map((sire) => ({ ...sire, id: sire.animal.id }))}
          renderItem={({ id, animal, limit }) => (
            <TextField
              label={t.plan.limitOf(
                `${animalLabel(animal)} (${[animal.breed, color(animal.fiberColor)].filter(Boolean).join(', ')})`,
              )}
              hint={describe(animal)}
              keyboard="digits"
              value={choices.limits.get(id) ?? String(limit)}
              issue={Number.isNaN(limit) ? { code: 'badLimit' } : undefined}
              onChange={(typed) => setup.setLimit(id, typed)}
            />
          )}
        />
      </Card>
      {choosing === 'dam' && (
        <Checklist
          title={t.plan.choose.dam}
          entries={setup.dams}
          chosen={chosenDams}
          book={book}
          describe={describe}
          onTick={setup.tick}
          onClose={close}
        />
      )}
      {choosing === 'sire' && (
        <Checklist
          title={t.plan.choose.sire}
          entries={setup.males}
          chosen={setup.tickedMales}
          book={book}
          describe={describe}
          onTick={setup.tick}
          onClose={close}
        />
      )}
    </PageScrollView>
  );
}
