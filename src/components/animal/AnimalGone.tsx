import type { ReactElement } from 'react';

import { useLocale } from '@/hooks/useLocale';

import { EmptyState } from '../ui/EmptyState';
import { Page, PageScrollView } from '../ui/Page';

/** For a screen lower in the stack whose animal has since been deleted. */
export function AnimalGone({ onBack }: { onBack(): void }): ReactElement {
  const { t } = useLocale();
  return (
    <Page title={t.detail.title} onBack={onBack}>
      <PageScrollView>
        <EmptyState title={t.detail.gone} />
      </PageScrollView>
    </Page>
  );
}
