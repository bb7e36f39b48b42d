import type { ReactElement } from 'react';

import { useLocale } from '@/hooks/useLocale';
import type { Issue } from '@/models/issues';

import { EmptyState } from '../ui/EmptyState';
import { Page, PageScrollView } from '../ui/Page';

/** For a screen lower in the stack whose animal has since been deleted, or changed so that the screen no longer holds. */
export function AnimalGone({ issue, onBack }: { issue?: Issue; onBack(): void }): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  return (
    <Page title={t.detail.title} onBack={onBack}>
      <PageScrollView>
        <EmptyState title={issue ? locale.issue(issue) : t.detail.gone} />
      </PageScrollView>
    </Page>
  );
}
