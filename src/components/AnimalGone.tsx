import type { ReactElement } from 'react';

import { useLocale } from '@/hooks/useLocale';

import { Page, Scroller } from './Page';
import { Placard } from './Placard';

/** For a screen lower in the stack whose animal has since been deleted. */
export function AnimalGone({ onBack }: { onBack(): void }): ReactElement {
  const { t } = useLocale();
  return (
    <Page title={t.detail.title} onBack={onBack}>
      <Scroller>
        <Placard title={t.detail.gone} />
      </Scroller>
    </Page>
  );
}
