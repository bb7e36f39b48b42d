import { useMemo, useState, type ReactElement } from 'react';

import type { GroupForm } from '@/hooks/group/useGroupForm';
import { useHerd } from '@/hooks/useBook';
import { useLocale } from '@/hooks/useLocale';
import { unfitnessLabel } from '@/i18n/labels';
import { colorGroupOf } from '@/models/breeding/colorGroups';
import { currentDay, daysAfter, isCalendarDay } from '@/models/dates';
import { animalLabel } from '@/models/earTag';
import { unfitnessOf } from '@/models/fitness';
import { isMember } from '@/models/herd';
import type { Animal, CalendarDay } from '@/models/types';
import { parentCandidates } from '@/selectors/parentCandidates';

import { AnimalPicker } from '../animal/AnimalPicker';
import { DateField } from '../form/DateField';
import { Field } from '../form/Field';
import { Chip, ChipRow } from '../ui/Chip';
import { Notice } from '../ui/Notice';

/** How long a sire is usually left with a flock. */
const USUAL_DAYS = [0, 30, 45, 60, 90];

export function SiresField({
  form,
  dams,
  onAdd,
}: {
  form: GroupForm;
  dams: readonly Animal[];
  onAdd(): void;
}): ReactElement {
  const { t, format } = useLocale();
  const herd = useHerd();
  const { sireIds, date } = form.draft;
  const sires = sireIds.flatMap((id) => herd.get(id) ?? []);
  const day = date !== null && isCalendarDay(date) ? date : currentDay();
  const aboutSires = [
    ...sires.map((sire) => {
      const unfitness = unfitnessOf(sire, day);
      const wasHere = unfitness === sire.status && day < (sire.leftDate ?? '');
      return (
        unfitness &&
        !wasHere &&
        `${t.breeding.unfitSire} ${animalLabel(sire)}, ${unfitnessLabel(unfitness, t)}.`
      );
    }),
    ...sires.map(
      (sire) =>
        day < (sire.arrivalDate ?? '') &&
        t.group.arrivedLater(animalLabel(sire), format.day(sire.arrivalDate!)),
    ),
  ].filter(Boolean);
  const isSireInDoubt = aboutSires.length > 0;
  const mixesColors = sires.some((sire) => dams.some((dam) => colorGroupOf(dam) !== colorGroupOf(sire)));
  const warnings = mixesColors ? [...aboutSires, t.group.mixesColors] : aboutSires;
  return (
    <Field
      label={t.mating.sire}
      issue={form.issues.sireIds}
      hint={sireIds.length > 1 ? t.group.severalSires : undefined}
    >
      <ChipRow>
        {sireIds.map((id) => {
          const sire = herd.get(id);
          const label = sire ? animalLabel(sire) : t.unknown;
          const remove = () => form.change({ sireIds: sireIds.filter((other) => other !== id) });
          return (
            <Chip key={id} role="button" label={label} removeLabel={t.action.clear(label)} onPress={remove} />
          );
        })}
        <Chip role="button" icon="plus" label={t.group.addSire} onPress={onAdd} />
      </ChipRow>
      {warnings.length > 0 && (
        <Notice tone="caution" scrollsIntoView={isSireInDoubt} text={warnings.join('\n')} />
      )}
    </Field>
  );
}

/** The first day and the last, which moves with the first while it is a usual number of days after it. */
export function DaysFields({ form: { draft, issues, change, bind } }: { form: GroupForm }): ReactElement {
  const { group } = useLocale().t;
  const after = (first: CalendarDay | null, days: number) =>
    first !== null && isCalendarDay(first) ? daysAfter(first, days) : null;
  const chosen = USUAL_DAYS.find(
    (days) => draft.lastDate !== null && after(draft.date, days) === draft.lastDate,
  );
  const [kept, setKept] = useState(chosen);
  function choose(days: number | undefined, lastDate: CalendarDay | null): void {
    setKept(days);
    change({ lastDate });
  }
  return (
    <>
      <DateField
        isRequired
        label={group.from}
        {...bind('date')}
        onChange={(date) =>
          change({ date, lastDate: kept === undefined ? draft.lastDate : after(date, kept) })
        }
      />
      <DateField
        isRequired
        allowsFuture
        label={group.to}
        value={draft.lastDate}
        issue={issues.lastDate}
        onChange={(day) => choose(undefined, day)}
      />
      <ChipRow role="radiogroup" aria-label={group.chooseFrom(group.to)}>
        {USUAL_DAYS.map((days) => (
          <Chip
            key={days}
            role="radio"
            label={days === 0 ? group.oneDay : group.days(days)}
            isSelected={days === chosen}
            onPress={() => choose(days, after(draft.date, days))}
          />
        ))}
      </ChipRow>
    </>
  );
}

export function PenSirePicker({ form, onClose }: { form: GroupForm; onClose(): void }): ReactElement {
  const { t } = useLocale();
  const herd = useHerd();
  const { sireIds } = form.draft;
  const males = useMemo(() => parentCandidates(herd, '', 'sire', currentDay()).filter(isMember), [herd]);
  const add = (id: string | null) => form.change({ sireIds: [...new Set([...sireIds, id])] });
  function addUnknown(): void {
    onClose();
    add(null);
  }
  return (
    <AnimalPicker
      title={t.mating.chooseSire}
      entries={males}
      emptyText={t.form.noCandidates.sire}
      onPick={add}
      onClose={onClose}
      addition={{ label: t.mating.unknownSire, onPress: addUnknown }}
    />
  );
}
