import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { DeleteAllButton } from '@/components/data/DeleteAllButton';
import { RestoreButton } from '@/components/data/RestoreButton';
import { Button } from '@/components/ui/Button';
import { MessagePage } from '@/components/ui/MessagePage';
import { Notice } from '@/components/ui/Notice';
import { useLocale } from '@/hooks/useLocale';
import { isBeyondRetry, useSession, type Phase } from '@/hooks/useSession';
import { palette } from '@/theme';

export function BookClosedScreen({ phase }: { phase: Exclude<Phase, { kind: 'open' }> }): ReactElement {
  const { t } = useLocale();
  const { retry } = useSession();
  const retryButton = <Button variant="primary" icon="refresh" label={t.action.retry} onPress={retry} />;

  if (phase.kind === 'blocked') {
    const detail = phase.reason === 'unexpected' ? t.errors.technical(phase.detail ?? '') : '';
    return (
      <MessagePage title={t.errors.title} text={t.errors.reason[phase.reason]}>
        {detail !== '' && <Notice tone="muted" text={detail} />}
        {retryButton}
        {isBeyondRetry(phase.reason) && (
          <>
            <RestoreButton source="file" />
            <DeleteAllButton />
          </>
        )}
      </MessagePage>
    );
  }
  if (phase.kind === 'eraseUnfinished') {
    const left = phase.left.map((place) => t.erase.place[place]).join(', ');
    return (
      <MessagePage title={t.erase.failedTitle} text={left ? t.erase.left(left) : t.erase.unconfirmed}>
        {retryButton}
      </MessagePage>
    );
  }
  const title = phase.kind === 'erasing' ? t.erase.working : t.errors.opening;
  return (
    <MessagePage title={title}>
      <ActivityIndicator aria-label={title} size="large" color={palette.action} />
    </MessagePage>
  );
}
