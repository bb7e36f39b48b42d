import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { useLocale } from '@/hooks/useLocale';
import type { Failure } from '@/models/failure';
import { palette } from '@/theme';

import { Notice } from '../ui/Notice';
import { Page, PageScrollView } from '../ui/Page';

/** Stands in for a screen whose records are still being read, or can't be. */
export function PendingPage({ title, state }: { title: string; state: Failure | 'loading' }): ReactElement {
  const { failure } = useLocale();
  const navigation = useNavigation();
  return (
    <Page title={title} onBack={navigation.goBack}>
      <PageScrollView>
        {state === 'loading' ? (
          <ActivityIndicator aria-label={title} color={palette.action} />
        ) : (
          <Notice tone="error" text={failure(state, 'read')} />
        )}
      </PageScrollView>
    </Page>
  );
}
