import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { DeleteAllButton } from '@/components/data/DeleteAllButton';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Page, PageScrollView } from '@/components/ui/Page';
import { useLocale } from '@/hooks/useLocale';
import { useSession, type Phase } from '@/hooks/useSession';
import { palette } from '@/theme';

function Message({
  title,
  text,
  children,
}: {
  title: string;
  text?: string;
  children: ReactNode;
}): ReactElement {
  return (
    <Page title={useLocale().t.appName}>
      <PageScrollView>
        <EmptyState title={title} text={text}>
          {children}
        </EmptyState>
      </PageScrollView>
    </Page>
  );
}

export function NotOpenScreen({ phase }: { phase: Exclude<Phase, { kind: 'open' }> }): ReactElement {
  const { t } = useLocale();
  const { retry } = useSession();
  const retryButton = <Button variant="primary" icon="refresh" label={t.action.retry} onPress={retry} />;

  if (phase.kind === 'blocked') {
    return (
      <Message title={t.errors.title} text={t.errors.reason[phase.reason]}>
        {retryButton}
        {phase.reason === 'damaged' && <DeleteAllButton />}
      </Message>
    );
  }
  if (phase.kind === 'eraseUnfinished') {
    const left = phase.left.map((place) => t.erase.place[place]).join(', ');
    return (
      <Message title={t.erase.failedTitle} text={left ? t.erase.left(left) : t.erase.unconfirmed}>
        {retryButton}
      </Message>
    );
  }
  const title = phase.kind === 'erasing' ? t.erase.working : t.errors.opening;
  return (
    <Message title={title}>
      <ActivityIndicator aria-label={title} size="large" color={palette.action} />
    </Message>
  );
}

export function CrashScreen({ onBack }: { onBack(): void }): ReactElement {
  const { errors } = useLocale().t;
  return (
    <Message title={errors.crashTitle} text={errors.crashText}>
      <Button variant="primary" label={errors.backToHerd} onPress={onBack} />
    </Message>
  );
}
