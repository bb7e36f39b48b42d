import type { ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';

import { ToastHost } from '@/components/ui/ToastHost';
import { BookContext } from '@/hooks/useBook';
import { useSession } from '@/hooks/useSession';
import { BookClosedScreen } from '@/screens/BookClosedScreen';
import { CrashScreen } from '@/screens/CrashScreen';

import { HerdStack } from './HerdStack';

/** The screens exist only while the book is open, so Delete all takes their state and history with it. */
export function SessionGate(): ReactElement {
  const { phase } = useSession();
  if (phase.kind !== 'open') return <BookClosedScreen phase={phase} />;
  return (
    <ErrorBoundary fallbackRender={({ resetErrorBoundary }) => <CrashScreen onBack={resetErrorBoundary} />}>
      <BookContext value={phase.book}>
        <ToastHost>
          <HerdStack />
        </ToastHost>
      </BookContext>
    </ErrorBoundary>
  );
}
