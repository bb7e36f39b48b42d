import type { ReactElement } from 'react';

import { Notice } from '@/components/ui/Notice';
import type { PlanSetup } from '@/hooks/mating-plan/usePlanChoices';
import { useLocale } from '@/hooks/useLocale';
import type { BreedingBook } from '@/selectors/damHistories';
import { plansForDemo } from '@/selectors/planChoices';

/** Whom the plan leaves out unasked, and where it can't keep the colors apart. */
export function PlanNotes({
  setup: { groups, matedCount },
  book,
}: {
  setup: PlanSetup;
  book: BreedingBook;
}): ReactElement | null {
  const { plan } = useLocale().t;
  const notes = [
    ...groups.map(({ joined, breed }) => joined && plan.joined[joined](breed)),
    matedCount > 0 && plan.matedLeftOut(matedCount),
    book.herd.hasDemo && !plansForDemo(book.herd, book.today) && plan.withoutDemo,
  ].filter(Boolean);
  return notes.length > 0 ? <Notice tone="caution" text={notes.join('\n')} /> : null;
}
