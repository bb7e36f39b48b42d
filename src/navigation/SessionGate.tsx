import type { ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { StyleSheet, View } from 'react-native';

import { OverlayHost } from '@/components/ui/OverlayHost';
import { TapShield } from '@/components/ui/TapShield';
import { ToastBar } from '@/components/ui/ToastBar';
import { ToastProvider } from '@/components/ui/ToastProvider';
import { BookContext } from '@/hooks/useBook';
import { useSession } from '@/hooks/useSession';
import { BookClosedScreen } from '@/screens/BookClosedScreen';
import { CrashScreen } from '@/screens/CrashScreen';

import { HerdStack } from './HerdStack';

/** The screens exist only while the book is open, so Delete all or a restore takes their state and history with it. */
export function SessionGate(): ReactElement {
  const { phase } = useSession();
  return (
    <View style={styles.app}>
      {phase.kind === 'open' ? (
        <ErrorBoundary
          key={phase.era}
          fallbackRender={({ resetErrorBoundary }) => <CrashScreen onBack={resetErrorBoundary} />}
        >
          <BookContext value={phase.book}>
            <ToastProvider>
              <OverlayHost>
                <HerdStack />
                <ToastBar />
              </OverlayHost>
            </ToastProvider>
          </BookContext>
        </ErrorBoundary>
      ) : (
        <OverlayHost>
          <BookClosedScreen phase={phase} />
        </OverlayHost>
      )}
      <TapShield />
    </View>
  );
}

// A shield at the edge would otherwise make a browser's page scroll.
const styles = StyleSheet.create({ app: { flex: 1, overflow: 'hidden' } });
