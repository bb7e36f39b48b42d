import { memo, type ComponentProps, type ReactElement } from 'react';

import { AnimalRow } from '@/components/animal/AnimalRow';
import { useLatestMicron } from '@/hooks/useLatestMicron';
import { useLocale } from '@/hooks/useLocale';
import { describeFormerTags } from '@/i18n/animalFacts';

interface Props extends Omit<ComponentProps<typeof AnimalRow>, 'details' | 'marks'> {
  /** A search may have found it by one of them. */
  showsFormerTags: boolean;
}

export const HerdRow = memo(function HerdRow({ showsFormerTags, ...row }: Props): ReactElement {
  const { t, format } = useLocale();
  const micron = useLatestMicron(row.animal.id);
  const details = [
    micron !== null && format.micron(micron),
    showsFormerTags && describeFormerTags(row.animal, t),
  ];
  return <AnimalRow {...row} details={details.filter(Boolean).join(' · ')} />;
});
