import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { LinkRow } from '@/components/ui/LinkRow';
import { ShortList } from '@/components/ui/ShortList';
import { useHerd } from '@/hooks/useBook';
import { useLocale } from '@/hooks/useLocale';
import { describeMating } from '@/i18n/matingNotes';
import { isStillbirth } from '@/models/breeding/damFacts';
import { currentDay } from '@/models/dates';
import { animalLabel } from '@/models/earTag';
import type { ParentRole } from '@/models/enums';
import type { ScreenProps } from '@/screens/screenProps';
import type { TimelineEntry } from '@/selectors/timeline';
import { palette } from '@/theme';

function TimelineRow({ entry, mate }: { entry: TimelineEntry; mate: ParentRole }): ReactElement {
  const locale = useLocale();
  const { t, format } = locale;
  const herd = useHerd();
  const navigation = useNavigation<ScreenProps<'AnimalDetail'>['navigation']>();
  if (!entry.mating) {
    const { id, birthDate } = entry.cria;
    return (
      <LinkRow onPress={() => navigation.push('AnimalDetail', { animalId: id })}>
        <AppText variant="strong">{`${t.matingFate.born} · ${format.birth(birthDate!)}`}</AppText>
        <AppText variant="small">{`${t.category.Cria}: ${animalLabel(entry.cria)}`}</AppText>
        {birthDate! > currentDay() && (
          <AppText variant="label" color={palette.error}>
            {t.matingFate.future}
          </AppText>
        )}
      </LinkRow>
    );
  }
  const { mating, fate, cria } = entry;
  const ownDate = fate === mating.result && !cria ? mating.resultDate : null;
  const date = ownDate ?? (mating.date ? null : mating.notedDate);
  // Its date is the day of entry, and must not read as that of a birth.
  const isStatus = mating.date === null && date === mating.notedDate;
  const title = isStatus && fate === 'born' ? t.reproStatus.Lactating : t.matingFate[fate];
  // The birth has a row of its own, and this one must not read as a second.
  const gave = cria
    ? t.mating.gave(animalLabel(cria))
    : fate === 'stillborn' && mating.result !== fate && t.mating.gaveStillborn;
  return (
    <LinkRow
      icon="pencil-outline"
      onPress={() => navigation.navigate('MatingForm', { damId: mating.damId, matingId: mating.id })}
    >
      <AppText variant="strong" color={fate === 'future' ? palette.error : undefined}>
        {gave || [title, date && format.birth(date)].filter(Boolean).join(' · ')}
      </AppText>
      {!isStillbirth(mating) && (
        <AppText variant="small">
          {isStatus ? t.mating.setByHand : describeMating(mating, herd, locale, mate)}
        </AppText>
      )}
    </LinkRow>
  );
}

/** Matings and births, the latest first. `mate` is the parent to name in each mating. */
export function Timeline({
  entries,
  mate,
}: {
  entries: readonly TimelineEntry[];
  mate: ParentRole;
}): ReactElement {
  return (
    <ShortList
      items={entries}
      atFirst={2}
      renderItem={(entry) => <TimelineRow entry={entry} mate={mate} />}
    />
  );
}
