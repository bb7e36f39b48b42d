import type { ReactElement, ReactNode } from 'react';

import { useLocale } from '@/hooks/useLocale';

import { EmptyState } from './EmptyState';
import { Page, PageScrollView } from './Page';

interface Props {
  title: string;
  text?: string;
  children: ReactNode;
}

/** A whole screen that takes the place of the herd book. */
export function MessagePage(props: Props): ReactElement {
  return (
    <Page title={useLocale().t.appName}>
      <PageScrollView>
        <EmptyState {...props} />
      </PageScrollView>
    </Page>
  );
}
