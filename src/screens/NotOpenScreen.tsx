import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { Action } from '@/components/Actions';
import { DeleteAllAction } from '@/components/DeleteAllAction';
import { Page, Scroller } from '@/components/Page';
import { Placard } from '@/components/Placard';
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
      <Scroller>
        <Placard title={title} text={text}>
          {children}
        </Placard>
      </Scroller>
    </Page>
  );
}

export function NotOpenScreen({ phase }: { phase: Exclude<Phase, { kind: 'open' }> }): ReactElement {
  const { t } = useLocale();
  const { retry } = useSession();
  const retryAction = <Action look="main" icon="refresh" label={t.action.retry} onPress={retry} />;

  if (phase.kind === 'blocked') {
    return (
      <Message title={t.trouble.title} text={t.trouble.reason[phase.reason]}>
        {retryAction}
        {phase.reason === 'damaged' && <DeleteAllAction />}
      </Message>
    );
  }
  if (phase.kind === 'eraseUnfinished') {
    const left = phase.left.map((place) => t.erase.place[place]).join(', ');
    return (
      <Message title={t.erase.failedTitle} text={left ? t.erase.left(left) : t.erase.unconfirmed}>
        {retryAction}
      </Message>
    );
  }
  const title = phase.kind === 'erasing' ? t.erase.working : t.trouble.opening;
  return (
    <Message title={title}>
      <ActivityIndicator aria-label={title} size="large" color={palette.action} />
    </Message>
  );
}

export function CrashScreen({ onBack }: { onBack(): void }): ReactElement {
  const { trouble } = useLocale().t;
  return (
    <Message title={trouble.crashTitle} text={trouble.crashText}>
      <Action look="main" label={trouble.backToHerd} onPress={onBack} />
    </Message>
  );
}
